import type {
  AnalysisSpec,
  Catalog,
  PlayerSummary,
  PredictorSpec,
} from "@signal-caller/api-client/schema";

import {
  type CatalogField,
  findField,
  isFieldForPosition,
  type Position,
} from "../filters/catalog";
import { getFilteredFields, getTransferableFilters } from "../filters/filter-set";
import { createGameSelection, type GameSelection } from "../filters/game-selection";
import { hasPlayerLevels } from "../filters/levels";
import { getScoringStatId } from "../filters/scoring-store";
import { getTransferableStatId } from "../filters/stat-choices";

export const MAX_PREDICTOR_COUNT = 8;

/** Both kinds keep their choice, so that switching loses nothing. */
export interface Subject {
  kind: "player" | "position";
  player: PlayerSummary | null;
  /** The id of the position group. */
  position: string;
}

/** The builder's form values. */
export interface AnalysisDraft {
  subject: Subject;
  response: string;
  predictors: PredictorSpec[];
  model: AnalysisSpec["model"];
  degree: number;
  reg: AnalysisSpec["reg"];
  /** As typed, possibly with a decimal comma. */
  lambda: string;
  alpha: string;
  games: GameSelection;
}

export interface AnalysisDraftSource {
  spec: AnalysisSpec;
  /** Null for a position group. */
  player: PlayerSummary | null;
  /** The seasons that the server used, which `spec` can omit. */
  seasons: GameSelection["seasons"];
}

const DEFAULTS = { position: "WR", degree: 2, lambda: 0.1, alpha: 0.5 };

export function createEmptyDraft(catalog: Catalog): AnalysisDraft {
  return {
    subject: { kind: "player", player: null, position: DEFAULTS.position },
    response: getScoringStatId(),
    predictors: [],
    model: "linear",
    degree: DEFAULTS.degree,
    reg: "none",
    lambda: String(DEFAULTS.lambda),
    alpha: String(DEFAULTS.alpha),
    games: createGameSelection(catalog, null),
  };
}

export function createDraftFromSpec({ spec, player, seasons }: AnalysisDraftSource): AnalysisDraft {
  const { subject, response, predictors, model, reg, includePlayoffs = false, filters } = spec;
  return {
    subject: {
      kind: player ? "player" : "position",
      player,
      position: player?.position ?? subject,
    },
    response,
    predictors,
    model,
    degree: spec.degree ?? DEFAULTS.degree,
    reg,
    lambda: String(spec.lambda ?? DEFAULTS.lambda),
    alpha: String(spec.alpha ?? DEFAULTS.alpha),
    games: { seasons, includePlayoffs, filters },
  };
}

export function getSubjectPlayer({ kind, player }: Subject): PlayerSummary | null {
  return kind === "player" ? player : null;
}

/** Returns null until a player is picked. */
export function getSubjectPosition(catalog: Catalog, subject: Subject): Position | null {
  const positionId = subject.kind === "player" ? subject.player?.position : subject.position;
  return catalog.positions.find(({ id }) => id === positionId)?.id ?? null;
}

/** Returns the fields that the draft uses as predictors or filters. */
export function getDraftFields(catalog: Catalog, draft: AnalysisDraft): CatalogField[] {
  return [
    ...draft.predictors.flatMap(({ field }) => findField(catalog, field) ?? []),
    ...getFilteredFields(catalog, draft.games.filters),
  ];
}

export function createPredictor({ id, kind }: CatalogField): PredictorSpec {
  return { field: id, kind };
}

export function removePredictor(predictors: PredictorSpec[], fieldId: string): PredictorSpec[] {
  return predictors.filter(({ field }) => field !== fieldId);
}

/** Sets the draft's subject and clears the choices that do not apply to it. */
export function changeSubject(
  catalog: Catalog,
  draft: AnalysisDraft,
  subject: Subject,
): AnalysisDraft {
  const position = getSubjectPosition(catalog, subject);
  const player = getSubjectPlayer(subject);
  if (position === null || (player && player.id === getSubjectPlayer(draft.subject)?.id)) {
    return { ...draft, subject };
  }
  const response = getTransferableStatId(catalog, draft.response, position);
  const predictors = removePredictor(draft.predictors, response).flatMap((predictor) => {
    const field = findField(catalog, predictor.field);
    if (!field || !isFieldForPosition(catalog, field, position)) return [];
    return hasPlayerLevels(field) ? createPredictor(field) : predictor;
  });
  const isGroupChange = subject.kind === "position" && draft.subject.kind === "position";
  const games = {
    seasons: isGroupChange ? draft.games.seasons : createGameSelection(catalog, player).seasons,
    includePlayoffs: draft.games.includePlayoffs,
    filters: getTransferableFilters(catalog, draft.games.filters, position),
  };
  return { ...draft, subject, response, predictors, games };
}
