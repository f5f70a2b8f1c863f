import { Button, ErrorState, SkeletonList, Text } from "@signal-caller/ui";
import { useLocalSearchParams } from "expo-router";

import { describeRenewal } from "../../lib/billing/plan-wording";
import { goBack } from "../../lib/navigation/go-back";
import { PAYWALL_REASONS, type PaywallReason } from "../../lib/navigation/open-paywall";
import { useIsOnline } from "../../lib/network/network-store";
import { useAccount } from "../../lib/session/session-store";
import { refreshUsage, useUsageStore } from "../../lib/usage/usage-store";
import { CheckoutPanel } from "./checkout-panel";
import { EliteBenefits } from "./elite-benefits";
import { PaywallLayout } from "./paywall-layout";
import { PlanComparison } from "./plan-comparison";

const REASON_TEXTS: Record<PaywallReason, string> = {
  upgrade: "More runs, every filter and saved results.",
  filters: "Advanced filters are part of Elite.",
  save: "Saving results is part of Elite.",
  limit: "Out of runs? Elite keeps you going.",
};

function describeReason(reason: PaywallReason, feature?: string | string[]): string {
  return typeof feature === "string"
    ? `Filtering by ${feature.toLowerCase()} is part of Elite.`
    : REASON_TEXTS[reason];
}

function PlanDetails({ reason }: { reason: PaywallReason }) {
  const { usage, hasFailed } = useUsageStore();
  const isOnline = useIsOnline();

  if (usage) {
    return <PlanComparison usage={usage} reason={reason} />;
  }
  if (!isOnline) {
    return <EliteBenefits />;
  }
  return hasFailed ? (
    <ErrorState message="We couldn’t load the plans." onRetry={() => void refreshUsage()} />
  ) : (
    <SkeletonList />
  );
}

export function PaywallScreen() {
  const params = useLocalSearchParams();
  const account = useAccount();
  const reason = PAYWALL_REASONS.find((each) => each === params.reason) ?? "upgrade";

  if (!account) {
    return null;
  }
  if (account.plan === "elite") {
    return (
      <PaywallLayout
        title="You’re Elite"
        subtitle="Everything is unlocked."
        footer={<Button variant="elite" label="Continue" onPress={goBack} />}
      >
        <EliteBenefits />
        <Text variant="caption" tone="muted" textAlign="center">
          {describeRenewal(account)}
        </Text>
      </PaywallLayout>
    );
  }
  return (
    <PaywallLayout
      title="Test every hunch, all&nbsp;season"
      subtitle={describeReason(reason, params.feature)}
      footer={<CheckoutPanel accountId={account.id} />}
    >
      <PlanDetails reason={reason} />
    </PaywallLayout>
  );
}
