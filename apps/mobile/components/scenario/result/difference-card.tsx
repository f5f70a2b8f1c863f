import type { ScenarioResult } from "@signal-caller/api-client/schema";
import {
  ArrowDownIcon,
  ArrowRightIcon,
  ArrowUpIcon,
  Card,
  formatInterval,
  formatSigned,
  IntervalBar,
  SPACE,
  Text,
  XStack,
  YStack,
} from "@signal-caller/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { formatLowSnapWarning, formatTestStatistics } from "../../../lib/scenario/result-wording";
import { VerdictBadge } from "../../results/verdict-badge";
import { WarningLine } from "./warning-line";

const DIRECTION_ICONS = { up: ArrowUpIcon, down: ArrowDownIcon, flat: ArrowRightIcon };

function Difference({
  result: { diff, direction, verdict, decimalPlaces },
}: {
  result: ScenarioResult;
}) {
  if (diff === null) return <Text variant="title">No comparison yet</Text>;
  const DirectionIcon = DIRECTION_ICONS[direction];
  const isMuted = verdict === "Not enough data";
  return (
    <XStack alignItems="center" gap="$xs">
      <View accessible role="img" aria-label={`Direction: ${direction}`}>
        <DirectionIcon size={26} strokeWidth={2.75} color={isMuted ? "$muted" : "$text"} />
      </View>
      <Text variant="display" tone={isMuted ? "muted" : "default"}>
        {formatSigned(diff, decimalPlaces)}
      </Text>
    </XStack>
  );
}

function DifferenceInterval({
  result: { diff, diffLo, diffHi, direction, decimalPlaces },
}: {
  result: ScenarioResult;
}) {
  if (diff === null || diffLo === null || diffHi === null) return null;
  const formatValue = (value: number) => formatSigned(value, decimalPlaces);
  return (
    <IntervalBar
      estimate={diff}
      low={diffLo}
      high={diffHi}
      isEmphasized={direction !== "flat"}
      formatValue={formatValue}
      summary={`Difference ${formatValue(diff)}, 90% range ${formatInterval(diffLo, diffHi, formatValue)}`}
    />
  );
}

interface DifferenceCardProps {
  result: ScenarioResult;
  helpButton?: ReactNode;
}

export function DifferenceCard({ result, helpButton }: DifferenceCardProps) {
  const testStatistics = formatTestStatistics(result);
  const lowSnapWarning = formatLowSnapWarning(result);
  return (
    <Card role="group" aria-label="Difference">
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$sm">
        <Difference result={result} />
        <VerdictBadge verdict={result.verdict} />
      </XStack>
      <DifferenceInterval result={result} />
      <Text>{result.explanation}</Text>
      {lowSnapWarning !== null && <WarningLine message={lowSnapWarning} />}
      {testStatistics !== "" && (
        <XStack alignItems="center" justifyContent="space-between" gap="$md">
          <Text variant="caption" tone="muted">
            {testStatistics}
          </Text>
          {helpButton && <YStack margin={-SPACE.md}>{helpButton}</YStack>}
        </XStack>
      )}
    </Card>
  );
}
