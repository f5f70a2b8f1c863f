import type { ScenarioGame, ScenarioResult } from "@signal-caller/api-client/schema";
import { Card, CardHeader, type EstimationGroup, EstimationPlot, Text } from "@signal-caller/ui";
import { useMemo, useState } from "react";

import { GameRow } from "./game-row";
import { SIDE_KEYS, type SideKey } from "./sides";
import { describeDistribution, getGameDecimalPlaces } from "./wording";

/** Includes the side, because a play-level split puts one game on both sides. */
function getDotId(sideKey: SideKey, game: ScenarioGame): string {
  return `${sideKey}:${game.gameId}`;
}

function buildGroups(result: ScenarioResult): EstimationGroup[] {
  return SIDE_KEYS.filter((sideKey) => result[sideKey].n > 0).map((sideKey) => {
    const { label, games, mean, lo90, hi90 } = result[sideKey];
    const observations = games.map((game) => ({ id: getDotId(sideKey, game), value: game.value }));
    return { label, tone: sideKey, observations, mean, low: lo90, high: hi90 };
  });
}

function findDotGame(result: ScenarioResult, dotId: string | null) {
  return SIDE_KEYS.flatMap((sideKey) =>
    result[sideKey].games.map((game) => ({ sideKey, game })),
  ).find(({ sideKey, game }) => getDotId(sideKey, game) === dotId);
}

export function DistributionCard({ result }: { result: ScenarioResult }) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const groups = useMemo(() => buildGroups(result), [result]);
  const selection = findDotGame(result, selectedId);
  return (
    <Card>
      <CardHeader title="Every game" caption="Tap a dot" />
      <EstimationPlot
        groups={groups}
        selectedId={selectedId}
        onSelect={setSelectedId}
        summary={describeDistribution(result)}
      />
      {selection ? (
        <Card
          role="group"
          aria-label="Selected game"
          backgroundColor="$background"
          paddingHorizontal="$md"
          paddingVertical={0}
          borderRadius="$md"
        >
          <GameRow
            game={selection.game}
            decimalPlaces={getGameDecimalPlaces(result)}
            valueTone={selection.sideKey}
          />
        </Card>
      ) : (
        <Text variant="caption" tone="muted" textAlign="center">
          Bars: the average and its 90% range
        </Text>
      )}
    </Card>
  );
}
