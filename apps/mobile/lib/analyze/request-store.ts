import type { AnalysisSpec, Catalog, PlayerSummary } from "@signal-caller/api-client/schema";
import { create } from "zustand";

import { findStat } from "../filters/catalog";
import { resetOnSignOut } from "../session/user-data";
import { createIdempotencyKey } from "../usage/runs";
import { formatQuestion } from "./wording";

/** One tap on Run, which the result screen streams. */
export interface AnalysisRequest {
  spec: AnalysisSpec;
  idempotencyKey: string;
  /** Null for a position group. */
  player: PlayerSummary | null;
  /** The headline until there is a result. */
  question: string;
}

const useRequestStore = create<{ request: AnalysisRequest | null }>(() => ({ request: null }));

resetOnSignOut(useRequestStore);

export function useAnalysisRequest(): AnalysisRequest | null {
  return useRequestStore((state) => state.request);
}

export function requestAnalysis(
  catalog: Catalog,
  spec: AnalysisSpec,
  player: PlayerSummary | null,
): void {
  const group = catalog.positions.find(({ id }) => id === spec.subject);
  const subjectName = player?.name ?? group?.label.toLowerCase() ?? "these players";
  const question = formatQuestion(subjectName, findStat(catalog, spec.response)?.label ?? "stats");
  const idempotencyKey = createIdempotencyKey();
  useRequestStore.setState({ request: { spec, idempotencyKey, player, question } });
}
