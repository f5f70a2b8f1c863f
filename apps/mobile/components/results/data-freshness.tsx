import type { DataFreshness as Freshness } from "@signal-caller/api-client/schema";
import { joinDetails, Text } from "@signal-caller/ui";

interface DataFreshnessProps {
  /** What the result covers, such as "Regular season" or "62 games". */
  scope?: string;
  freshness: Freshness;
}

export function DataFreshness({ scope, freshness }: DataFreshnessProps) {
  return (
    <Text variant="caption" tone="muted" textAlign="center">
      {joinDetails(scope, freshness.label)}
    </Text>
  );
}
