import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { apiClient } from "./client";
import type { PlayerLevel, PlayerSummary, Teammate } from "./schema";

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 60;

/** One player's games in a season range. */
export interface PlayerScope {
  playerId: string;
  seasons: [number, number];
  includePlayoffs: boolean;
}

const playerKeys = {
  search: (searchText: string) => ["players", "search", searchText] as const,
  teammates: (scope: PlayerScope) => ["players", "teammates", scope] as const,
  levels: (scope: PlayerScope | null, fieldId: string) =>
    ["players", "levels", scope, fieldId] as const,
};

async function searchPlayers(searchText: string, signal: AbortSignal): Promise<PlayerSummary[]> {
  const params = { q: searchText };
  const response = await apiClient.get<PlayerSummary[]>("/players", { params, signal });
  return response.data;
}

async function getPlayerResource<Data>(scope: PlayerScope, path: string): Promise<Data> {
  const [firstSeason, lastSeason] = scope.seasons;
  const params = { firstSeason, lastSeason, includePlayoffs: scope.includePlayoffs };
  const url = `/players/${encodeURIComponent(scope.playerId)}/${path}`;
  const response = await apiClient.get<Data>(url, { params });
  return response.data;
}

/** Keeps the previous matches while those of a new `searchText` load. */
export function usePlayerSearch(searchText: string): UseQueryResult<PlayerSummary[]> {
  return useQuery({
    queryKey: playerKeys.search(searchText),
    queryFn: ({ signal }) => searchPlayers(searchText, signal),
    placeholderData: keepPreviousData,
  });
}

/** Teammates with enough games on both sides come first. */
export function useTeammates(scope: PlayerScope): UseQueryResult<Teammate[]> {
  return useQuery({
    queryKey: playerKeys.teammates(scope),
    queryFn: () => getPlayerResource<Teammate[]>(scope, "teammates"),
  });
}

/** The levels of a field in the player's games, most frequent first. Idle if `scope` is null. */
export function usePlayerLevels(
  scope: PlayerScope | null,
  fieldId: string,
): UseQueryResult<PlayerLevel[]> {
  return useQuery({
    queryKey: playerKeys.levels(scope, fieldId),
    queryFn: scope ? () => getPlayerResource<PlayerLevel[]>(scope, `levels/${fieldId}`) : skipToken,
  });
}
