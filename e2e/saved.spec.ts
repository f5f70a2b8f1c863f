import type { APIRequestContext, Page } from "@playwright/test";
import type { Usage } from "@signal-caller/api-client/schema";

import { getVisibleText, openMenuLink, setOffline } from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  ANALYSIS_TITLE,
  downgradeUser,
  fetchSavedItems,
  getSavedRow,
  openSavedItem,
  saveAnalysis,
  saveOutdatedScenario,
  saveScenario,
} from "./support/saved";
import { getResultCard, runWithWithout } from "./support/scenario-result";
import { signIn } from "./support/users";

const SCENARIO_TITLE = "Thornbury without Kingsley";
const EMPTY_TEXT = "Nothing saved yet — save a result to track it through the season.";

test.use({ plan: "elite" });

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

function getResidualPlot(page: Page) {
  return page.getByRole("img", { name: /^Residual plot/ });
}

async function scrollToDiagnostics(page: Page) {
  await getButton(page, /^Diagnostics/).click();
  await getResidualPlot(page).scrollIntoViewIfNeeded();
  return page.getByTestId("result-scroll-view").evaluate(({ scrollTop }) => Math.round(scrollTop));
}

async function waitForCachedText(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);
}

async function fetchUsage(api: APIRequestContext): Promise<Usage> {
  return (await api.get("/usage")).json();
}

test("a Scenario is saved, renamed, found and deleted", async ({ page, api }) => {
  await page.goto("/scenario/new");
  await runWithWithout(page, "Micah Thornbury", "Darius Kingsley Jr.");
  await getButton(page, "Save").click();
  await getButton(page, "Saved. Rename or delete").click();
  await getButton(page, "Rename").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Flex call");
  await getButton(page, "Save name").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.goto("/");
  await expect(getSavedRow(page, "Flex call")).toBeVisible();
  await getButton(page, "See all").click();
  await page.getByRole("searchbox").fill("micah");
  await getButton(page, "Options for Flex call").click();
  await getButton(page, "Delete").click();
  await getButton(page, "Delete item").click();

  await expect(page.getByRole("heading", { name: "Why save" })).toBeVisible();
  expect(await fetchSavedItems(api)).toEqual([]);
});

test("acceptance check 9: an analysis reopens at diagnostics after a restart", async ({
  page,
  api,
}) => {
  await saveAnalysis(api);
  await page.goto("/");
  await openSavedItem(page, ANALYSIS_TITLE);
  await waitForCachedText(page, `"scrollY":${await scrollToDiagnostics(page)}`);

  await page.goto("/");
  await openSavedItem(page, ANALYSIS_TITLE);

  await expect(getResidualPlot(page)).toBeInViewport({ ratio: 0.9 });
  expect((await fetchUsage(api)).analyze.used).toBe(1);
});

test("a view state changed offline reaches another device", async ({
  page,
  api,
  browser,
  storageState,
}) => {
  await saveAnalysis(api);
  await page.goto("/");
  await openSavedItem(page, ANALYSIS_TITLE);
  await setOffline(page, true);
  const viewState = { section: "diagnostics", scrollY: await scrollToDiagnostics(page) };
  await waitForCachedText(page, JSON.stringify(viewState));

  await setOffline(page, false);
  await expect.poll(() => fetchSavedItems(api)).toMatchObject([{ viewState }]);

  await using otherDevice = await browser.newPage({ storageState });
  await otherDevice.goto("/");
  await openSavedItem(otherDevice, ANALYSIS_TITLE);
  await expect(getResidualPlot(otherDevice)).toBeInViewport({ ratio: 0.9 });
});

test("acceptance check 10: offline, saved items open and Run is disabled", async ({
  page,
  api,
}) => {
  await saveScenario(api, SCENARIO_TITLE);
  await saveAnalysis(api);
  await page.goto("/");
  for (const text of ['"sideA"', '"residuals"', '["catalog"]']) {
    await waitForCachedText(page, text);
  }

  await setOffline(page, true);
  await page.goto("/");
  await openMenuLink(page, "Saved");

  await openSavedItem(page, SCENARIO_TITLE);
  await expect(page.getByRole("img", { name: /^Chart of/ })).toBeVisible();
  await getButton(page, "Back").click();
  await openSavedItem(page, ANALYSIS_TITLE);
  await expect(page.getByRole("img", { name: /^Fitted vs actual/ })).toBeVisible();
  // Fills the builder's draft, so that only the connection can disable Run.
  await getButton(page, "Edit and rerun").click();
  await expect(getButton(page, "Run Analysis")).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();

  await getButton(page, "New Analysis").click();
  await expect(getButton(page, "Run Analysis")).toBeDisabled();
  await expect(getVisibleText(page, "Offline")).toBeVisible();
  await setOffline(page, false);
  await expect(getButton(page, "Run Analysis")).toBeEnabled();
});

test("200 typical items fit in half of Android's 6 MB of AsyncStorage", async ({ page, api }) => {
  await saveScenario(api, SCENARIO_TITLE);
  await saveAnalysis(api);
  await page.goto("/");
  await waitForCachedText(page, '"sideA"');
  await waitForCachedText(page, '"residuals"');

  const entries = await page.evaluate(() => Object.entries(localStorage));

  const cacheText = entries.filter(([key]) => key.startsWith("saved:")).join();
  const bytesPerItem = Buffer.byteLength(cacheText) / 2;
  expect(200 * bytesPerItem).toBeLessThan(3 * 1024 * 1024);
});

test("acceptance check 12: after deletion, a new sign-in is Free with nothing saved", async ({
  page,
  api,
  user,
}) => {
  await saveScenario(api, SCENARIO_TITLE);
  await page.goto("/");
  await expect(getSavedRow(page, SCENARIO_TITLE)).toBeVisible();

  await openMenuLink(page, "Account");
  await page.getByRole("button", { name: "Delete my data" }).click();
  await getButton(page, "Delete everything").click();
  await signIn(page, user.email);
  await openMenuLink(page, "Saved");

  await expect(getVisibleText(page, EMPTY_TEXT)).toBeVisible();
  await expect(page.getByRole("heading", { name: "Saving is part of Elite" })).toBeVisible();
});

test("one tap and one run update an item with new data", async ({ page, api }) => {
  await saveOutdatedScenario(api, SCENARIO_TITLE);
  await page.goto("/saved");
  await expect(getSavedRow(page, SCENARIO_TITLE)).toContainText("New data");
  await openSavedItem(page, SCENARIO_TITLE);

  await getButton(page, "Update result").click();

  await expect(
    getVisibleText(page, "28 more games. Not enough data → Likely effect"),
  ).toBeVisible();
  await expect(getResultCard(page, "Difference")).toContainText("Likely effect");
  expect((await fetchUsage(api)).scenario.used).toBe(2);
  await getButton(page, "Back").click();
  await expect(getSavedRow(page, SCENARIO_TITLE)).toHaveAccessibleName(/Likely effect, \+15\.7$/);
});

test("after a downgrade, an item opens and shows its deletion date", async ({ page, api }) => {
  await saveScenario(api, SCENARIO_TITLE);
  await downgradeUser(api);
  await page.goto("/saved");

  await openSavedItem(page, SCENARIO_TITLE);

  await expect(page.getByRole("alert")).toContainText("deleted on April 8, 2027");
});
