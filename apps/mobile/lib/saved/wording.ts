import type { SavedItem } from "@signal-caller/api-client/saved";
import type { SavedSummary, ScenarioResult } from "@signal-caller/api-client/schema";
import { formatCount, formatNumber, formatSigned, joinDetails } from "@signal-caller/ui";
import { format } from "date-fns/format";

type SavedPreview = SavedSummary["preview"];
type Comparison = Pick<ScenarioResult, "verdict" | "diff" | "decimalPlaces">;

/** Null under "Not enough data", where a number without its range would mislead. */
export function formatDifference({ verdict, diff, decimalPlaces }: Comparison): string | null {
  return verdict === "Not enough data" ? null : formatSigned(diff, decimalPlaces);
}

/** The verdict of a Scenario, or the model and fit of an analysis. */
export function formatOutcome(preview: SavedPreview): string {
  return preview.type === "scenario"
    ? preview.verdict
    : joinDetails(preview.modelLabel, `R² ${formatNumber(preview.r2, 2)}`);
}

/** `deletesAt` is null until the list has been refetched after the downgrade. */
export function describeRetention(deletesAt: string | null): string {
  return deletesAt
    ? `Read-only on the Free plan. Saved items will be deleted on ${format(deletesAt, "MMMM d, yyyy")}.`
    : "Read-only on the Free plan.";
}

/** Says in two lines what a rerun changed: "2 more games. Probably noise → Likely effect". */
export function describeChanges(previous: SavedItem, next: SavedItem): string {
  const gameCountChange = describeGameCountChange(getGameCount(next) - getGameCount(previous));
  if (previous.type === "scenario" && next.type === "scenario") {
    return `${gameCountChange}.\n${describeVerdictChange(previous.result, next.result)}`;
  }
  if (previous.type === "analysis" && next.type === "analysis") {
    const [previousR2, nextR2] = [previous, next].map(({ result }) => formatNumber(result.r2, 2));
    const fitChange = previousR2 === nextR2 ? `still ${nextR2}` : `${previousR2} → ${nextR2}`;
    return `${gameCountChange}.\nR² ${fitChange}`;
  }
  throw new Error(`previous.type "${previous.type}" differs from next.type "${next.type}"`);
}

function getGameCount({ type, result }: SavedItem): number {
  if (type === "analysis") return result.gameCount;
  // In a play-level split, one game can be on both sides.
  return new Set([...result.sideA.games, ...result.sideB.games].map(({ gameId }) => gameId)).size;
}

function describeGameCountChange(change: number): string {
  if (change === 0) return "No new games";
  return formatCount(Math.abs(change), change > 0 ? "more game" : "fewer game");
}

function describeVerdictChange(previous: Comparison, next: Comparison): string {
  if (previous.verdict !== next.verdict) return `${previous.verdict} → ${next.verdict}`;
  const [previousDifference, nextDifference] = [previous, next].map(formatDifference);
  return previousDifference === nextDifference
    ? `Still “${next.verdict}”`
    : `Still “${next.verdict}”, ${previousDifference} → ${nextDifference}`;
}
