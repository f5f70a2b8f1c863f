import type { SavedItem } from "@signal-caller/api-client/saved";
import type { SavedSummary } from "@signal-caller/api-client/schema";

import { buildErrorBody, fakeApi } from "./fake-api";
import { buildSavedAnalysis, buildSavedScenario } from "./fixtures/saved";

export const ITEM_URL_PATTERN = /^\/saved\/.+/;
const NOT_FOUND_REPLY: [number, unknown] = [404, buildErrorBody("not_found")];

function summarizeItem({ spec: _spec, result: _result, ...summary }: SavedItem): SavedSummary {
  return summary;
}

function getItemId(url = ""): string {
  return url.replace("/saved/", "");
}

/** Serves `/saved` from the returned map, which a test can read and change as another device. */
export function serveSavedItems(
  initialItems: SavedItem[],
  deletesAt: string | null = null,
): Map<string, SavedItem> {
  const items = new Map(initialItems.map((item) => [item.id, item]));

  function storeItem(item: SavedItem): SavedSummary {
    items.set(item.id, item);
    return summarizeItem(item);
  }

  fakeApi
    .onGet("/saved")
    .reply(() => [200, { items: [...items.values()].map(summarizeItem), deletesAt }]);
  fakeApi.onPost("/saved").reply(({ data }) => {
    const body = JSON.parse(data);
    const buildItem = body.type === "scenario" ? buildSavedScenario : buildSavedAnalysis;
    return [201, storeItem(buildItem(body))];
  });
  fakeApi.onGet(ITEM_URL_PATTERN).reply(({ url }) => {
    const item = items.get(getItemId(url));
    return item ? [200, item] : NOT_FOUND_REPLY;
  });
  fakeApi.onPatch(ITEM_URL_PATTERN).reply(({ url, data }) => {
    const item = items.get(getItemId(url));
    if (!item) return NOT_FOUND_REPLY;
    const update = JSON.parse(data);
    const derivedFields = update.result && { revision: item.revision + 1, hasNewData: false };
    return [200, storeItem({ ...item, ...update, ...derivedFields })];
  });
  fakeApi
    .onDelete(ITEM_URL_PATTERN)
    .reply(({ url }) => (items.delete(getItemId(url)) ? [204] : NOT_FOUND_REPLY));
  return items;
}
