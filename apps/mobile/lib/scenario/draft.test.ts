import { buildDraft, buildGameSelection, HOME_FILTER } from "../../test/fixtures/builder";
import { buildPlayer, CATALOG } from "../../test/fixtures/core";
import { SCENARIO_SPEC } from "../../test/fixtures/scenario-result";
import { setScoringStatId } from "../filters/scoring-store";
import { changePlayer, createDraftFromSpec } from "./draft";

const QUARTERBACK = buildPlayer({
  id: "player-goff",
  position: "QB",
  defaultSeasons: [2019, 2021],
});
const KICKER = buildPlayer({ id: "player-bates", position: "K" });

describe("changePlayer", () => {
  test("keeps the draft when the player is the same", () => {
    const draft = buildDraft({ question: "Wilson without Harrison" });

    expect(changePlayer(CATALOG, draft, buildPlayer())).toEqual(draft);
  });

  test("clears the teammate and the question", () => {
    const draft = buildDraft({ question: "Wilson without Harrison" });

    expect(changePlayer(CATALOG, draft, QUARTERBACK)).toMatchObject({
      teammate: null,
      question: null,
    });
  });

  test("selects the new player's default seasons", () => {
    expect(changePlayer(CATALOG, buildDraft(), QUARTERBACK).games.seasons).toEqual([2019, 2021]);
  });

  test("keeps a filter that applies to any player", () => {
    const draft = buildDraft({ games: buildGameSelection(HOME_FILTER) });

    expect(changePlayer(CATALOG, draft, QUARTERBACK).games.filters.items).toEqual([HOME_FILTER]);
  });

  test("keeps a stat that fits the new position", () => {
    expect(changePlayer(CATALOG, buildDraft({ stat: "rushAtt" }), QUARTERBACK).stat).toBe(
      "rushAtt",
    );
  });

  test("replaces a stat that does not fit with the remembered scoring", () => {
    setScoringStatId("fpHalfPpr");

    expect(changePlayer(CATALOG, buildDraft({ stat: "targets" }), QUARTERBACK).stat).toBe(
      "fpHalfPpr",
    );
  });

  test("keeps a split that applies to any player", () => {
    const split = { fieldId: "roof", values: ["dome"] };

    expect(changePlayer(CATALOG, buildDraft({ split }), KICKER).split).toEqual(split);
  });

  test.each([
    { fieldId: "quarterback", values: ["qb-murray"] },
    { fieldId: "season", values: [2026, 2026] },
    { fieldId: "down", values: [3, 4] },
  ])("clears a split by $fieldId when the new player is a kicker", (split) => {
    expect(changePlayer(CATALOG, buildDraft({ split }), KICKER).split).toBeNull();
  });
});

describe("createDraftFromSpec", () => {
  test.each([
    ["roof", "dome", ["dome"]],
    ["precip", false, [false]],
    ["tempF", [null, 40], [null, 40]],
  ])("reads a split by %s with value %j", (splitField, splitValue, expectedValues) => {
    const spec = { ...SCENARIO_SPEC, mode: "split" as const, splitField, splitValue };

    const { split } = createDraftFromSpec({ spec, player: buildPlayer() });

    expect(split).toEqual({ fieldId: splitField, values: expectedValues });
  });
});
