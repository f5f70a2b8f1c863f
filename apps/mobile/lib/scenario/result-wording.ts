import type { ScenarioResult, ScenarioSide, ScenarioSpec } from "@signal-caller/api-client/schema";
import {
  formatCount,
  formatInterval,
  formatNumber,
  formatPValue,
  formatSigned,
  formatSpan,
  joinDetails,
} from "@signal-caller/ui";

import { findLowSnapInfluence } from "./low-snap-influence";

export function formatEyebrow(spec: ScenarioSpec, { player, statLabel }: ScenarioResult): string {
  return joinDetails(player.position, player.team, formatSpan(spec.seasons), statLabel);
}

export function formatSeasonType({ includePlayoffs }: ScenarioSpec): string {
  return includePlayoffs ? "Playoffs included" : "Regular season";
}

/** Lists the test statistics that exist; returns "" when none does. */
export function formatTestStatistics({ pValue, cohensD, diffLo }: ScenarioResult): string {
  return joinDetails(
    pValue !== null && formatPValue(pValue),
    cohensD !== null && `Cohen’s d ${formatNumber(cohensD, 2)}`,
    diffLo !== null && "90%\u00a0range",
  );
}

/** Returns null unless low-snap games have a material influence on the difference. */
export function formatLowSnapWarning(result: ScenarioResult): string | null {
  const influence = findLowSnapInfluence(result);
  if (!influence) return null;
  const games = formatCount(influence.gameCount, "game");
  const gap = formatSigned(influence.adjustedDiff, result.decimalPlaces);
  return `Leave out ${games} with under half the usual snaps, and the gap is ${gap}.`;
}

function describeSide({ label, n, mean, games }: ScenarioSide, decimalPlaces: number): string {
  if (games.length === 0) return `${label}: no games.`;
  const formatValue = (value: number | null) => formatNumber(value, decimalPlaces);
  const values = games.map((game) => game.value);
  const range = formatInterval(Math.min(...values), Math.max(...values), formatValue);
  return `${label}: ${formatCount(n, "game")} from ${range}, average ${formatValue(mean)}.`;
}

/** Returns the spoken summary of the dot-per-game chart. */
export function describeDistribution({
  statLabel,
  unitLabel,
  sideA,
  sideB,
  decimalPlaces,
}: ScenarioResult): string {
  const sides = [sideA, sideB].map((side) => describeSide(side, decimalPlaces));
  return [`Chart of ${statLabel} ${unitLabel}.`, ...sides].join(" ");
}

/** Returns the precision of single-game values: 0 for counts, such as targets. */
export function getGameDecimalPlaces({ sideA, sideB, decimalPlaces }: ScenarioResult): number {
  const isCount = [...sideA.games, ...sideB.games].every((game) => Number.isInteger(game.value));
  return isCount ? 0 : decimalPlaces;
}
