import type { PlayerScope } from "@signal-caller/api-client/players";
import type { Catalog, FilterSet, PlayerSummary } from "@signal-caller/api-client/schema";

import type { NumberRange } from "./bounds";
import { EMPTY_FILTERS } from "./filter-set";

/** The part of a spec that selects games. */
export interface GameSelection {
  seasons: NumberRange;
  includePlayoffs: boolean;
  filters: FilterSet;
}

export interface SeasonPreset {
  label: string;
  seasons: NumberRange;
}

const DEFAULT_SEASON_COUNT = 3;
const PRESET_SEASON_COUNTS = [1, DEFAULT_SEASON_COUNT, 5];

function getLastSeasons([first, last]: NumberRange, seasonCount: number): NumberRange {
  return [Math.max(first, last - seasonCount + 1), last];
}

/** Returns the last three regular seasons of `player`, or of the dataset, with no filters. */
export function createGameSelection(catalog: Catalog, player: PlayerSummary | null): GameSelection {
  return {
    seasons: player?.defaultSeasons ?? getLastSeasons(catalog.seasons, DEFAULT_SEASON_COUNT),
    includePlayoffs: false,
    filters: EMPTY_FILTERS,
  };
}

export function getAvailableSeasons(catalog: Catalog, player: PlayerSummary | null): NumberRange {
  return player ? [player.firstSeason, player.lastSeason] : catalog.seasons;
}

/** Returns distinct ranges that end at the last available season, shortest first. */
export function getSeasonPresets(availableSeasons: NumberRange): SeasonPreset[] {
  const [first, last] = availableSeasons;
  const partialPresets = PRESET_SEASON_COUNTS.filter((count) => count <= last - first).map(
    (count) => ({
      label: count === 1 ? `${last}` : `Last ${count}`,
      seasons: getLastSeasons(availableSeasons, count),
    }),
  );
  return [...partialPresets, { label: "All", seasons: availableSeasons }];
}

export function getPlayerScope(player: PlayerSummary, games: GameSelection): PlayerScope {
  return { playerId: player.id, seasons: games.seasons, includePlayoffs: games.includePlayoffs };
}
