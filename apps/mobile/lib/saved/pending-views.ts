/** Records on the device when and how each item was last viewed, until the server has it. */
import { hasErrorCode } from "@signal-caller/api-client/errors";
import { updateSavedItem } from "@signal-caller/api-client/saved";
import type { SavedList, ViewState } from "@signal-caller/api-client/schema";
import { create } from "zustand";

import { resetOnSignOut } from "../session/user-data";
import { type PendingView, type PendingViews, readCacheEntry, writeCacheEntry } from "./cache";
import { isCurrentUser } from "./current-user";
import { getLoadedList, removeSummary, updateSummary } from "./list-updates";

export const usePendingViews = create<PendingViews>(() => ({}));

resetOnSignOut(usePendingViews);

export async function restorePendingViews(userId: string): Promise<void> {
  const cachedViews = await readCacheEntry(userId, "pending-views");
  if (cachedViews) {
    setPendingViews(userId, { ...cachedViews, ...usePendingViews.getState() });
  }
}

/** Without `viewState`, records only that the item was opened. */
export function recordView(userId: string, itemId: string, viewState?: ViewState): void {
  const summary = getLoadedList(userId)?.items.find(({ id }) => id === itemId);
  if (!summary) return;
  // A view follows the last known one, even if the device's clock is behind the server's.
  const openedTime = Math.max(Date.now(), getOpenedTime(summary) + 1);
  const views = usePendingViews.getState();
  const view = {
    lastOpenedAt: new Date(openedTime).toISOString(),
    viewState: viewState ?? views[itemId]?.viewState,
  };
  setPendingViews(userId, { ...views, [itemId]: view });
}

/** Returns `list` as it will be once the server has `views`. */
export function applyPendingViews(list: SavedList, views: PendingViews): SavedList {
  const items = list.items.map((item) => {
    const view = views[item.id];
    return view && getOpenedTime(view) > getOpenedTime(item)
      ? { ...item, lastOpenedAt: view.lastOpenedAt, viewState: view.viewState ?? item.viewState }
      : item;
  });
  items.sort((first, second) => getOpenedTime(second) - getOpenedTime(first));
  return { ...list, items };
}

/** Never rejects: a view that fails to upload stays pending. */
export async function uploadPendingViews(userId: string, views: PendingViews): Promise<void> {
  const entries = Object.entries(views);
  await Promise.allSettled(entries.map(([itemId, view]) => uploadView(userId, itemId, view)));
}

async function uploadView(userId: string, itemId: string, view: PendingView): Promise<void> {
  try {
    const { lastOpenedAt, viewState } = await updateSavedItem(itemId, view);
    updateSummary(userId, itemId, { lastOpenedAt, viewState });
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
    removeSummary(userId, itemId);
  }
  const { [itemId]: latestView, ...otherViews } = usePendingViews.getState();
  if (latestView === view) {
    setPendingViews(userId, otherViews);
  }
}

function setPendingViews(userId: string, views: PendingViews): void {
  if (!isCurrentUser(userId)) return;
  usePendingViews.setState(views, true);
  void writeCacheEntry(userId, "pending-views", views);
}

function getOpenedTime({ lastOpenedAt }: { lastOpenedAt: string }): number {
  return Date.parse(lastOpenedAt);
}
