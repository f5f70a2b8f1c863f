import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildErrorBody, fakeApi } from "../../test/fake-api";
import { ITEM_URL_PATTERN, serveSavedItems } from "../../test/fake-saved-api";
import { buildSavedAnalysis, buildSavedScenario } from "../../test/fixtures/saved";
import { pressControl } from "../../test/press";
import { getCurrentHref, renderScreen } from "../../test/render";
import { SavedScreen } from "./saved-screen";

const EMPTY_TEXT = "Nothing saved yet — save a result to track it through the season.";
const SCENARIO_ROW = "Reed without Cole, Likely effect, +12.0";
const ANALYSIS_ROW = "Barkley carries by quarter, Linear · R² 0.06, New data";

function getRowNames() {
  const rows = screen.queryAllByRole("button", { name: /effect|R²/ });
  return rows.map(({ props }) => props.accessibilityLabel);
}

async function renderList(plan: "free" | "elite" = "elite") {
  const analysis = buildSavedAnalysis({ hasNewData: true, lastOpenedAt: "2026-10-02T12:00:00Z" });
  const deletesAt = plan === "free" ? new Date(2027, 3, 8).toISOString() : null;
  const serverItems = serveSavedItems([buildSavedScenario(), analysis], deletesAt);
  await renderScreen(<SavedScreen />, { plan });
  await screen.findByRole("button", { name: SCENARIO_ROW });
  return serverItems;
}

async function chooseOption(name: string) {
  await pressControl("button", "Options for Reed without Cole");
  await pressControl("button", name);
}

async function enterTitle(title: string) {
  await chooseOption("Rename");
  await fireEvent.changeText(screen.getByLabelText("Name"), title);
}

describe("list", () => {
  test("shows the verdict or fit of each item, last opened first", async () => {
    await renderList();

    expect(getRowNames()).toEqual([ANALYSIS_ROW, SCENARIO_ROW]);
  });

  test("opens the pressed item", async () => {
    await renderList();

    await pressControl("button", SCENARIO_ROW);

    expect(getCurrentHref()).toBe("/saved/scenario-1");
  });

  test.each([
    ["QUARTER", ANALYSIS_ROW],
    ["saquon", ANALYSIS_ROW],
    ["devin likely", SCENARIO_ROW],
  ])("finds an item by %p", async (searchText, expectedRow) => {
    await renderList();

    await fireEvent.changeText(screen.getByRole("searchbox"), searchText);

    expect(getRowNames()).toEqual([expectedRow]);
  });

  test("filters by type", async () => {
    await renderList();

    await pressControl("radio", "Scenarios");

    expect(getRowNames()).toEqual([SCENARIO_ROW]);
  });

  test("offers to show all when nothing matches", async () => {
    await renderList();
    await fireEvent.changeText(screen.getByRole("searchbox"), "100%");

    await pressControl("button", "Show all");

    expect(getRowNames()).toHaveLength(2);
  });

  test("shows the empty state", async () => {
    serveSavedItems([]);

    await renderScreen(<SavedScreen />, { plan: "elite" });

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test("leads a Free user to the Paywall", async () => {
    serveSavedItems([]);
    await renderScreen(<SavedScreen />, { plan: "free" });

    await pressControl("button", "Save results with Elite");

    expect(getCurrentHref()).toBe("/paywall?reason=save");
  });

  test("loads on Try again after a failure", async () => {
    fakeApi.onGet("/saved").reply(500, buildErrorBody("internal_error"));
    await renderScreen(<SavedScreen />, { plan: "elite" });
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    serveSavedItems([buildSavedScenario()]);

    await userEvent.press(retryButton);

    expect(await screen.findByRole("button", { name: SCENARIO_ROW })).toBeOnTheScreen();
  });
});

describe("rename", () => {
  test("shows the new title in the list", async () => {
    const serverItems = await renderList();
    await enterTitle("  Flex\ncall ");

    await pressControl("button", "Save name");

    expect(await screen.findByRole("button", { name: /^Flex call, / })).toBeOnTheScreen();
    expect(serverItems.get("scenario-1")?.title).toBe("Flex call");
  });

  test.each([
    ["Enter a name.", "   "],
    ["Use 80 characters or fewer.", "x".repeat(81)],
  ])("refuses a title with %p", async (expectedError, title) => {
    await renderList();
    await enterTitle(title);

    await pressControl("button", "Save name");

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(fakeApi.history.patch).toEqual([]);
  });

  test("keeps the typed title when the request fails", async () => {
    await renderList();
    fakeApi.onPatch(ITEM_URL_PATTERN).networkError();
    await enterTitle("Flex call");

    await pressControl("button", "Save name");

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Flex call")).toBeOnTheScreen();
  });

  test.each(["Keep editing", "Close"])("keeps a typed title on Close, then %s", async (name) => {
    await renderList();
    await enterTitle("Flex call");

    await pressControl("button", "Close");
    await screen.findByRole("heading", { name: "Discard the new name?" });
    await pressControl("button", name);

    expect(screen.getByDisplayValue("Flex call")).toBeOnTheScreen();
  });
});

describe("delete", () => {
  test.each(["elite", "free"] as const)("removes the item on the %s plan", async (plan) => {
    await renderList(plan);
    await chooseOption("Delete");

    await pressControl("button", "Delete item");

    await waitFor(() => expect(getRowNames()).toEqual([ANALYSIS_ROW]));
  });

  test("keeps the item on Cancel", async () => {
    const serverItems = await renderList();
    await chooseOption("Delete");

    await pressControl("button", "Cancel");

    expect(serverItems.size).toBe(2);
  });
});

describe("after a downgrade", () => {
  test("shows the deletion date", async () => {
    await renderList("free");

    expect(screen.getByRole("alert")).toHaveTextContent(/deleted on April 8, 2027/);
  });

  test("disables Rename", async () => {
    await renderList("free");

    await pressControl("button", "Options for Reed without Cole");

    expect(screen.getByRole("button", { name: /^Rename/ })).toBeDisabled();
  });
});
