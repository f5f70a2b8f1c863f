import type {
  Catalog,
  CatalogCategoricalField,
  CatalogLevel,
  PlayerLevel,
  PlayerSummary,
} from "@signal-caller/api-client/schema";
import { formatSpan } from "@signal-caller/ui";

import type { NumberRange } from "../filters/bounds";
import {
  type CatalogField,
  type FieldGroup,
  type FieldValue,
  groupFields,
  isPlayerSpecificField,
} from "../filters/catalog";
import { hasPlayerLevels } from "../filters/levels";

export interface Split {
  fieldId: string;
  /** Side B: a list of levels, or `[min, max]` with null for an open end. Side A is the rest. */
  values: FieldValue[];
}

export interface SplitContext {
  player: PlayerSummary | null;
  seasons: NumberRange;
  /** The field's levels in the player's games, most frequent first. */
  playerLevels?: PlayerLevel[];
}

// The last level alone (4th down, overtime) has too few plays in a game for a rate.
const DEFAULT_ORDINAL_LEVEL_COUNT = 2;

/** Returns the situational fields, which are all but the stats. */
export function getSplitGroups(catalog: Catalog): FieldGroup[] {
  return groupFields(catalog, catalog.fields).filter((group) => group.id !== "stats");
}

export function getSplitLevels(field: CatalogCategoricalField): CatalogLevel[] {
  return field.levels.filter((level) => level.isSplitValue);
}

/** Returns the levels of side A. */
export function getRemainingLevels(
  field: CatalogCategoricalField,
  values: FieldValue[],
): CatalogLevel[] {
  return getSplitLevels(field).filter((level) => !values.includes(level.value));
}

/** Returns the user-facing reason that `player` cannot be split by `field`, or null. */
export function getPositionConflict(
  field: CatalogField,
  player: PlayerSummary | null,
): string | null {
  return field.granularity === "play" && player?.position === "K"
    ? "Kickers are only compared by whole games"
    : null;
}

/** Returns the user-facing reason that `field` cannot give two sides in `context`, or null. */
export function getPlayerConflict(field: CatalogField, context: SplitContext): string | null {
  const { player, seasons, playerLevels = [] } = context;
  const [level, ...otherLevels] = playerLevels;
  if (!player && isPlayerSpecificField(field)) {
    return "After you pick a player";
  }
  if (level && otherLevels.length === 0) {
    return `${level.label} only in ${formatSpan(seasons)}`;
  }
  return getPositionConflict(field, player);
}

function getDefaultSplitValues(field: CatalogField, context: SplitContext): FieldValue[] {
  const { player, seasons, playerLevels = [] } = context;
  if (field.kind === "numeric") {
    // Of the situational fields, only `season` has no default in the catalog.
    return field.defaultSplit ?? [seasons[1], seasons[1]];
  }
  if (hasPlayerLevels(field)) {
    const currentTeam = field.id === "team" ? player?.team : undefined;
    const level = playerLevels.find(({ value }) => value === currentTeam) ?? playerLevels[0];
    return level ? [level.value] : [];
  }
  const values = getSplitLevels(field).map((level) => level.value);
  const isOrdinal = values.every((value) => typeof value === "number");
  return isOrdinal ? values.slice(-DEFAULT_ORDINAL_LEVEL_COUNT) : values.slice(0, 1);
}

/** Side B is empty only if it depends on `playerLevels` and there are none. */
export function createDefaultSplit(field: CatalogField, context: SplitContext): Split {
  return { fieldId: field.id, values: getDefaultSplitValues(field, context) };
}
