/** Applies the result of a write to the loaded list, so that it shows without a refetch. */
import { savedKeys } from "@signal-caller/api-client/saved";
import type { SavedList, SavedSummary } from "@signal-caller/api-client/schema";

import { queryClient } from "../api/query-client";

export function getLoadedList(userId: string): SavedList | undefined {
  return queryClient.getQueryData(savedKeys.list(userId));
}

export function addSummary(userId: string, summary: SavedSummary): void {
  updateItems(userId, (items) => [summary, ...items.filter(({ id }) => id !== summary.id)]);
}

/** Pass only the fields that the write changed, because responses can arrive out of order. */
export function updateSummary(
  userId: string,
  itemId: string,
  changes: Partial<SavedSummary>,
): void {
  updateItems(userId, (items) =>
    items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
  );
}

export function removeSummary(userId: string, itemId: string): void {
  updateItems(userId, (items) => items.filter(({ id }) => id !== itemId));
}

function updateItems(userId: string, update: (items: SavedSummary[]) => SavedSummary[]): void {
  const queryKey = savedKeys.list(userId);
  const list = getLoadedList(userId);
  if (list) {
    queryClient.setQueryData(queryKey, { ...list, items: update(list.items) });
  }
  // A fetch that began before the write would undo it, so it is restarted.
  if (!list || queryClient.isFetching({ queryKey })) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
