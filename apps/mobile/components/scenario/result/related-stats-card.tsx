import type { RelatedStat, ScenarioResult } from "@signal-caller/api-client/schema";
import {
  Card,
  CardHeader,
  Divider,
  formatNumber,
  formatSigned,
  Text,
  type TextProps,
  useIsCompact,
  XStack,
  YStack,
} from "@signal-caller/ui";
import { Fragment, type ReactNode } from "react";

import { SIDE_KEYS } from "../../../lib/scenario/sides";

const COLUMN_WIDTHS = { sideA: "35%", sideB: "37%", diff: "28%" } as const;
/** Means under this magnitude, such as touchdowns per game, get a second decimal. */
const SMALL_MEAN_THRESHOLD = 1;

function Cell({ column, ...props }: TextProps & { column: keyof typeof COLUMN_WIDTHS }) {
  return (
    <Text
      role="cell"
      tone={column === "diff" ? "default" : column}
      width={COLUMN_WIDTHS[column]}
      paddingLeft={column === "sideB" ? "$sm" : 0}
      textAlign="right"
      isTabular
      {...props}
    />
  );
}

/** In a compact window, the header takes its own line above the cells. */
function Row({ header, children }: { header: ReactNode; children: ReactNode }) {
  const isCompact = useIsCompact();
  return (
    <XStack
      role="row"
      flexWrap={isCompact ? "wrap" : "nowrap"}
      alignItems="center"
      paddingVertical="$sm"
    >
      <YStack width={isCompact ? "100%" : "36%"}>{header}</YStack>
      <XStack width={isCompact ? "100%" : "64%"} alignItems="center">
        {children}
      </XStack>
    </XStack>
  );
}

function HeaderRow({ result }: { result: ScenarioResult }) {
  return (
    <Row header={<YStack role="columnheader" aria-label="Stat" />}>
      {SIDE_KEYS.map((sideKey) => (
        <Cell key={sideKey} column={sideKey} role="columnheader" variant="captionStrong">
          {result[sideKey].shortLabel}
        </Cell>
      ))}
      <Cell column="diff" role="columnheader" variant="captionStrong" tone="muted">
        Diff
      </Cell>
    </Row>
  );
}

function StatRow({ stat: { label, meanA, meanB, diff } }: { stat: RelatedStat }) {
  const largestMean = Math.max(Math.abs(meanA ?? 0), Math.abs(meanB ?? 0));
  const decimalPlaces = largestMean < SMALL_MEAN_THRESHOLD ? 2 : 1;
  return (
    <Row header={<Text role="rowheader">{label}</Text>}>
      <Cell column="sideA">{formatNumber(meanA, decimalPlaces)}</Cell>
      <Cell column="sideB">{formatNumber(meanB, decimalPlaces)}</Cell>
      <Cell column="diff" variant="bodyStrong">
        {formatSigned(diff, decimalPlaces)}
      </Cell>
    </Row>
  );
}

export function RelatedStatsCard({ result }: { result: ScenarioResult }) {
  return (
    <Card gap={0} paddingBottom="$sm">
      <CardHeader title="What else changed" caption={result.unitLabel} />
      <YStack role="table" aria-label="What else changed">
        <HeaderRow result={result} />
        {result.relatedStats.map((stat) => (
          <Fragment key={stat.stat}>
            <Divider />
            <StatRow stat={stat} />
          </Fragment>
        ))}
      </YStack>
    </Card>
  );
}
