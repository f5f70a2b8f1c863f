import type { Coefficient } from "@signal-caller/api-client/schema";
import { Badge, Divider, FadeIn, MiniIntervalBar, Text, XStack, YStack } from "@signal-caller/ui";

import { formatCoefficient } from "../../../lib/analyze/wording";

/** Keeps the scale defined when a penalty has set every bound to zero. */
const MIN_EXTENT = 0.001;

interface CoefficientRowProps {
  coefficient: Coefficient;
  /** The standardized effect at either edge of the interval bar. */
  extent: number;
}

function CoefficientRow({ coefficient, extent }: CoefficientRowProps) {
  const { label, detail, effectSize, effectLo95, effectHi95, excludesZero, isZeroed } = coefficient;
  const { estimate, interval, statistics, percentChange } = formatCoefficient(coefficient);
  const spokenParts = [`${label} ${detail}`, estimate, percentChange, interval, statistics];
  return (
    <YStack
      accessible
      role="listitem"
      aria-label={[...spokenParts, isZeroed && "zeroed"].filter(Boolean).join(", ")}
      gap="$xxs"
      paddingVertical="$md"
    >
      <XStack justifyContent="space-between" gap="$md">
        <Text tone="muted">
          <Text variant="bodyStrong">{label}</Text> {detail}
        </Text>
        <Text variant="value" tone={excludesZero ? "accent" : "default"} flexShrink={0}>
          {percentChange ?? estimate}
        </Text>
      </XStack>
      <XStack alignItems="center" gap="$sm">
        <YStack flex={1}>
          {[percentChange && `Log scale: ${estimate}`, interval, statistics].map((line) =>
            line ? (
              <Text key={line} variant="caption" tone="muted">
                {line}
              </Text>
            ) : null,
          )}
        </YStack>
        {isZeroed && <Badge label="Zeroed" />}
        {!isZeroed && effectLo95 !== null && effectHi95 !== null && (
          <MiniIntervalBar
            estimate={effectSize}
            low={effectLo95}
            high={effectHi95}
            extent={extent}
            isEmphasized={excludesZero}
            summary={excludesZero ? "The range stays clear of zero" : "The range includes zero"}
          />
        )}
      </XStack>
    </YStack>
  );
}

/** The bars share the standardized scale, so that effects in different units can be compared. */
export function CoefficientList({ coefficients }: { coefficients: Coefficient[] }) {
  const bounds = coefficients.flatMap((item) => [item.effectLo95 ?? 0, item.effectHi95 ?? 0]);
  const extent = Math.max(MIN_EXTENT, ...bounds.map(Math.abs));
  return (
    <YStack role="list" aria-label="Effects">
      {coefficients.map((coefficient, index) => (
        // Rows are only appended, and two quarterbacks can share a name.
        <FadeIn key={index} index={index}>
          {index > 0 && <Divider />}
          <CoefficientRow coefficient={coefficient} extent={extent} />
        </FadeIn>
      ))}
    </YStack>
  );
}
