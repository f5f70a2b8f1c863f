import type { Catalog, ScenarioSpec } from "@signal-caller/api-client/schema";
import { z } from "zod";

import { type FieldValue, getGranularityConflict } from "../filters/catalog";
import { findLockedField } from "../filters/filter-set";
import type { GameSelection } from "../filters/game-selection";
import { findSplitField, getDraftFields, type ScenarioDraft } from "./draft";
import { getPositionConflict, getRemainingLevels } from "./split";

const baseSchema = z.object({
  player: z.object({ id: z.string() }, "Pick a player to start."),
  stat: z.string(),
  games: z.custom<GameSelection>(),
});

const completeDraftSchema = z.discriminatedUnion("mode", [
  baseSchema.extend({
    mode: z.literal("withWithout"),
    teammate: z.object({ id: z.string() }, "Pick a teammate to set both sides."),
  }),
  baseSchema.extend({
    mode: z.literal("split"),
    split: z.object(
      {
        fieldId: z.string(),
        values: z.array(z.custom<FieldValue>()).min(1, "Pick at least one to test."),
      },
      "Pick a split to set both sides.",
    ),
  }),
]);

function convertDraftToSpec(draft: z.output<typeof completeDraftSchema>): ScenarioSpec {
  const sides =
    draft.mode === "withWithout"
      ? { teammateId: draft.teammate.id }
      : { splitField: draft.split.fieldId, splitValue: draft.split.values };
  return {
    playerId: draft.player.id,
    stat: draft.stat,
    mode: draft.mode,
    ...sides,
    ...draft.games,
  };
}

function findSplitConflict(catalog: Catalog, draft: ScenarioDraft): string | null {
  const field = findSplitField(catalog, draft);
  if (!field || !draft.split) {
    return null;
  }
  if (field.id === draft.stat) {
    return "A stat can’t be split by itself. Pick another stat or split.";
  }
  if (field.kind === "categorical" && getRemainingLevels(field, draft.split.values).length === 0) {
    return "Leave at least one for the other side.";
  }
  const reason = getPositionConflict(field, draft.player);
  return reason && `${reason}. Pick another split.`;
}

function findStatConflict(catalog: Catalog, draft: ScenarioDraft): string | null {
  const [reason = null] = getDraftFields(catalog, draft).flatMap(
    (field) => getGranularityConflict(catalog, draft.stat, field) ?? [],
  );
  return reason && `${reason}. Pick another stat.`;
}

function findPlanConflict(catalog: Catalog, draft: ScenarioDraft, isElite: boolean): string | null {
  const field = findLockedField(catalog, draft.games.filters, isElite);
  return field ? `The ${field.label} filter needs Elite.` : null;
}

/** Parses a draft into a spec. Each issue's message tells the user what to do next. */
export function createDraftSchema(
  catalog: Catalog,
  isElite: boolean,
): z.ZodType<ScenarioSpec, ScenarioDraft> {
  return z
    .custom<ScenarioDraft>()
    .transform((draft, context): unknown => {
      const message =
        findPlanConflict(catalog, draft, isElite) ??
        findSplitConflict(catalog, draft) ??
        findStatConflict(catalog, draft);
      if (message) {
        context.addIssue({ code: "custom", message });
      }
      return draft;
    })
    .pipe(completeDraftSchema)
    .transform(convertDraftToSpec);
}
