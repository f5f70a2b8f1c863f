import AsyncStorage from "@react-native-async-storage/async-storage";
import type { SavedItem } from "@signal-caller/api-client/saved";
import { act, screen, waitFor } from "@testing-library/react-native";
import { str as computeCrc32 } from "crc-32";

import analysisFixtureV1 from "../../../server/test/saved/fixtures/v1/analysis.json";
import scenarioFixtureV1 from "../../../server/test/saved/fixtures/v1/scenario.json";
import { SavedItemScreen } from "../../components/saved/saved-item-screen";
import { SavedScreen } from "../../components/saved/saved-screen";
import { fakeApi } from "../../test/fake-api";
import { ITEM_URL_PATTERN, serveSavedItems } from "../../test/fake-saved-api";
import { buildAccount } from "../../test/fixtures/core";
import { buildSavedAnalysis, buildSavedScenario } from "../../test/fixtures/saved";
import { pressControl } from "../../test/press";
import { advanceTime, renderScreen } from "../../test/render";
import { queryClient } from "../api/query-client";
import { setIsOnline } from "../network/network-store";
import { setAccount, signOut } from "../session/session-store";
import { UPLOAD_DELAY_MS, useSavedSync } from "./use-saved-sync";

const USER_ID = buildAccount().id;
const SCENARIO = buildSavedScenario();
const ANALYSIS = buildSavedAnalysis();
const UNAVAILABLE_TEXT = "This will load when you’re back online.";

function SyncedApp({ isItemOpen }: { isItemOpen: boolean }) {
  useSavedSync();
  return isItemOpen ? <SavedItemScreen /> : <SavedScreen />;
}

async function finishSync() {
  await advanceTime(UPLOAD_DELAY_MS);
  await advanceTime(UPLOAD_DELAY_MS);
}

/** Starts the app on the Saved list, or on the item with `itemId`. */
async function startApp({ isOnline = true, itemId = "", userId = USER_ID } = {}) {
  if (!isOnline) {
    fakeApi.onGet("/saved").networkError();
    fakeApi.onGet(ITEM_URL_PATTERN).networkError();
  }
  const account = buildAccount({ id: userId, plan: "elite" });
  const options = { account, isOnline, params: { id: itemId } };
  await renderScreen(<SyncedApp isItemOpen={itemId !== ""} />, options);
  await finishSync();
}

/** Clears everything in memory and keeps the device's storage. */
async function killApp() {
  await screen.unmount();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await signOut();
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? ""]));
}

async function fillCache(items: SavedItem[]) {
  serveSavedItems(items);
  await startApp();
  await killApp();
}

async function reconnect() {
  await act(() => setIsOnline(true));
  await finishSync();
}

/** Writes as a build of format version 1 does. It shares no code with the cache, which may change. */
async function writeVersion1Entry(name: string, content: unknown) {
  const entry = { formatVersion: 1, checksum: computeCrc32(JSON.stringify(content)), content };
  await AsyncStorage.setItem(`saved:${USER_ID}:${name}`, JSON.stringify(entry));
}

async function listCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("saved:"));
}

describe("an offline cold start", () => {
  test.each([SCENARIO, ANALYSIS])("opens a $type that was never opened before", async (item) => {
    await fillCache([SCENARIO, ANALYSIS]);

    await startApp({ isOnline: false, itemId: item.id });

    expect(screen.getByRole("heading", { name: item.result.headline })).toBeOnTheScreen();
  });

  describe.each([
    { item: scenarioFixtureV1, chartName: /^Chart of/ },
    { item: analysisFixtureV1, chartName: /^Fitted vs actual/ },
  ])("with a cached $item.type of format version 1", ({ item, chartName }) => {
    beforeEach(async () => {
      const { spec: _spec, result: _result, ...summary } = item;
      await writeVersion1Entry("list", { items: [summary], deletesAt: null });
      await writeVersion1Entry(`item:${item.id}`, item);
    });

    test("lists it", async () => {
      await startApp({ isOnline: false });

      expect(screen.getByText(item.title)).toBeOnTheScreen();
    });

    test("opens it with its chart", async () => {
      await startApp({ isOnline: false, itemId: item.id });

      expect(screen.getByRole("heading", { name: item.result.headline })).toBeOnTheScreen();
      expect(screen.getByRole("img", { name: chartName })).toBeOnTheScreen();
    });
  });

  test("shows nothing of another user's cache", async () => {
    await fillCache([SCENARIO]);

    await startApp({ isOnline: false, userId: "another-user" });

    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  });
});

