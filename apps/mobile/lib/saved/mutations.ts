import { streamAnalysis } from "@signal-caller/api-client/analyze";
import { hasErrorCode } from "@signal-caller/api-client/errors";
import {
  createSavedItem,
  deleteSavedItem,
  type SavedItem,
  savedKeys,
  type SaveRequest,
  updateSavedItem,
} from "@signal-caller/api-client/saved";
import { runScenario } from "@signal-caller/api-client/scenario";

import { queryClient } from "../api/query-client";
import { trackRun } from "../usage/runs";
import { writeCacheEntry } from "./cache";
import { addSummary, removeSummary, updateSummary } from "./list-updates";

export async function saveItem(userId: string, request: SaveRequest): Promise<void> {
  const summary = await createSavedItem(request);
  addSummary(userId, summary);
  const item = { ...summary, ...request, title: summary.title };
  await writeCacheEntry(userId, `item:${item.id}`, item);
}

export async function renameItem(userId: string, itemId: string, title: string): Promise<void> {
  const summary = await updateSavedItem(itemId, { title });
  updateSummary(userId, itemId, { title: summary.title });
}

/** Also succeeds if another device has already deleted the item. */
export async function deleteItem(userId: string, itemId: string): Promise<void> {
  try {
    await deleteSavedItem(itemId);
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
  }
  removeSummary(userId, itemId);
}

/** Runs the item's spec on the current data, stores the result and returns the updated item. */
export async function rerunItem(userId: string, item: SavedItem): Promise<SavedItem> {
  const itemWithNewResult = await trackRun(runSpec(item));
  const summary = await updateSavedItem(item.id, { result: itemWithNewResult.result });
  const { revision, preview, hasNewData } = summary;
  const updatedItem = { ...itemWithNewResult, revision };
  await writeCacheEntry(userId, `item:${item.id}`, updatedItem);
  queryClient.setQueryData(savedKeys.item(userId, summary), updatedItem);
  updateSummary(userId, item.id, { revision, preview, hasNewData });
  return updatedItem;
}

async function runSpec(item: SavedItem): Promise<SavedItem> {
  // The key changes only when a result is stored, so a retry costs no run, even after a restart.
  const idempotencyKey = `${item.id}:${item.revision}`;
  return item.type === "scenario"
    ? { ...item, result: await runScenario(item.spec, idempotencyKey) }
    : { ...item, result: await streamAnalysis(item.spec, { idempotencyKey }) };
}
