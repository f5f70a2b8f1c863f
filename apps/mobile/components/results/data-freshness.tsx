import type { DataFreshness as Freshness } from "@signal-caller/api-client/schema";
import { joinDetails, Text } from "@signal-caller/ui";

interface DataFreshnessProps {
  /** What the result covers, such as "Regular season" or "62 games". */
  scope?: string;
  freshness: Freshness;
}

export function DataFreshness({ scope, freshness }: DataFreshnessProps) {
  // The label has a second part when the plays end at an earlier week than the games.
  const label = freshness.label.replace(" · ", "\n");
  return (
    <Text variant="caption" tone="muted" textAlign="center">
      {joinDetails(scope, label)}
    </Text>
  );
}
