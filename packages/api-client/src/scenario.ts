import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { apiClient, buildRequestHeaders } from "./client";
import type { ScenarioPreview, ScenarioResult, ScenarioSpec } from "./schema";

export const scenarioKeys = {
  run: ["scenario", "run"] as const,
  preview: (spec: ScenarioSpec) => ["scenario", "preview", spec] as const,
};

/** Consumes one run for each distinct `idempotencyKey`. */
export async function runScenario(
  spec: ScenarioSpec,
  idempotencyKey: string,
): Promise<ScenarioResult> {
  const headers = buildRequestHeaders(idempotencyKey);
  const response = await apiClient.post<ScenarioResult>("/scenario/run", spec, { headers });
  return response.data;
}

async function previewScenario(spec: ScenarioSpec, signal: AbortSignal): Promise<ScenarioPreview> {
  const response = await apiClient.post<ScenarioPreview>("/scenario/preview", spec, { signal });
  return response.data;
}

/** The game count of each side. Consumes no run, and keeps the previous counts while loading. */
export function useScenarioPreview(spec: ScenarioSpec): UseQueryResult<ScenarioPreview> {
  return useQuery({
    queryKey: scenarioKeys.preview(spec),
    queryFn: ({ signal }) => previewScenario(spec, signal),
    placeholderData: keepPreviousData,
  });
}
