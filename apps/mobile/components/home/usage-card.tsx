import type { RunUsage } from "@signal-caller/api-client/schema";
import {
  Card,
  Heading,
  Meter,
  Skeleton,
  SkeletonGroup,
  Text,
  TextLink,
  useIsCompact,
  XStack,
  YStack,
} from "@signal-caller/ui";

import { useIsOnline } from "../../lib/network/network-store";
import { formatTimeUntilReset } from "../../lib/usage/reset-time";
import { refreshUsage, useUsage, useUsageStore } from "../../lib/usage/usage-store";
import { useCurrentMinute } from "../../lib/usage/use-current-minute";

function RunMeter({ label, usage: { remaining, limit } }: { label: string; usage: RunUsage }) {
  const isAtLimit = remaining === 0;
  const isCompact = useIsCompact();

  return (
    <YStack flex={1} gap="$xs">
      <XStack
        flexDirection={isCompact ? "column" : "row"}
        alignItems={isCompact ? "flex-start" : "baseline"}
        justifyContent="space-between"
      >
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="value" tone={isAtLimit ? "warning" : "default"}>
          {remaining}/{limit}
        </Text>
      </XStack>
      <Meter label={`${label} runs left`} value={remaining} max={limit} />
      {isAtLimit && (
        <Text variant="captionStrong" tone="warning">
          Limit reached
        </Text>
      )}
    </YStack>
  );
}

function RunMeterSkeleton() {
  return (
    <YStack flex={1} gap="$sm" paddingTop="$xs">
      <Skeleton variant="line" height={14} width="60%" />
      <Skeleton variant="line" height={6} />
    </YStack>
  );
}

function UsageContent() {
  const usage = useUsage();
  const hasFailed = useUsageStore((state) => state.hasFailed);
  const isOnline = useIsOnline();

  if (usage) {
    return (
      <XStack gap="$lg">
        <RunMeter label="Analyze" usage={usage.analyze} />
        <RunMeter label="Scenario" usage={usage.scenario} />
      </XStack>
    );
  }
  if (!isOnline) {
    return <Text tone="muted">Your runs will show when you’re back online.</Text>;
  }
  if (hasFailed) {
    return (
      <XStack alignItems="center" gap="$md">
        <Text role="alert" tone="muted" flex={1}>
          We couldn’t load your runs.
        </Text>
        <TextLink label="Try again" onPress={() => void refreshUsage()} />
      </XStack>
    );
  }
  return (
    <SkeletonGroup aria-label="Loading your runs" flexDirection="row" gap="$lg">
      <RunMeterSkeleton />
      <RunMeterSkeleton />
    </SkeletonGroup>
  );
}

export function UsageCard() {
  const now = useCurrentMinute();

  return (
    <Card>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between">
        <Heading variant="label" tone="muted">
          Runs left today
        </Heading>
        <Text variant="caption" tone="muted">
          Resets in {formatTimeUntilReset(now)}
        </Text>
      </XStack>
      <UsageContent />
    </Card>
  );
}
