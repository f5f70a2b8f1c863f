import { fireEvent, screen } from "@testing-library/react-native";

import { usePendingViews } from "../../lib/saved/pending-views";
import { buildErrorBody, fakeApi } from "../../test/fake-api";
import { serveSavedItems } from "../../test/fake-saved-api";
import { buildAnalysisResult, buildAnalysisSpec } from "../../test/fixtures/analyze";
import { pressControl } from "../../test/press";
import { advanceTime, getCurrentHref, renderScreen } from "../../test/render";
import { SavableResult } from "./savable-result";

const CONTENT = {
  type: "analysis",
  spec: buildAnalysisSpec(),
  result: buildAnalysisResult(),
} as const;

async function renderResult(plan: "free" | "elite" = "elite") {
  const serverItems = serveSavedItems([]);
  await renderScreen(<SavableResult content={CONTENT} editButton={null} />, { plan });
  return serverItems;
}

async function saveResult() {
  await pressControl("button", "Save");
  await screen.findByRole("button", { name: "Saved. Rename or delete" });
}

test("saves the result with its expanded section in one tap", async () => {
  const serverItems = await renderResult();
  await pressControl("button", /^Diagnostics/);

  await saveResult();

  expect([...serverItems.values()]).toMatchObject([
    { ...CONTENT, viewState: { section: "diagnostics", scrollY: 0 } },
  ]);
});

test("records scrolling that follows the save", async () => {
  await renderResult();
  await saveResult();

  await fireEvent.scroll(screen.getByTestId("result-scroll-view"), {
    nativeEvent: { contentOffset: { y: 500 } },
  });
  await advanceTime(1000);

  expect(Object.values(usePendingViews.getState())).toMatchObject([
    { viewState: { scrollY: 500 } },
  ]);
});

test("offers Save again after the item is deleted", async () => {
  await renderResult();
  await saveResult();

  await pressControl("button", "Saved. Rename or delete");
  await pressControl("button", "Delete");
  await pressControl("button", "Delete item");

  expect(await screen.findByRole("button", { name: "Save" })).toBeEnabled();
});

test("opens the Paywall for a Free user without a request", async () => {
  await renderResult("free");

  await pressControl("button", "Save");

  expect(getCurrentHref()).toBe("/paywall?reason=save");
  expect(fakeApi.history.post).toEqual([]);
});

test("opens the Paywall when the server reports that Elite has lapsed", async () => {
  await renderResult();
  fakeApi.onPost("/saved").reply(403, buildErrorBody("elite_required"));

  await pressControl("button", "Save");

  expect(getCurrentHref()).toBe("/paywall?reason=save");
});

test("explains a full list", async () => {
  await renderResult();
  fakeApi.onPost("/saved").reply(409, buildErrorBody("saved_limit_reached"));

  await pressControl("button", "Save");

  expect(await screen.findByText(/Your Saved list is full/)).toBeOnTheScreen();
});

test("repeats a failed save with the same id", async () => {
  await renderResult();
  fakeApi.onPost("/saved").timeout();

  await pressControl("button", "Save");
  await pressControl("button", "Save");

  const [firstId, secondId] = fakeApi.history.post.map(({ data }) => JSON.parse(data).id);
  expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
});
