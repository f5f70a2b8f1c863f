import type { ScenarioResult } from "@signal-caller/api-client/schema";
import {
  Card,
  Divider,
  formatCount,
  joinDetails,
  SegmentedControl,
  Sheet,
  Text,
  TextLink,
  VirtualList,
  YStack,
} from "@signal-caller/ui";
import { Fragment, useState } from "react";

import { getGameDecimalPlaces } from "../../../lib/scenario/result-wording";
import { SIDE_KEYS, type SideKey } from "../../../lib/scenario/sides";
import { useResultSection } from "../../results/view-state";
import { GameRow } from "./game-row";

const MAX_INLINE_GAME_COUNT = 10;
/** Less than the maximum, so that the sheet always adds several games. */
const TRUNCATED_GAME_COUNT = 6;

/** The selected side is the result's expanded section, so a saved item reopens on it. */
function useSelectedSide(result: ScenarioResult): [SideKey, (sideKey: SideKey) => void] {
  const [section, setSection] = useResultSection();
  const defaultSideKey = result.sideB.n > 0 ? "sideB" : "sideA";
  return [SIDE_KEYS.find((sideKey) => sideKey === section) ?? defaultSideKey, setSection];
}

/** Lists a side's newest games, with the full list in a sheet. */
export function GamesCard({ result }: { result: ScenarioResult }) {
  const [selectedSideKey, selectSide] = useSelectedSide(result);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, games } = result[selectedSideKey];
  const isTruncated = games.length > MAX_INLINE_GAME_COUNT;
  const inlineGames = isTruncated ? games.slice(0, TRUNCATED_GAME_COUNT) : games;
  const decimalPlaces = getGameDecimalPlaces(result);
  const gameCountText = formatCount(games.length, "game");
  const options = SIDE_KEYS.map((sideKey) => ({
    value: sideKey,
    label: joinDetails(result[sideKey].shortLabel, String(result[sideKey].n)),
  }));

  return (
    <Card gap="$xs" paddingBottom="$xs">
      <SegmentedControl
        label="Games to list"
        options={options}
        value={selectedSideKey}
        onChange={selectSide}
      />
      <YStack role="group" aria-label={`Games: ${label}`}>
        {inlineGames.map((game, index) => (
          <Fragment key={game.gameId}>
            <GameRow game={game} decimalPlaces={decimalPlaces} />
            {index < games.length - 1 && <Divider />}
          </Fragment>
        ))}
        {games.length === 0 && (
          <Text tone="muted" textAlign="center" paddingVertical="$xl">
            No games on this side.
          </Text>
        )}
        {isTruncated && (
          <TextLink label={`See all ${gameCountText}`} onPress={() => setIsSheetOpen(true)} />
        )}
      </YStack>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        scrollable={false}
      >
        <VirtualList
          sections={[
            {
              title: joinDetails(gameCountText, `${result.statLabel} ${result.unitLabel}`),
              data: games,
            },
          ]}
          getKey={(game) => game.gameId}
          renderItem={(game) => <GameRow game={game} decimalPlaces={decimalPlaces} />}
        />
      </Sheet>
    </Card>
  );
}
