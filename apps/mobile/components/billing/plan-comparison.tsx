import type { Usage } from "@signal-caller/api-client/schema";
import { CheckIcon, ListCard, Text, XStack, YStack } from "@signal-caller/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { PaywallReason } from "../../lib/navigation/open-paywall";

interface Feature {
  label: string;
  free: string | false;
  elite: string | true;
  reason: PaywallReason;
}

function buildFeatures({ freeLimits, eliteLimits }: Usage): Feature[] {
  return [
    {
      label: "Scenario runs a day",
      free: String(freeLimits.scenario),
      elite: String(eliteLimits.scenario),
      reason: "limit",
    },
    {
      label: "Analyze runs a day",
      free: String(freeLimits.analyze),
      elite: String(eliteLimits.analyze),
      reason: "limit",
    },
    { label: "Filters", free: "Basic", elite: "All", reason: "filters" },
    { label: "Saved history", free: false, elite: true, reason: "save" },
    { label: "Saved items offline", free: false, elite: true, reason: "save" },
  ];
}

function describeFeature({ label, free, elite }: Feature): string {
  return `${label}: ${free || "not included"} on Free, ${elite === true ? "included" : elite} on Elite`;
}

function Columns({ label, free, elite }: Record<"label" | "free" | "elite", ReactNode>) {
  return (
    <XStack minHeight="$target" alignItems="center" paddingVertical="$sm">
      <YStack flex={1}>{label}</YStack>
      <YStack width="21%" alignItems="center">
        {free}
      </YStack>
      <YStack width="19%" alignItems="center">
        {elite}
      </YStack>
    </XStack>
  );
}

function FeatureRow({ feature, isEmphasized }: { feature: Feature; isEmphasized: boolean }) {
  const { label, free, elite } = feature;
  return (
    <View accessible role="group" aria-label={describeFeature(feature)}>
      <Columns
        label={
          isEmphasized ? (
            <Text variant="bodyStrong" tone="warning">
              {label}
            </Text>
          ) : (
            <Text>{label}</Text>
          )
        }
        free={<Text tone="muted">{free || "–"}</Text>}
        elite={
          elite === true ? (
            <CheckIcon color="$warning" strokeWidth={2.5} />
          ) : (
            <Text variant="value" tone="warning">
              {elite}
            </Text>
          )
        }
      />
    </View>
  );
}

/** Emphasizes the features that answer the `reason` for which the Paywall opened. */
export function PlanComparison({ usage, reason }: { usage: Usage; reason: PaywallReason }) {
  return (
    <ListCard>
      <Columns
        label={null}
        free={<Text tone="muted">Free</Text>}
        elite={
          <Text variant="bodyStrong" tone="warning">
            Elite
          </Text>
        }
      />
      {buildFeatures(usage).map((feature) => (
        <FeatureRow
          key={feature.label}
          feature={feature}
          isEmphasized={feature.reason === reason}
        />
      ))}
    </ListCard>
  );
}
