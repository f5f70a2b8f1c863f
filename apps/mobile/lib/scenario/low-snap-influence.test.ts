import {
  buildLowSnapGame,
  buildScenarioGames,
  buildScenarioResult,
  buildScenarioSide,
} from "../../test/fixtures/scenario-result";
import { findLowSnapInfluence } from "./low-snap-influence";

function buildSide(values: number[], lowSnapValue?: number) {
  const lowSnapGames = lowSnapValue === undefined ? [] : [buildLowSnapGame(lowSnapValue)];
  return buildScenarioSide({ games: [...buildScenarioGames(values), ...lowSnapGames] });
}

// Side B averages 12 with its low-snap game and 18 without it, so the shift is 6.
const COMPARISON = { sideA: buildSide([19, 21]), sideB: buildSide([16, 20], 0), diff: -8 };

test("a shift of 16% of the interval is reported with the adjusted difference", () => {
  const result = buildScenarioResult({ ...COMPARISON, diffLo: -27, diffHi: 11 });

  expect(findLowSnapInfluence(result)).toEqual({ gameCount: 1, adjustedDiff: -2 });
});

test("a shift of 14% of the interval is not reported", () => {
  const result = buildScenarioResult({ ...COMPARISON, diffLo: -29, diffHi: 13 });

  expect(findLowSnapInfluence(result)).toBeNull();
});

test("a side with only low-snap games has no adjusted difference", () => {
  const result = buildScenarioResult({ sideB: buildSide([], 0) });

  expect(findLowSnapInfluence(result)).toBeNull();
});

test("a game on both sides is counted once", () => {
  const result = buildScenarioResult({ ...COMPARISON, sideA: buildSide([19, 21], 20) });

  expect(findLowSnapInfluence(result)?.gameCount).toBe(1);
});
