import type { ScenarioGame, ScenarioResult } from "@signal-caller/api-client/schema";

/** The smallest shift to report, as a share of the 90% interval: about half a standard error. */
const MIN_RELATIVE_SHIFT = 0.15;

export interface LowSnapInfluence {
  gameCount: number;
  /** The result's `diff` with the low-snap games excluded. */
  adjustedDiff: number;
}

function isLowSnapGame(game: ScenarioGame): boolean {
  return game.lowSnapNote !== null;
}

function computeAdjustedMean(games: ScenarioGame[]): number | null {
  const values = games.filter((game) => !isLowSnapGame(game)).map((game) => game.value);
  return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;
}

/** Returns null unless excluding the low-snap games shifts `diff` by `MIN_RELATIVE_SHIFT`. */
export function findLowSnapInfluence(result: ScenarioResult): LowSnapInfluence | null {
  const { sideA, sideB, diff, diffLo, diffHi } = result;
  const meanA = computeAdjustedMean(sideA.games);
  const meanB = computeAdjustedMean(sideB.games);
  if (meanA === null || meanB === null || diff === null || diffLo === null || diffHi === null) {
    return null;
  }
  // A play-level split puts one game on both sides.
  const lowSnapGames = [...sideA.games, ...sideB.games].filter(isLowSnapGame);
  const gameCount = new Set(lowSnapGames.map((game) => game.gameId)).size;
  const adjustedDiff = meanB - meanA;
  const isInfluential = Math.abs(adjustedDiff - diff) > MIN_RELATIVE_SHIFT * (diffHi - diffLo);
  return gameCount > 0 && isInfluential ? { gameCount, adjustedDiff } : null;
}
