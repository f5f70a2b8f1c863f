import type { ScenarioResult } from "@signal-caller/api-client/schema";

import { buildSavedAnalysis, buildSavedScenario } from "../../test/fixtures/saved";
import {
  buildScenarioGames,
  buildScenarioResult,
  buildScenarioSide,
} from "../../test/fixtures/scenario-result";
import { describeChanges } from "./wording";

function buildSide(gameCount: number) {
  return buildScenarioSide({ games: buildScenarioGames(Array(gameCount).fill(10)) });
}

function buildItem(overrides: Partial<ScenarioResult>) {
  return buildSavedScenario({ result: buildScenarioResult(overrides) });
}

test.each([
  ["No new games.\nStill “Likely effect”", 4, 12],
  ["1 more game.\nStill “Likely effect”, +12.0 → +9.4", 5, 9.4],
  ["1 fewer game.\nStill “Likely effect”", 3, 12.01],
])("describes a Scenario rerun as %j", (expected, gameCount, diff) => {
  const previous = buildItem({ sideB: buildSide(4), diff: 12 });

  expect(describeChanges(previous, buildItem({ sideB: buildSide(gameCount), diff }))).toBe(
    expected,
  );
});

test("counts a game once when it is on both sides", () => {
  const previous = buildItem({ sideA: buildSide(4), sideB: buildSide(4) });
  const next = buildItem({ sideA: buildSide(6), sideB: buildSide(6) });

  expect(describeChanges(previous, next)).toMatch(/^2 more games\./);
});

test("says when the fit of an analysis is unchanged", () => {
  const item = buildSavedAnalysis();

  expect(describeChanges(item, item)).toBe("No new games.\nR² still 0.06");
});
