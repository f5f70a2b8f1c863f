import { buildDraft, buildGameSelection, WIND_FILTER } from "../../test/fixtures/builder";
import { buildPlayer, CATALOG } from "../../test/fixtures/core";
import type { ScenarioDraft } from "./draft";
import { createDraftSchema } from "./draft-schema";

const DOWN_SPLIT = { fieldId: "down", values: [3, 4] };
const BASE_SPEC = {
  playerId: "player-wilson",
  stat: "fpPpr",
  seasons: [2024, 2026],
  includePlayoffs: false,
  filters: { items: [] },
};

function parseDraft(overrides: Partial<ScenarioDraft>, isElite = true) {
  return createDraftSchema(CATALOG, isElite).safeParse(buildDraft(overrides));
}

test("a with/without spec omits the draft's split", () => {
  expect(parseDraft({ split: DOWN_SPLIT }).data).toEqual({
    ...BASE_SPEC,
    mode: "withWithout",
    teammateId: "player-harrison",
  });
});

test("a split spec omits the draft's teammate", () => {
  expect(parseDraft({ mode: "split", split: DOWN_SPLIT }).data).toEqual({
    ...BASE_SPEC,
    mode: "split",
    splitField: "down",
    splitValue: [3, 4],
  });
});

test("an unused play-level split does not exclude a game-only stat", () => {
  expect(parseDraft({ stat: "snaps", split: DOWN_SPLIT }).data?.stat).toBe("snaps");
});

test.each<[string, Partial<ScenarioDraft>, string]>([
  ["no player", { player: null, teammate: null }, "Pick a player to start."],
  ["no teammate", { teammate: null }, "Pick a teammate to set both sides."],
  ["no split", { mode: "split" }, "Pick a split to set both sides."],
  [
    "an empty side B",
    { mode: "split", split: { fieldId: "down", values: [] } },
    "Pick at least one to test.",
  ],
  [
    "an empty side A",
    { mode: "split", split: { fieldId: "down", values: [1, 2, 3, 4] } },
    "Leave at least one for the other side.",
  ],
  [
    "a kicker and a play-level split",
    { player: buildPlayer({ position: "K" }), mode: "split", split: DOWN_SPLIT },
    "Kickers are only compared by whole games. Pick another split.",
  ],
  [
    "a game-only stat and a play-level split",
    { stat: "snaps", mode: "split", split: DOWN_SPLIT },
    "We only have snaps for whole games. Pick another stat.",
  ],
  [
    "a game-only stat and a play-level filter",
    { stat: "snaps", games: buildGameSelection({ field: "down", op: "in", values: [3] }) },
    "We only have snaps for whole games. Pick another stat.",
  ],
  [
    "a split by the measured stat",
    { stat: "targets", mode: "split", split: { fieldId: "targets", values: [8, null] } },
    "A stat can’t be split by itself. Pick another stat or split.",
  ],
])("a draft with %s is rejected", (_description, overrides, expectedMessage) => {
  expect(parseDraft(overrides).error?.issues[0]?.message).toBe(expectedMessage);
});

test("an Elite filter is valid for Elite only", () => {
  const games = buildGameSelection(WIND_FILTER);

  expect(parseDraft({ games }, true).success).toBe(true);
  expect(parseDraft({ games }, false).success).toBe(false);
});
