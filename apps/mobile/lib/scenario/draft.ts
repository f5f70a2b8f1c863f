import type { Catalog, PlayerSummary, ScenarioSpec } from "@signal-caller/api-client/schema";

import { type CatalogField, type FieldValue, findField } from "../filters/catalog";
import {
  getFilteredFields,
  getTransferableFilters,
  isTransferableField,
} from "../filters/filter-set";
import { createGameSelection, type GameSelection } from "../filters/game-selection";
import { getScoringStatId } from "../filters/scoring-store";
import { getTransferableStatId } from "../filters/stat-choices";
import { getPositionConflict, type Split } from "./split";

/** The builder's form values. Both modes keep their choice, so that switching loses nothing. */
export interface ScenarioDraft {
  player: PlayerSummary | null;
  stat: string;
  mode: ScenarioSpec["mode"];
  teammate: PlayerSummary | null;
  split: Split | null;
  games: GameSelection;
  /** The plain-English question that the draft was parsed from. */
  question: string | null;
}

export interface ScenarioDraftSource {
  spec: ScenarioSpec;
  player: PlayerSummary;
  teammate?: PlayerSummary | null;
  question?: string;
}

export function createEmptyDraft(catalog: Catalog): ScenarioDraft {
  return {
    player: null,
    stat: getScoringStatId(),
    mode: "withWithout",
    teammate: null,
    split: null,
    games: createGameSelection(catalog, null),
    question: null,
  };
}

export function createDraftFromSpec(source: ScenarioDraftSource): ScenarioDraft {
  const { spec, player, teammate = null, question = null } = source;
  const { stat, mode, splitField, seasons, includePlayoffs = false, filters } = spec;
  const splitValues: FieldValue[] = [spec.splitValue ?? []].flat();
  return {
    player,
    stat,
    mode,
    teammate,
    split: splitField ? { fieldId: splitField, values: splitValues } : null,
    games: { seasons, includePlayoffs, filters },
    question,
  };
}

function getTransferableSplit(catalog: Catalog, split: Split, player: PlayerSummary): Split | null {
  const field = findField(catalog, split.fieldId);
  const isTransferable =
    field !== undefined &&
    isTransferableField(catalog, field.id, player.position) &&
    getPositionConflict(field, player) === null;
  return isTransferable ? split : null;
}

/** Sets the draft's player and clears the choices that do not apply to him. */
export function changePlayer(
  catalog: Catalog,
  draft: ScenarioDraft,
  player: PlayerSummary,
): ScenarioDraft {
  if (player.id === draft.player?.id) {
    return draft;
  }
  return {
    player,
    stat: getTransferableStatId(catalog, draft.stat, player.position),
    mode: draft.mode,
    teammate: null,
    split: draft.split && getTransferableSplit(catalog, draft.split, player),
    games: {
      seasons: player.defaultSeasons,
      includePlayoffs: draft.games.includePlayoffs,
      filters: getTransferableFilters(catalog, draft.games.filters, player.position),
    },
    question: null,
  };
}

/** Returns the field that defines the sides, or undefined in with/without mode. */
export function findSplitField(catalog: Catalog, draft: ScenarioDraft): CatalogField | undefined {
  return draft.mode === "split" && draft.split
    ? findField(catalog, draft.split.fieldId)
    : undefined;
}

/** Returns the fields that the draft splits by or filters on. */
export function getDraftFields(catalog: Catalog, draft: ScenarioDraft): CatalogField[] {
  const splitField = findSplitField(catalog, draft);
  const filteredFields = getFilteredFields(catalog, draft.games.filters);
  return splitField ? [splitField, ...filteredFields] : filteredFields;
}
