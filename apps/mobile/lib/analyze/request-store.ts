import type { AnalysisSpec, Catalog, PlayerSummary } from "@signal-caller/api-client/schema";
import { hashKey } from "@tanstack/react-query";
import { create } from "zustand";

import { findStat } from "../filters/catalog";
import { resetOnSignOut } from "../session/user-data";
import { createIdempotencyKey } from "../usage/runs";
import { formatQuestion } from "./wording";

/** The run that the result screen streams. */
export interface AnalysisRequest {
  spec: AnalysisSpec;
  idempotencyKey: string;
  /** Null for a position group. */
  player: PlayerSummary | null;
  /** The headline until there is a result. */
  question: string;
}

interface RequestState {
  request: AnalysisRequest | null;
  /** Whether the result of `request` has arrived. */
  isComplete: boolean;
}

const useRequestStore = create<RequestState>(() => ({ request: null, isComplete: false }));

resetOnSignOut(useRequestStore);

export function useAnalysisRequest(): AnalysisRequest | null {
  return useRequestStore((state) => state.request);
}

export function completeAnalysisRequest(): void {
  useRequestStore.setState({ isComplete: true });
}

/** Keeps an incomplete request for the same `spec`, whose run may already have been counted. */
export function requestAnalysis(
  catalog: Catalog,
  spec: AnalysisSpec,
  player: PlayerSummary | null,
): void {
  const { request, isComplete } = useRequestStore.getState();
  if (!isComplete && hashKey([request?.spec]) === hashKey([spec])) return;

  const group = catalog.positions.find(({ id }) => id === spec.subject);
  const subjectName = player?.name ?? group?.label.toLowerCase() ?? "these players";
  const question = formatQuestion(subjectName, findStat(catalog, spec.response)?.label ?? "stats");
  const idempotencyKey = createIdempotencyKey();
  useRequestStore.setState({
    request: { spec, idempotencyKey, player, question },
    isComplete: false,
  });
}
