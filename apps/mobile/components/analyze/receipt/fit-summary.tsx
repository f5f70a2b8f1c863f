import type { AnalysisResult } from "@signal-caller/api-client/schema";
import { Card, Divider, formatNumber, Text, useIsCompact, XStack, YStack } from "@signal-caller/ui";

export function FitSummary({ result }: { result: AnalysisResult }) {
  const isCompact = useIsCompact();
  const measures = [
    { label: "R²", value: formatNumber(result.r2, 2) },
    { label: "Adj. R²", value: formatNumber(result.adjR2, 2) },
    { label: "RMSE", value: formatNumber(result.rmse, 2) },
    { label: result.nLabel, value: formatNumber(result.n, 0) },
  ];
  return (
    <Card gap="$md">
      <XStack flexWrap="wrap" justifyContent="space-between" gap="$sm">
        {measures.map(({ label, value }) => (
          <YStack key={label} accessible role="group" aria-label={`${label}: ${value}`}>
            <Text variant={isCompact ? "header" : "headline"}>{value}</Text>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </YStack>
        ))}
      </XStack>
      <Divider />
      <Text variant="caption" tone="muted">
        {result.fitNote}
      </Text>
    </Card>
  );
}
