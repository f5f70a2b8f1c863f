import { router } from "expo-router";

export const PAYWALL_REASONS = ["upgrade", "filters", "save", "limit"] as const;

export type PaywallReason = (typeof PAYWALL_REASONS)[number];

/** `feature` names the locked filter group, such as "Weather". */
export function openPaywall(reason: PaywallReason, feature?: string): void {
  router.navigate({ pathname: "/paywall", params: { reason, ...(feature && { feature }) } });
}
