import { failRequests, getVisibleText, setOffline, stallRequests } from "../support/app";
import { submitQuestion } from "../support/ask";
import { expect, test } from "../support/fixtures";
import {
  getRunButton,
  openPlayerPicker,
  openSeasonsSheet,
  openSplitPicker,
  openStatSheet,
  openTeammatePicker,
  pickPlayer,
  pickSplit,
  pickTeammate,
} from "../support/scenario-builder";

test("player picker", async ({ page, capture }) => {
  await page.goto("/scenario/new");
  await expect(getRunButton(page)).toBeDisabled();
  await capture("builder-empty");

  const picker = await openPlayerPicker(page);
  await picker.getByRole("searchbox").fill("d");
  await capture("player-picker-under-two-characters");

  await picker.getByRole("searchbox").fill("zzzz");
  await expect(getVisibleText(page, "No players found")).toBeVisible();
  await capture("player-picker-no-match");

  await picker.getByRole("searchbox").fill("de");
  await expect(picker.getByRole("button", { name: "Devin Okonkwo" })).toBeVisible();
  await capture("player-picker-results");

  await picker.getByRole("button", { name: "Devin Okonkwo" }).click();
  await pickPlayer(page, "Micah Thornbury");
  await openPlayerPicker(page);
  await capture("player-picker-recent");
});

test("with/without", async ({ page, capture }) => {
  await page.goto("/scenario/new");
  await pickPlayer(page, "Demetrius Montgomery-Vanderpool");
  await expect(page.getByRole("button", { name: "Without Hargrave" })).toBeVisible();
  await capture("builder-player");

  await pickTeammate(page, "Zion Hargrave");
  await expect(getVisibleText(page, /games without$/)).toBeVisible();
  await capture("builder-with-without");

  const statSheet = await openStatSheet(page);
  await capture("builder-stats");
  await statSheet.getByRole("radio", { name: "Target share" }).click();

  const seasonsSheet = await openSeasonsSheet(page);
  await capture("builder-seasons");
  await seasonsSheet.getByRole("button", { name: "Done" }).click();

  await pickPlayer(page, "Andre Whitlock");
  const picker = await openTeammatePicker(page);
  await expect(picker.getByRole("button", { name: "Brock Vandermeer" })).toBeVisible();
  await capture("teammate-picker");

  await picker.getByRole("button", { name: "Brock Vandermeer" }).click();
  await expect(getVisibleText(page, /A verdict needs 4 games/)).toBeVisible();
  await capture("builder-small-side");
});

test("nobody missed a game", async ({ page, capture }) => {
  await page.goto("/scenario/new");
  await pickPlayer(page, "Emmett Larkspur");
  await openTeammatePicker(page);
  await expect(getVisibleText(page, "Nobody missed a game")).toBeVisible();
  await capture("teammate-picker-nobody-missed");
});

test("split", async ({ page, capture }) => {
  await page.goto("/scenario/new");
  await pickPlayer(page, "Keon Satterfield");
  await page.getByRole("radio", { name: "Split" }).click();
  await capture("builder-split-empty");

  const picker = await openSplitPicker(page);
  await capture("split-picker");
  await picker.getByRole("radio", { name: /^Team, Vikings only/ }).scrollIntoViewIfNeeded();
  await capture("split-picker-end");
  await picker.getByRole("button", { name: "Close" }).click();

  for (const { fieldLabel, sideLabel } of [
    { fieldLabel: "Temperature", sideLabel: /^40°F or less: / },
    { fieldLabel: "Down", sideLabel: /^Other downs: / },
    { fieldLabel: "Quarterback", sideLabel: /^Other QBs: / },
  ]) {
    await pickSplit(page, fieldLabel);
    await expect(getVisibleText(page, sideLabel)).toBeVisible();
    await capture(`builder-split-${fieldLabel.toLowerCase()}`);
  }
});

test("prefilled by Ask", async ({ page, capture }) => {
  await page.goto("/ask");
  await submitQuestion(page, "Xavier Pemberton home vs away in wind over 15 mph");
  await expect(getVisibleText(page, "You asked")).toBeVisible();
  await capture("builder-prefilled");

  await page.getByRole("button", { name: "Unlock with Elite" }).scrollIntoViewIfNeeded();
  await capture("builder-locked-filter");
});

test("running", async ({ page, capture }) => {
  await page.goto("/scenario/new");
  await pickPlayer(page, "Micah Thornbury");
  await pickTeammate(page, "Darius Kingsley Jr.");
  await expect(getVisibleText(page, /games without$/)).toBeVisible();

  await setOffline(page, true);
  await expect(getRunButton(page)).toBeDisabled();
  await capture("builder-offline");
  await setOffline(page, false);

  await failRequests(page, "/scenario/run");
  await getRunButton(page).click();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await capture("builder-run-failed");

  await stallRequests(page, "/scenario/run");
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(getRunButton(page)).toHaveAttribute("aria-busy", "true");
  await capture("builder-running");
});

test("unopened result", async ({ page, capture }) => {
  await page.goto("/scenario/new");
  await pickPlayer(page, "Micah Thornbury");
  await pickTeammate(page, "Darius Kingsley Jr.");
  await page.route("**/scenario/run", async (route) => {
    await page.getByRole("button", { name: "Back", exact: true }).click();
    await route.continue();
  });

  await getRunButton(page).click();
  await expect(getVisibleText(page, "Your result is ready in New Scenario")).toBeVisible();
  await page.getByRole("button", { name: "New Scenario" }).click();
  await expect(page.getByRole("button", { name: "Thornbury without Kingsley" })).toBeVisible();
  await capture("builder-unopened-result");
});

test.describe("at the limit", () => {
  test.use({ usedRuns: { scenarioRuns: 5 } });

  test("limit reached", async ({ page, capture }) => {
    await page.goto("/scenario/new");
    await pickPlayer(page, "Xavier Pemberton");
    await pickSplit(page, "Dome or outdoor");
    await expect(getVisibleText(page, /^Dome: /)).toBeVisible();
    await expect(page.getByRole("button", { name: "Limit reached" })).toBeVisible();
    await capture("builder-limit-reached");
  });
});

test("loading", async ({ page, capture }) => {
  await stallRequests(page, "/catalog");
  await page.goto("/scenario/new");
  await expect(page.getByRole("heading", { name: "New Scenario" })).toBeVisible();
  await capture("builder-loading");

  await failRequests(page, "/catalog");
  await page.reload();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await capture("builder-load-failed");
});
