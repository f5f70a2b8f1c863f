import type {
  Catalog,
  CatalogCategoricalField,
  CatalogLevel,
  CatalogNumericField,
  PlayerLevel,
  PlayerSummary,
} from "@signal-caller/api-client/schema";

import { type Bounds, type NumberRange, parseBounds } from "../filters/bounds";
import {
  type CatalogField,
  type FieldGroup,
  type FieldValue,
  groupFields,
  SCORE_MARGIN_FIELD_ID,
} from "../filters/catalog";
import { hasPlayerLevels } from "../filters/levels";
import { formatBound, formatBounds, formatLevels, isCalendarField } from "../filters/wording";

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

function formatComplement(field: CatalogNumericField, [minimum, maximum]: Bounds): string {
  if (field.id === SCORE_MARGIN_FIELD_ID) {
    return "other scores";
  }
  const isCalendar = isCalendarField(field);
  if (minimum === null && maximum !== null) {
    return `${isCalendar ? "after" : "over"} ${formatBound(field, maximum)}`;
  }
  if (maximum === null && minimum !== null) {
    return `${isCalendar ? "before" : "under"} ${formatBound(field, minimum)}`;
  }
  return "the rest";
}

/** Names both sides: "Home vs Away", "40°F or less vs over 40°F". */
export function formatSplit(field: CatalogField, values: FieldValue[]): string {
  if (field.kind === "numeric") {
    const bounds = parseBounds(values);
    return `${formatBounds(field, bounds)} vs ${formatComplement(field, bounds)}`;
  }
  const [remainingLevel, ...otherLevels] = getRemainingLevels(field, values);
  const complement = remainingLevel && otherLevels.length === 0 ? remainingLevel.label : "the rest";
  return `${formatLevels(field, values) || "Your pick"} vs ${complement}`;
}
