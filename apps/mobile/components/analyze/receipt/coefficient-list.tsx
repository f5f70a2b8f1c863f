import type { Coefficient } from "@signal-caller/api-client/schema";
import { Badge, Divider, FadeIn, MiniIntervalBar, Text, XStack, YStack } from "@signal-caller/ui";

import { formatCoefficient } from "../../../lib/analyze/coefficient-text";

interface CoefficientRowProps {
  coefficient: Coefficient;
  /** The effect at either edge of the interval bar. */
  extent: number;
}

function CoefficientRow({ coefficient, extent }: CoefficientRowProps) {
  const { label, detail, est, lo95, hi95, excludesZero, isZeroed } = coefficient;
  const { estimate, interval, statistics, logEstimate } = formatCoefficient(coefficient);
  const lines = [interval, statistics, ...(logEstimate ? [`Log scale: ${logEstimate}`] : [])];
  const spokenParts = [`${label} ${detail}`, estimate, ...lines, isZeroed && "zeroed"];
  return (
    <YStack
      accessible
      role="listitem"
      aria-label={spokenParts.filter(Boolean).join(", ")}
      gap="$xxs"
      paddingVertical="$md"
    >
      <XStack justifyContent="space-between" gap="$md">
        <Text tone="muted">
          <Text variant="bodyStrong">{label}</Text> {detail}
        </Text>
        <Text variant="value" tone={excludesZero ? "accent" : "default"} flexShrink={0}>
          {estimate}
        </Text>
      </XStack>
      <XStack alignItems="center" gap="$sm">
        <YStack flex={1}>
          {lines.map((line) => (
            <Text key={line} variant="caption" tone="muted">
              {line}
            </Text>
          ))}
        </YStack>
        {isZeroed && <Badge label="Zeroed" />}
        {!isZeroed && lo95 !== null && hi95 !== null && (
          <MiniIntervalBar
            estimate={est}
            low={lo95}
            high={hi95}
            extent={extent}
            isEmphasized={excludesZero}
            summary={excludesZero ? "The range stays clear of zero" : "The range includes zero"}
          />
        )}
      </XStack>
    </YStack>
  );
}

/** The levels of one predictor share a scale, so that their bars show its pattern. */
function getExtent(coefficients: Coefficient[], term: string): number {
  const levels = coefficients.filter((coefficient) => coefficient.term === term);
  const values = levels.flatMap(({ est, lo95, hi95 }) => [est, lo95 ?? 0, hi95 ?? 0]);
  return Math.max(...values.map(Math.abs));
}

export function CoefficientList({ coefficients }: { coefficients: Coefficient[] }) {
  return (
    <YStack role="list" aria-label="Effects">
      {coefficients.map((coefficient, index) => (
        // Rows are only appended, and two quarterbacks can share a name.
        <FadeIn key={index} index={index}>
          {index > 0 && <Divider />}
          <CoefficientRow
            coefficient={coefficient}
            extent={getExtent(coefficients, coefficient.term)}
          />
        </FadeIn>
      ))}
    </YStack>
  );
}
