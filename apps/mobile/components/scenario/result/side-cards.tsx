import type { ScenarioResult } from "@signal-caller/api-client/schema";
import {
  Card,
  Circle,
  formatCount,
  formatInterval,
  formatNumber,
  SPACE,
  Text,
  useIsCompact,
  XStack,
  YStack,
} from "@signal-caller/ui";

import { SIDE_KEYS, type SideKey } from "../../../lib/scenario/sides";

interface SideCardsProps {
  result: ScenarioResult;
  /** `brief` omits the median and the interval. */
  variant?: "full" | "brief";
}

function SideCard({ result, sideKey, variant = "full" }: SideCardsProps & { sideKey: SideKey }) {
  const { label, n, mean, median, lo90, hi90 } = result[sideKey];
  const formatValue = (value: number | null) => formatNumber(value, result.decimalPlaces);
  const isCompact = useIsCompact();
  const hasThreeDigitMean = SIDE_KEYS.some((key) => (result[key].mean ?? 0) >= 100);
  // No-break spaces make the interval wrap as a unit.
  const interval = formatInterval(lo90, hi90, formatValue).replaceAll(" ", "\u00a0");
  return (
    <Card
      role="group"
      aria-label={label}
      flex={1}
      gap={0}
      padding={isCompact ? "$md" : "$lg"}
      paddingRight="$sm"
    >
      <XStack gap="$sm">
        <Circle size={SPACE.sm} marginTop="$xs" backgroundColor={`$${sideKey}`} />
        <Text variant="captionStrong" tone={sideKey}>
          {label}
        </Text>
      </XStack>
      {/* Bottom alignment keeps both numerals level when only one label wraps. */}
      <YStack flexGrow={1} justifyContent="flex-end">
        <Text
          variant={isCompact && hasThreeDigitMean ? "display" : "numeral"}
          tone={mean === null ? "muted" : "default"}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatValue(mean)}
        </Text>
        {result.isRate && (
          <Text variant="caption" tone="muted" paddingBottom="$xs">
            {result.unitLabel}
          </Text>
        )}
        <Text variant="choice">{formatCount(n, "game")}</Text>
        {variant === "full" && (
          <YStack paddingTop="$xxs">
            <Text variant="caption" tone="muted">{`Median ${formatValue(median)}`}</Text>
            <Text variant="caption" tone="muted">{`90%: ${interval}`}</Text>
          </YStack>
        )}
      </YStack>
    </Card>
  );
}

export function SideCards(props: SideCardsProps) {
  return (
    <XStack gap="$md">
      {SIDE_KEYS.map((sideKey) => (
        <SideCard key={sideKey} sideKey={sideKey} {...props} />
      ))}
    </XStack>
  );
}
