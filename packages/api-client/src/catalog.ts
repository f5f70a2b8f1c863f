import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { apiClient } from "./client";
import type { Catalog } from "./schema";

export const catalogKeys = { all: ["catalog"] as const };

async function getCatalog(): Promise<Catalog> {
  const response = await apiClient.get<Catalog>("/catalog");
  return response.data;
}

/** The stats, fields, teams and seasons. Persisted, so that the builders open offline. */
export function useCatalog(): UseQueryResult<Catalog> {
  return useQuery({
    queryKey: catalogKeys.all,
    queryFn: getCatalog,
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
}
