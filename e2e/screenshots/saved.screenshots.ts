import type { APIRequestContext, Page } from "@playwright/test";

import { failRequests, getVisibleText, setOffline, stallRequests } from "../support/app";
import { expect, test } from "../support/fixtures";
import {
  ANALYSIS_TITLE,
  downgradeUser,
  getSavedRow,
  openSavedItem,
  saveAnalysis,
  saveOutdatedScenario,
  saveScenario,
} from "../support/saved";
import { runWithWithout } from "../support/scenario-result";

const OUTDATED_TITLE = "Okonkwo without Fairbanks";

test.use({ plan: "elite" });

function clickButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).click();
}

async function saveItems(api: APIRequestContext) {
  await saveScenario(api, "Whitlock without Blackwood");
  await saveScenario(api, "Merriweather without Ashgrove");
  await saveOutdatedScenario(api, OUTDATED_TITLE);
  await saveAnalysis(api);
  await saveScenario(api, "Thornbury without Kingsley");
}

test("list", async ({ page, api, capture }) => {
  await saveItems(api);
  await page.goto("/");
  await getSavedRow(page, OUTDATED_TITLE).scrollIntoViewIfNeeded();
  await capture("home-recent-items");

  await clickButton(page, "See all");
  await expect(page.getByRole("searchbox")).toBeVisible();
  await capture("saved-list");

  await clickButton(page, `Options for ${ANALYSIS_TITLE}`);
  await capture("saved-options");
  await clickButton(page, "Rename");
  await capture("saved-rename");
  await clickButton(page, "Close");
  await clickButton(page, `Options for ${ANALYSIS_TITLE}`);
  await clickButton(page, "Delete");
  await capture("saved-delete");
  await clickButton(page, "Cancel");

  await page.getByRole("searchbox").fill("kicker");
  await expect(getVisibleText(page, "No saved items match")).toBeVisible();
  await capture("saved-no-match");
});

test("item", async ({ page, api, capture }) => {
  await saveItems(api);
  await page.goto("/saved");
  await openSavedItem(page, OUTDATED_TITLE);
  await capture("saved-item-new-data");

  await failRequests(page, "/scenario/run");
  await clickButton(page, "Update result");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("saved-item-update-failed");

  await page.unrouteAll();
  await clickButton(page, "Try again");
  await expect(getVisibleText(page, /more games/)).toBeVisible();
  await capture("saved-item-updated");

  await clickButton(page, "Back");
  await setOffline(page, true);
  await openSavedItem(page, ANALYSIS_TITLE);
  await capture("saved-item-offline");
});

test.describe("with one run left", () => {
  test.use({ usedRuns: { scenarioRuns: 99 } });

  test("limit reached", async ({ page, api, capture }) => {
    await saveOutdatedScenario(api, OUTDATED_TITLE);
    await page.goto("/saved");
    await openSavedItem(page, OUTDATED_TITLE);
    await expect(page.getByRole("button", { name: /^Limit reached/ })).toBeVisible();
    await capture("saved-item-limit-reached");
  });
});

test("read-only", async ({ page, api, capture }) => {
  await saveItems(api);
  await downgradeUser(api);
  await page.goto("/saved");
  await expect(page.getByRole("alert")).toContainText("April 8");
  await capture("saved-read-only");

  await openSavedItem(page, ANALYSIS_TITLE);
  await capture("saved-item-read-only");
});

test("without items", async ({ page, api, capture }) => {
  await stallRequests(page, "/saved");
  await page.goto("/saved");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capture("saved-loading");

  await failRequests(page, "/saved");
  await page.reload();
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("saved-error");

  await page.unrouteAll();
  await clickButton(page, "Try again");
  await expect(getVisibleText(page, /^Nothing saved yet/)).toBeVisible();
  await capture("saved-empty");

  await downgradeUser(api);
  await page.reload();
  await expect(getVisibleText(page, "Saving is part of Elite")).toBeVisible();
  await capture("saved-free");
});

test("saving", async ({ page, capture }) => {
  await page.goto("/scenario/new");
  await runWithWithout(page, "Micah Thornbury", "Darius Kingsley Jr.");
  await clickButton(page, "Save");
  await expect(getVisibleText(page, "Added to Saved")).toBeVisible();
  await capture("scenario-result-saved");
});
