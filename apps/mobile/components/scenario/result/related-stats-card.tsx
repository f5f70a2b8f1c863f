import type { RelatedStat, ScenarioResult } from "@signal-caller/api-client/schema";
import {
  Card,
  formatNumber,
  formatSigned,
  Heading,
  Text,
  type TextProps,
  XStack,
  YStack,
} from "@signal-caller/ui";

import { SIDE_KEYS } from "./sides";

const COLUMN_WIDTHS = { sideA: "22%", sideB: "24%", diff: "19%" } as const;
/** Means under this magnitude, such as touchdowns per game, get a second decimal. */
const SMALL_MEAN_THRESHOLD = 1;

function NumberCell({ column, ...props }: TextProps & { column: keyof typeof COLUMN_WIDTHS }) {
  return (
    <Text
      role="cell"
      tone={column === "diff" ? "default" : column}
      width={COLUMN_WIDTHS[column]}
      textAlign="right"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      {...props}
    />
  );
}

function StatRow({ stat: { label, meanA, meanB, diff } }: { stat: RelatedStat }) {
  const largestMean = Math.max(Math.abs(meanA ?? 0), Math.abs(meanB ?? 0));
  const decimalPlaces = largestMean < SMALL_MEAN_THRESHOLD ? 2 : 1;
  return (
    <XStack
      role="row"
      alignItems="center"
      paddingVertical={9}
      borderTopWidth={1}
      borderColor="$border"
    >
      <Text role="rowheader" flex={1}>
        {label}
      </Text>
      <NumberCell column="sideA">{formatNumber(meanA, decimalPlaces)}</NumberCell>
      <NumberCell column="sideB">{formatNumber(meanB, decimalPlaces)}</NumberCell>
      <NumberCell column="diff" variant="bodyStrong">
        {formatSigned(diff, decimalPlaces)}
      </NumberCell>
    </XStack>
  );
}

export function RelatedStatsCard({ result }: { result: ScenarioResult }) {
  return (
    <Card paddingBottom="$sm">
      <Heading>What else changed</Heading>
      <YStack role="table" aria-label="What else changed">
        <XStack role="row" alignItems="flex-end" paddingBottom={6}>
          <Text role="columnheader" variant="label" tone="muted" flex={1}>
            {result.unitLabel}
          </Text>
          {SIDE_KEYS.map((sideKey) => (
            <NumberCell
              key={sideKey}
              column={sideKey}
              role="columnheader"
              variant="label"
              letterSpacing={0}
              numberOfLines={3}
            >
              {result[sideKey].shortLabel}
            </NumberCell>
          ))}
          <NumberCell column="diff" role="columnheader" variant="label" tone="muted">
            Diff
          </NumberCell>
        </XStack>
        {result.relatedStats.map((stat) => (
          <StatRow key={stat.stat} stat={stat} />
        ))}
      </YStack>
    </Card>
  );
}
