/** The offline cache in AsyncStorage. docs/saved-items.md describes its layout. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { FORMAT_VERSION, type SavedItem } from "@signal-caller/api-client/saved";
import type { SavedList, ViewState } from "@signal-caller/api-client/schema";
import { str as computeCrc32 } from "crc-32";

import { isCurrentUser } from "./current-user";

export interface PendingView {
  lastOpenedAt: string;
  viewState?: ViewState;
}

/** The views that have not reached the server yet, by item id. */
export type PendingViews = Record<string, PendingView>;

interface CacheEntries {
  list: SavedList;
  "pending-views": PendingViews;
  [name: `item:${string}`]: SavedItem;
}

type EntryName = keyof CacheEntries;

function getCacheKey(userId: string, name: EntryName): string {
  return `saved:${userId}:${name}`;
}

/** Returns null for an entry that is missing, damaged or in an unknown format. */
export async function readCacheEntry<Name extends EntryName>(
  userId: string,
  name: Name,
): Promise<CacheEntries[Name] | null> {
  try {
    const text = await AsyncStorage.getItem(getCacheKey(userId, name));
    const { formatVersion, checksum, content } = JSON.parse(text ?? "{}");
    const isIntact = formatVersion === FORMAT_VERSION && checksum === computeChecksum(content);
    return isIntact ? content : null;
  } catch {
    return null;
  }
}

/** Writes nothing once `userId` has signed out. */
export async function writeCacheEntry<Name extends EntryName>(
  userId: string,
  name: Name,
  content: CacheEntries[Name],
): Promise<void> {
  if (!isCurrentUser(userId)) return;
  try {
    await AsyncStorage.setItem(getCacheKey(userId, name), serializeEntry(content));
  } catch {
    // Storage is full. The app still works online, and the next start repeats the write.
  }
}

/** Removes the item entries that `list` no longer names. */
export async function pruneCachedItems(userId: string, list: SavedList): Promise<void> {
  const keyPrefix = getCacheKey(userId, "item:");
  const listedKeys = new Set(list.items.map(({ id }) => keyPrefix + id));
  const keys = await AsyncStorage.getAllKeys();
  const unlistedKeys = keys.filter((key) => key.startsWith(keyPrefix) && !listedKeys.has(key));
  await Promise.all(unlistedKeys.map((key) => AsyncStorage.removeItem(key)));
}

function serializeEntry(content: unknown): string {
  const checksum = computeChecksum(content);
  return JSON.stringify({ formatVersion: FORMAT_VERSION, checksum, content });
}

function computeChecksum(content: unknown): number {
  return computeCrc32(JSON.stringify(content));
}
