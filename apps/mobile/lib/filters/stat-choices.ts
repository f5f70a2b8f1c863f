import type { Catalog, CatalogStat } from "@signal-caller/api-client/schema";

import { findStat, getMainStatIds, type Position } from "./catalog";
import { getScoringStatId } from "./scoring-store";

const FEATURED_MAIN_STAT_COUNT = 2;

/** Returns `scoringStatId`, the position's first main stats and `extraStatIds`, each once. */
export function getFeaturedStats(
  catalog: Catalog,
  position: Position | null,
  scoringStatId: string,
  extraStatIds: string[],
): CatalogStat[] {
  const mainStatIds = getMainStatIds(catalog, position).slice(0, FEATURED_MAIN_STAT_COUNT);
  const statIds = new Set([scoringStatId, ...mainStatIds, ...extraStatIds]);
  return [...statIds].flatMap((statId) => findStat(catalog, statId) ?? []);
}

/** Returns `statId` if it fits `position`, and otherwise the user's fantasy-points stat. */
export function getTransferableStatId(
  catalog: Catalog,
  statId: string,
  position: Position,
): string {
  return findStat(catalog, statId)?.positions.includes(position) ? statId : getScoringStatId();
}
