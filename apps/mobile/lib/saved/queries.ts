import { type SavedItem, savedKeys, useSavedListQuery } from "@signal-caller/api-client/saved";
import type { SavedList, SavedSummary } from "@signal-caller/api-client/schema";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";

import { useUserId } from "./current-user";
import { loadSavedItem } from "./item-loading";
import { applyPendingViews, usePendingViews } from "./pending-views";

/** The user's items, last opened first, including views that have not been uploaded yet. */
export function useSavedList(): UseQueryResult<SavedList> {
  const views = usePendingViews();
  const select = useCallback((list: SavedList) => applyPendingViews(list, views), [views]);
  return useSavedListQuery(useUserId(), select);
}

/** Only the item's spec and result are current; `summary` has its title and view state. */
export function useSavedItem(summary: SavedSummary): UseQueryResult<SavedItem> {
  const userId = useUserId();
  return useQuery({
    queryKey: savedKeys.item(userId, summary),
    queryFn: () => loadSavedItem(userId, summary),
    networkMode: "offlineFirst",
    placeholderData: keepPreviousData,
  });
}
