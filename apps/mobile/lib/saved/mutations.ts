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
import { addSummary, removeSummary, replaceSummary } from "./list-updates";

export async function saveItem(userId: string, request: SaveRequest): Promise<void> {
  const summary = await createSavedItem(request);
  addSummary(userId, summary);
  const item = { ...summary, ...request, title: summary.title };
  await writeCacheEntry(userId, `item:${item.id}`, item);
}

export async function renameItem(userId: string, itemId: string, title: string): Promise<void> {
  replaceSummary(userId, await updateSavedItem(itemId, { title }));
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
export async function rerunItem(
  userId: string,
  item: SavedItem,
  idempotencyKey: string,
): Promise<SavedItem> {
  const itemWithNewResult = await trackRun(runSpec(item, idempotencyKey));
  const summary = await updateSavedItem(item.id, { result: itemWithNewResult.result });
  const updatedItem = { ...itemWithNewResult, revision: summary.revision };
  await writeCacheEntry(userId, `item:${item.id}`, updatedItem);
  queryClient.setQueryData(savedKeys.item(userId, summary), updatedItem);
  replaceSummary(userId, summary);
  return updatedItem;
}

async function runSpec(item: SavedItem, idempotencyKey: string): Promise<SavedItem> {
  return item.type === "scenario"
    ? { ...item, result: await runScenario(item.spec, idempotencyKey) }
    : { ...item, result: await streamAnalysis(item.spec, { idempotencyKey }) };
}
