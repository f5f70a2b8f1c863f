import { streamAnalysis } from "@signal-caller/api-client/analyze";
import type { SavedItem } from "@signal-caller/api-client/saved";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { getScenarioDraft } from "../../lib/scenario/draft-store";
import { buildErrorBody, fakeApi } from "../../test/fake-api";
import { ITEM_URL_PATTERN, serveSavedItems } from "../../test/fake-saved-api";
import { buildAnalysisResult } from "../../test/fixtures/analyze";
import { buildRunUsage, buildUsage } from "../../test/fixtures/core";
import { buildSavedAnalysis, buildSavedScenario } from "../../test/fixtures/saved";
import {
  buildScenarioGames,
  buildScenarioResult,
  buildScenarioSide,
} from "../../test/fixtures/scenario-result";
import { pressControl } from "../../test/press";
import { getCurrentHref, renderScreen } from "../../test/render";
import { SavedItemScreen } from "./saved-item-screen";

jest.mock("@signal-caller/api-client/analyze");

const OUTDATED_SCENARIO = buildSavedScenario({
  hasNewData: true,
  result: buildScenarioResult({ verdict: "Probably noise" }),
});
const NEW_RESULT = buildScenarioResult({
  headline: "The new headline.",
  sideB: buildScenarioSide({ games: buildScenarioGames([14.5, 19, 22, 26.5, 30, 31]) }),
});

async function openItem(item: SavedItem, options: Parameters<typeof renderScreen>[1] = {}) {
  const serverItems = serveSavedItems([item], new Date(2027, 3, 8).toISOString());
  await renderScreen(<SavedItemScreen />, { plan: "elite", params: { id: item.id }, ...options });
  await screen.findByRole("heading", { name: item.result.headline });
  return serverItems;
}

function getRunKeys() {
  return fakeApi.history.post.map(({ headers }) => headers?.["Idempotency-Key"]);
}

test("reopens at the saved section and offset without a run", async () => {
  await openItem(buildSavedAnalysis({ viewState: { section: "diagnostics", scrollY: 940 } }));

  await fireEvent(screen.getByTestId("result-scroll-view"), "contentSizeChange", 390, 2000);

  expect(screen.getByRole("button", { name: /^Diagnostics/ })).toBeExpanded();
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 940, animated: false });
  expect(streamAnalysis).not.toHaveBeenCalled();
});

test("Edit and rerun opens the builder with the saved inputs", async () => {
  await openItem(buildSavedScenario());

  await pressControl("button", "Edit and rerun");

  expect(getCurrentHref()).toBe("/scenario/new");
  expect(getScenarioDraft()).toMatchObject({
    player: { name: "Marcus Reed" },
    teammate: { name: "Devin Cole Jr." },
  });
});

test("leaves the screen after the item is deleted", async () => {
  await openItem(buildSavedScenario());

  await pressControl("button", "More");
  await pressControl("button", "Delete");
  await pressControl("button", "Delete item");

  await waitFor(() => expect(getCurrentHref()).toBe("/"));
});

test("explains an item that is no longer saved", async () => {
  serveSavedItems([]);

  await renderScreen(<SavedItemScreen />, { plan: "elite", params: { id: "deleted" } });

  expect(await screen.findByText("This item is no longer saved")).toBeOnTheScreen();
});

test("asks for an app update to open a later format version", async () => {
  serveSavedItems([buildSavedScenario()]);
  fakeApi.onGet(ITEM_URL_PATTERN).reply(200, { id: "scenario-1", formatVersion: 99 });

  await renderScreen(<SavedItemScreen />, { plan: "elite", params: { id: "scenario-1" } });

  expect(await screen.findByText("Update the app to open this")).toBeOnTheScreen();
});

test("is read-only after a downgrade and shows the deletion date", async () => {
  await openItem(OUTDATED_SCENARIO, { plan: "free" });

  expect(screen.getByText(/deleted on April 8, 2027/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Update result" })).toBeNull();
});

describe("with new data", () => {
  test("one tap reruns a Scenario, stores the result and says what moved", async () => {
    const serverItems = await openItem(OUTDATED_SCENARIO);
    fakeApi.onPost("/scenario/run").reply(200, NEW_RESULT);

    await pressControl("button", "Update result");

    expect(
      await screen.findByText("2 more games. Probably noise → Likely effect"),
    ).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "The new headline." })).toBeOnTheScreen();
    expect(serverItems.get("scenario-1")?.result).toEqual(NEW_RESULT);
  });

  test("one tap reruns an analysis", async () => {
    const result = buildAnalysisResult({ gameCount: 62, r2: 0.06 });
    await openItem(buildSavedAnalysis({ hasNewData: true, result }));
    jest.mocked(streamAnalysis).mockResolvedValueOnce({ ...result, gameCount: 63, r2: 0.081 });

    await pressControl("button", "Update result");

    expect(await screen.findByText("1 more game. R² 0.06 → 0.08")).toBeOnTheScreen();
  });

  test("a retry after a failed update reuses the idempotency key", async () => {
    await openItem(OUTDATED_SCENARIO);
    fakeApi.onPost("/scenario/run").reply(200, NEW_RESULT);
    fakeApi.onPatch(ITEM_URL_PATTERN).reply(500, buildErrorBody("internal_error"));

    await pressControl("button", "Update result");
    await screen.findByText(/Something went wrong/);
    await pressControl("button", "Try again");

    const keys = getRunKeys();
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test("an update that failed reuses its idempotency key after the item is reopened", async () => {
    fakeApi.onPost("/scenario/run").timeout();
    await openItem(OUTDATED_SCENARIO);
    await pressControl("button", "Update result");
    await screen.unmount();
    await openItem(OUTDATED_SCENARIO);

    await pressControl("button", "Update result");

    const keys = getRunKeys();
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test("the rerun is disabled at the daily limit", async () => {
    const usage = buildUsage({ plan: "elite", scenario: buildRunUsage(0, 100) });

    await openItem(OUTDATED_SCENARIO, { usage });

    expect(screen.getByRole("button", { name: /^Limit reached/ })).toBeDisabled();
  });
});
