import { savedKeys, useSavedListQuery } from "@signal-caller/api-client/saved";
import { useEffect } from "react";

import { queryClient } from "../api/query-client";
import { useIsOnline } from "../network/network-store";
import { useSessionStore } from "../session/session-store";
import { readCacheEntry } from "./cache";
import { useUserId } from "./current-user";
import { syncCache } from "./item-loading";
import { getLoadedList } from "./list-updates";
import { restorePendingViews, uploadPendingViews, usePendingViews } from "./pending-views";

export const UPLOAD_DELAY_MS = 500;
/** The `dataUpdatedAt` of a list that the server has not confirmed since the app started. */
const NEVER_FETCHED = 0;

async function restoreCache(userId: string): Promise<void> {
  await restorePendingViews(userId);
  const list = await readCacheEntry(userId, "list");
  if (list && !getLoadedList(userId)) {
    queryClient.setQueryData(savedKeys.list(userId), list, { updatedAt: NEVER_FETCHED });
  }
}

/** Refetches the list when the plan changes, because that sets or clears its deletion date. */
function subscribeToPlan(userId: string): () => void {
  return useSessionStore.subscribe(({ account }, previous) => {
    if (account && account.plan !== previous.account?.plan) {
      void queryClient.invalidateQueries({ queryKey: savedKeys.list(userId) });
    }
  });
}

/** Keeps the offline cache and the server synchronized. Mount it once, while a user is signed in. */
export function useSavedSync(): void {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const pendingViews = usePendingViews();
  // Each response changes `dataUpdatedAt`, which retries whatever failed before it.
  const { data: list, dataUpdatedAt } = useSavedListQuery(userId);

  useEffect(() => {
    void restoreCache(userId);
  }, [userId]);

  useEffect(() => subscribeToPlan(userId), [userId]);

  useEffect(() => {
    if (!list || dataUpdatedAt === NEVER_FETCHED) return undefined;
    const controller = new AbortController();
    void syncCache(userId, list, controller.signal);
    return () => controller.abort();
  }, [userId, list, dataUpdatedAt]);

  useEffect(() => {
    if (!isOnline || dataUpdatedAt === NEVER_FETCHED) return undefined;
    const timer = setTimeout(() => void uploadPendingViews(userId, pendingViews), UPLOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [userId, pendingViews, isOnline, dataUpdatedAt]);
}
