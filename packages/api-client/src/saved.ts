import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { apiClient } from "./client";
import type {
  SaveAnalysisRequest,
  SavedAnalysis,
  SavedItemUpdate,
  SavedList,
  SavedScenario,
  SavedSummary,
  SaveScenarioRequest,
} from "./schema";

export type SavedItem = SavedScenario | SavedAnalysis;
export type SaveRequest = SaveScenarioRequest | SaveAnalysisRequest;

/** The format of the specs and results that this build writes and can open. */
export const FORMAT_VERSION: SavedSummary["formatVersion"] = 1;

// Keys include the user, so that a response that arrives after sign-out reaches nobody else.
export const savedKeys = {
  list: (userId: string) => ["saved", userId, "list"] as const,
  item: (userId: string, { id, revision }: SavedSummary) =>
    ["saved", userId, "item", id, revision] as const,
};

async function listSavedItems(): Promise<SavedList> {
  const response = await apiClient.get<SavedList>("/saved");
  return response.data;
}

export async function getSavedItem(itemId: string): Promise<SavedItem> {
  const response = await apiClient.get<SavedItem>(`/saved/${itemId}`);
  return response.data;
}

/** Creates one item for each distinct `request.id`. */
export async function createSavedItem(request: SaveRequest): Promise<SavedSummary> {
  const body = { ...request, formatVersion: FORMAT_VERSION };
  const response = await apiClient.post<SavedSummary>("/saved", body);
  return response.data;
}

export async function updateSavedItem(
  itemId: string,
  update: SavedItemUpdate,
): Promise<SavedSummary> {
  const response = await apiClient.patch<SavedSummary>(`/saved/${itemId}`, update);
  return response.data;
}

export async function deleteSavedItem(itemId: string): Promise<void> {
  await apiClient.delete(`/saved/${itemId}`);
}

/** Refetches on every foreground and reconnect, because another device may have changed it. */
export function useSavedListQuery(
  userId: string,
  select?: (list: SavedList) => SavedList,
): UseQueryResult<SavedList> {
  return useQuery({
    queryKey: savedKeys.list(userId),
    queryFn: userId ? listSavedItems : skipToken,
    refetchOnWindowFocus: "always",
    refetchOnReconnect: "always",
    select,
  });
}
