import type { Catalog, CatalogStat } from "@signal-caller/api-client/schema";

import { findStat, getMainStatIds, getPositionStats, type Position } from "./catalog";
import { getScoringStatId } from "./scoring-store";

const FEATURED_MAIN_STAT_COUNT = 2;

/** Returns `scoringStatId` and the ids of the position's first main stats, each once. */
export function getFeaturedStatIds(
  catalog: Catalog,
  position: Position | null,
  scoringStatId: string,
): string[] {
  const mainStatIds = position ? getMainStatIds(catalog, position) : catalog.scoringStatIds;
  return [...new Set([scoringStatId, ...mainStatIds.slice(0, FEATURED_MAIN_STAT_COUNT)])];
}

/** Returns the stats that fit `position`, its main stats first. */
export function getSortedStats(catalog: Catalog, position: Position | null): CatalogStat[] {
  const mainStats = getMainStatIds(catalog, position).flatMap((id) => findStat(catalog, id) ?? []);
  return [...new Set([...mainStats, ...getPositionStats(catalog, position)])];
}

/** Returns `statId` if it fits `position`, and otherwise the user's fantasy-points stat. */
export function getTransferableStatId(
  catalog: Catalog,
  statId: string,
  position: Position,
): string {
  return findStat(catalog, statId)?.positions.includes(position) ? statId : getScoringStatId();
}
