import { FORMAT_VERSION, getSavedItem, type SavedItem } from "@signal-caller/api-client/saved";
import type { SavedList, SavedSummary } from "@signal-caller/api-client/schema";

import { onSignOut } from "../session/user-data";
import { pruneCachedItems, readCacheEntry, writeCacheEntry } from "./cache";

/** The revisions known to be cached, by item id. Spares each sync from reading every entry. */
const cachedRevisions = new Map<string, number>();

onSignOut(() => cachedRevisions.clear());

/** Prefers the cached item. An outdated one is returned only if the download fails. */
export async function loadSavedItem(userId: string, summary: SavedSummary): Promise<SavedItem> {
  const cachedItem = await readCacheEntry(userId, `item:${summary.id}`);
  if (cachedItem && cachedItem.revision >= summary.revision) return cachedItem;
  try {
    const item = await getSavedItem(summary.id);
    // An entry is labelled with this build's format, so a later format must not be stored.
    if (item.formatVersion === FORMAT_VERSION) {
      await writeCacheEntry(userId, `item:${item.id}`, item);
    }
    return item;
  } catch (error) {
    if (cachedItem) return cachedItem;
    throw error;
  }
}

/** Makes the cache mirror `list`, so that an item never opened on this device opens offline. */
export async function syncCache(
  userId: string,
  list: SavedList,
  signal: AbortSignal,
): Promise<void> {
  await Promise.allSettled([writeCacheEntry(userId, "list", list), pruneCachedItems(userId, list)]);
  for (const summary of list.items) {
    if (signal.aborted) return;
    if (cachedRevisions.get(summary.id) === summary.revision) continue;
    // A failed download is repeated by the next sync.
    const item = await loadSavedItem(userId, summary).catch(() => null);
    if (item && !signal.aborted) {
      cachedRevisions.set(item.id, item.revision);
    }
  }
}
