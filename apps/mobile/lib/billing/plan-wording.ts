import type { Account, PlanLimits } from "@signal-caller/api-client/schema";
import { format } from "date-fns/format";

export function describeDailyLimits({ scenario, analyze }: PlanLimits): string {
  return `${scenario} Scenario and ${analyze} Analyze runs a day`;
}

/** After a failed payment the date is the end of the grace period, not a renewal. */
export function describeRenewal({
  planRenewsAt,
  willRenew,
  hasPaymentIssue,
}: Account): string | null {
  const verb = willRenew && !hasPaymentIssue ? "Renews" : "Ends";
  return planRenewsAt && `${verb} ${format(planRenewsAt, "MMMM d, yyyy")}`;
}
