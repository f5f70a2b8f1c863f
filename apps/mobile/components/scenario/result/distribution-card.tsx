import type { ScenarioGame, ScenarioResult } from "@signal-caller/api-client/schema";
import {
  Card,
  CardHeader,
  type EstimationGroup,
  EstimationPlot,
  joinDetails,
  Text,
} from "@signal-caller/ui";
import { useMemo, useState } from "react";

import { describeDistribution, getGameDecimalPlaces } from "../../../lib/scenario/result-wording";
import { SIDE_KEYS, type SideKey } from "../../../lib/scenario/sides";
import { GameRow } from "./game-row";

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
  // The header also names the game, because the row under a tall chart can be out of view.
  const caption = selection
    ? joinDetails(selection.game.matchup, selection.game.weekLabel)
    : "Tap a dot";
  return (
    <Card>
      <CardHeader title="Every game" caption={caption} />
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