describe.each(["list", "item:scenario-1"] as const)("a damaged %s entry", (entryName) => {
  test.each([
    ["truncated", (text: string) => text.slice(0, 100)],
    ["null", () => "null"],
    ["missing a field", (text: string) => text.replaceAll('"verdict"', '"v"')],
  ])("that is %s is downloaded again on reconnect", async (_, damageText) => {
    await fillCache([SCENARIO]);
    const key = `saved:${USER_ID}:${entryName}`;
    await AsyncStorage.setItem(key, damageText(String(await AsyncStorage.getItem(key))));

    await startApp({ isOnline: false, itemId: SCENARIO.id });
    expect(await screen.findByText(UNAVAILABLE_TEXT, {}, { timeout: 5000 })).toBeOnTheScreen();
    serveSavedItems([SCENARIO]);
    await reconnect();

    expect(await screen.findByText(SCENARIO.result.headline)).toBeOnTheScreen();
  });
});

describe("a view state changed offline", () => {
  beforeEach(async () => {
    await fillCache([ANALYSIS]);
    await startApp({ isOnline: false, itemId: ANALYSIS.id });
    await pressControl("button", /^Diagnostics/);
    await killApp();
  });

  test("survives a restart", async () => {
    await startApp({ isOnline: false, itemId: ANALYSIS.id });

    expect(screen.getByRole("button", { name: /^Diagnostics/ })).toBeExpanded();
  });

  test("reaches the server once on reconnect", async () => {
    await startApp({ isOnline: false });
    const serverItems = serveSavedItems([ANALYSIS]);

    await reconnect();
    await finishSync();

    expect(serverItems.get(ANALYSIS.id)?.viewState.section).toBe("diagnostics");
    expect(fakeApi.history.patch).toHaveLength(1);
  });

  test("is uploaded after the next refetch if the first upload fails", async () => {
    serveSavedItems([ANALYSIS]);
    fakeApi.onPatch(ITEM_URL_PATTERN).networkError();
    await startApp();
    const serverItems = serveSavedItems([ANALYSIS]);

    await act(() => queryClient.invalidateQueries());
    await finishSync();

    expect(serverItems.get(ANALYSIS.id)?.viewState.section).toBe("diagnostics");
  });
});

test("downloads only the items that another device has rerun", async () => {
  await fillCache([SCENARIO, ANALYSIS]);
  serveSavedItems([SCENARIO, { ...ANALYSIS, revision: 2 }]);
  fakeApi.resetHistory();

  await startApp();

  expect(fakeApi.history.get.map(({ url }) => url)).toEqual(["/saved", "/saved/analysis-1"]);
});

test("removes the entry of an item that another device has deleted", async () => {
  await fillCache([SCENARIO]);
  serveSavedItems([]);

  await startApp();

  expect(await listCacheKeys()).toEqual([`saved:${USER_ID}:list`]);
});

test("does not cache an item of a later format version", async () => {
  serveSavedItems([SCENARIO]);
  fakeApi.onGet(ITEM_URL_PATTERN).reply(200, { ...SCENARIO, formatVersion: 99 });

  await startApp();

  expect(await listCacheKeys()).toEqual([`saved:${USER_ID}:list`]);
});

test("stores nothing from a download that ends after sign-out", async () => {
  serveSavedItems([SCENARIO]);
  fakeApi.onGet(ITEM_URL_PATTERN).reply(async () => {
    await signOut();
    return [200, SCENARIO];
  });

  await startApp();

  expect(await listCacheKeys()).toEqual([]);
});

test("opens an item online when storage is full", async () => {
  serveSavedItems([SCENARIO]);

  await jest.mocked(AsyncStorage.setItem).withImplementation(
    (key) =>
      key.startsWith("saved:") ? Promise.reject(new Error("SQLITE_FULL")) : Promise.resolve(),
    () => startApp({ itemId: SCENARIO.id }),
  );

  expect(screen.getByText(SCENARIO.result.headline)).toBeOnTheScreen();
});

test("fetches the deletion date when the plan lapses", async () => {
  serveSavedItems([SCENARIO]);
  await startApp();
  serveSavedItems([SCENARIO], new Date(2027, 3, 8).toISOString());

  await act(() => setAccount(buildAccount({ plan: "free" })));

  await waitFor(() => expect(screen.getByRole("alert")).toHaveTextContent(/April 8, 2027/));
});
