import type { AnalysisSpec, Catalog, PredictorSpec } from "@signal-caller/api-client/schema";
import { formatNumber } from "@signal-caller/ui";
import { z } from "zod";

import { getGranularityConflict } from "../filters/catalog";
import { findLockedField } from "../filters/filter-set";
import type { GameSelection } from "../filters/game-selection";
import { type AnalysisDraft, getDraftFields, MAX_PREDICTOR_COUNT } from "./draft";

const MAX_LAMBDA = 1_000_000;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const ALPHA_RANGE_MESSAGE = "α must be from 0 to 1";

function createDecimalSchema(example: string) {
  return z
    .string()
    .trim()
    .regex(DECIMAL_PATTERN, `Enter a number, like ${example}`)
    .transform((text) => Number(text.replace(",", ".")));
}

const LAMBDA_LIMIT_MESSAGE = `λ can be at most ${formatNumber(MAX_LAMBDA, 0)}`;

const lambdaSchema = createDecimalSchema("0.1").pipe(
  z
    .number(LAMBDA_LIMIT_MESSAGE)
    .positive("λ must be greater than 0")
    .max(MAX_LAMBDA, LAMBDA_LIMIT_MESSAGE),
);

const alphaSchema = createDecimalSchema("0.5").pipe(
  z.number(ALPHA_RANGE_MESSAGE).min(0, ALPHA_RANGE_MESSAGE).max(1, ALPHA_RANGE_MESSAGE),
);

const activeValuesSchema = z.object({
  subject: z.string("Pick a player to start."),
  response: z.string(),
  predictors: z
    .array(z.custom<PredictorSpec>())
    .min(1, "Add a predictor, or pick a quick start.")
    .max(MAX_PREDICTOR_COUNT, `Use ${MAX_PREDICTOR_COUNT} predictors at most.`),
  model: z.custom<AnalysisSpec["model"]>(),
  degree: z.number().optional(),
  reg: z.custom<AnalysisSpec["reg"]>(),
  lambda: lambdaSchema.optional(),
  alpha: alphaSchema.optional(),
  games: z.custom<GameSelection>(),
});

/** Omits the values of hidden fields, which must neither block a run nor be sent. */
function getActiveValues({ subject, degree, lambda, alpha, ...values }: AnalysisDraft): unknown {
  return {
    ...values,
    subject: subject.kind === "player" ? subject.player?.id : subject.position,
    ...(values.model === "polynomial" && { degree }),
    ...(values.reg !== "none" && { lambda }),
    ...(values.reg === "elasticnet" && { alpha }),
  };
}

/** Returns why a game-only stat of the draft excludes one of its play-level fields, or null. */
export function findGranularityConflict(catalog: Catalog, draft: AnalysisDraft): string | null {
  const statIds = [draft.response, ...draft.predictors.map(({ field }) => field)];
  const [reason = null] = getDraftFields(catalog, draft).flatMap((field) =>
    statIds.flatMap((statId) => getGranularityConflict(catalog, statId, field) ?? []),
  );
  return reason;
}

function findConflict(catalog: Catalog, draft: AnalysisDraft, isElite: boolean): string | null {
  const { model, predictors, games } = draft;
  const granularityConflict = findGranularityConflict(catalog, draft);
  if (granularityConflict) {
    return `${granularityConflict}, and this analysis looks at single plays.`;
  }
  const hasOnlyCategories = predictors.every(({ kind }) => kind === "categorical");
  if (model === "polynomial" && predictors.length > 0 && hasOnlyCategories) {
    return "A polynomial needs a predictor that is a number, like Week.";
  }
  const lockedField = findLockedField(catalog, games.filters, isElite);
  return lockedField ? `The ${lockedField.label} filter needs Elite.` : null;
}

/** Parses a draft into a spec. Each issue's message tells the user what to do next. */
export function createDraftSchema(
  catalog: Catalog,
  isElite: boolean,
): z.ZodType<AnalysisSpec, AnalysisDraft> {
  return z
    .custom<AnalysisDraft>()
    .superRefine((draft, context) => {
      const message = findConflict(catalog, draft, isElite);
      if (message) context.addIssue({ code: "custom", message });
    })
    .transform(getActiveValues)
    .pipe(activeValuesSchema)
    .transform(({ games, ...values }) => ({ ...values, ...games }));
}
