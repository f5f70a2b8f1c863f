import { getVisibleText, setOffline } from "../support/app";
import { expect, test } from "../support/fixtures";
import { getDialog, openFiltersSheet, pickPlayer, pickSplit } from "../support/scenario-builder";
import {
  editScenario,
  getResultCard,
  runScenario,
  runWithWithout,
  tapLastDot,
} from "../support/scenario-result";

const VERDICT_CASES = [
  ["clear-effect", "Devin Okonkwo", "Marcus Fairbanks"],
  ["likely-effect", "Micah Thornbury", "Darius Kingsley Jr."],
  ["probably-noise", "Demetrius Montgomery-Vanderpool", "Zion Hargrave"],
  ["not-enough-data", "Andre Whitlock", "Tariq Blackwood"],
] as const;

test.use({ plan: "elite" });

test.beforeEach(async ({ page }) => {
  await page.goto("/scenario/new");
});

for (const [stateName, playerName, teammateName] of VERDICT_CASES) {
  test(`verdict ${stateName}`, async ({ page, capture }) => {
    await runWithWithout(page, playerName, teammateName);
    await capture(`result-${stateName}`);
  });
}

test("evidence", async ({ page, capture }) => {
  await runWithWithout(page, "Micah Thornbury", "Darius Kingsley Jr.");
  await tapLastDot(page);
  await getResultCard(page, "Selected game").evaluate((card) =>
    card.scrollIntoView({ block: "center" }),
  );
  await capture("result-selected-dot");

  await page.getByRole("radio", { name: /^With · / }).click();
  await getVisibleText(page, /Data through/).scrollIntoViewIfNeeded();
  await capture("result-games");

  await page.getByRole("button", { name: /^See all/ }).click();
  await expect(getDialog(page, "With Kingsley")).toBeVisible();
  await capture("result-all-games");
});

test("help and share image", async ({ page, capture }) => {
  await runWithWithout(page, "Micah Thornbury", "Darius Kingsley Jr.");
  await page.getByRole("button", { name: "Explain these numbers" }).click();
  await expect(getDialog(page, "Reading this result")).toBeVisible();
  await capture("result-help");

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Share as image" }).click();
  await expect(getDialog(page, "Share as image")).toBeVisible();
  await capture("result-share-image");
});

test("filters", async ({ page, capture }) => {
  const sheet = await openFiltersSheet(page);
  await sheet.getByRole("checkbox", { name: "Home" }).click();
  await sheet.getByRole("button", { name: "Apply 1 filter" }).click();
  await runWithWithout(page, "Devin Okonkwo", "Marcus Fairbanks");
  await capture("result-filters");
});

test("splits", async ({ page, capture }) => {
  await pickPlayer(page, "Andre Whitlock");
  await pickSplit(page, "Trailing or leading");
  await runScenario(page);
  await capture("result-play-level");

  await getVisibleText(page, /Data through/).scrollIntoViewIfNeeded();
  await expect(page.getByRole("heading", { name: "Which games count" })).toBeVisible();
  await capture("result-games-left-out");

  await editScenario(page);
  await pickSplit(page, "Division games");
  await runScenario(page);
  await expect(getVisibleText(page, "0 games")).toBeVisible();
  await capture("result-empty-side");

  await setOffline(page, true);
  await expect(getVisibleText(page, "Offline")).toBeVisible();
  await capture("result-offline");
});
