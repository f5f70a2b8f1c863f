import type { Catalog, Usage } from "@signal-caller/api-client/schema";

import { getVisibleText } from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  getRunButton,
  openSeasonsSheet,
  openStatSheet,
  pickPlayer,
  pickSplit,
  pickTeammate,
} from "./support/scenario-builder";
import { getResultCard, runScenario } from "./support/scenario-result";

test("acceptance check 1: a Free user's sixth Scenario shows Limit reached", async ({ page }) => {
  await page.goto("/scenario/new");
  await pickPlayer(page, "Devin Okonkwo");
  await pickTeammate(page, "Marcus Fairbanks");

  for (let runCount = 0; runCount < 5; runCount += 1) {
    await runScenario(page);
    await page.getByRole("button", { name: "Back", exact: true }).click();
  }

  await expect(page.getByRole("button", { name: /^Limit reached — resets in/ })).toBeDisabled();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(getVisibleText(page, "0/5")).toBeVisible();
});

test("a with/without answer takes six taps from Home", async ({ page }) => {
  await page.goto("/");

  await page.getByRole("button", { name: "New Scenario" }).tap();
  await page.getByRole("button", { name: "Pick a player" }).tap();
  await expect(page.getByRole("searchbox")).toBeFocused();
  await page.keyboard.type("okon");
  await page.getByRole("button", { name: "Devin Okonkwo" }).tap();
  await page.getByRole("button", { name: "Pick a teammate" }).tap();
  await page.getByRole("button", { name: "Marcus Fairbanks, RB · DET, 11 without, 34 with" }).tap();
  await expect(getVisibleText(page, "34 games with")).toBeVisible();
  await expect(getVisibleText(page, "11 games without")).toBeVisible();
  await getRunButton(page).tap();

  await expect(getResultCard(page, "Without Fairbanks")).toContainText("11 games");
});

test("a split's result has the game counts of its preview", async ({ page }) => {
  await page.goto("/scenario/new");
  await pickPlayer(page, "Xavier Pemberton");
  await pickSplit(page, "Dome or outdoor");
  await expect(getVisibleText(page, "Outdoor: 36 games")).toBeVisible();
  await expect(getVisibleText(page, "Dome: 9 games")).toBeVisible();

  await runScenario(page);

  await expect(getResultCard(page, "Outdoor")).toContainText("36 games");
  await expect(getResultCard(page, "Dome")).toContainText("9 games");
});

test("one tap on any split defines two sides that have games", async ({ page, api }) => {
  test.slow();
  const catalog: Catalog = await (await api.get("/catalog")).json();
  await page.goto("/scenario/new");
  // The traded player is the one with two teams and two quarterbacks.
  await pickPlayer(page, "Tariq Blackwood");

  for (const field of catalog.fields.filter(({ group }) => group !== "stats")) {
    const previewResponse = page.waitForResponse(
      (response) => response.request().postDataJSON()?.splitField === field.id,
    );
    await pickSplit(page, field.label);
    const { sideA, sideB } = await (await previewResponse).json();
    expect.soft(Math.min(sideA.n, sideB.n), `smaller side of ${field.id}`).toBeGreaterThan(0);
  }

  const usage: Usage = await (await api.get("/usage")).json();
  expect(usage.scenario.used).toBe(0);
});

test("the season range changes the game counts", async ({ page }) => {
  await page.goto("/scenario/new");
  await pickPlayer(page, "Micah Thornbury");
  await pickTeammate(page, "Darius Kingsley Jr.");
  await expect(getVisibleText(page, "5 games without")).toBeVisible();

  const sheet = await openSeasonsSheet(page);
  await sheet.getByRole("radio", { name: "2026" }).click();
  await sheet.getByRole("button", { name: "Done" }).click();

  await expect(getVisibleText(page, "0 games without")).toBeVisible();
  await expect(getRunButton(page)).toBeEnabled();
});

test("the draft survives a visit to Home", async ({ page }) => {
  await page.goto("/scenario/new");
  await pickPlayer(page, "Micah Thornbury");
  await pickTeammate(page, "Darius Kingsley Jr.");
  await page.getByRole("radio", { name: "Targets" }).click();

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "New Scenario" }).click();

  await expect(page.getByRole("button", { name: "Player: Micah Thornbury" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Teammate: Darius Kingsley Jr." })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Targets" })).toBeChecked();
});

test("the scoring choice and recent players survive a restart", async ({ page }) => {
  await page.goto("/scenario/new");
  await pickPlayer(page, "Micah Thornbury");
  const sheet = await openStatSheet(page);
  await sheet.getByRole("radio", { name: "Standard points" }).click();

  await page.reload();

  await expect(page.getByRole("radio", { name: "Standard points" })).toBeChecked();
  await page.getByRole("button", { name: "Pick a player" }).click();
  await expect(page.getByRole("button", { name: "Micah Thornbury" })).toBeVisible();
});

test("a result lost in transit is retried without a second run", async ({ page, api }) => {
  await page.goto("/scenario/new");
  await pickPlayer(page, "Devin Okonkwo");
  await pickTeammate(page, "Marcus Fairbanks");
  await page.route(
    "**/scenario/run",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await getRunButton(page).click();
  await page.getByRole("button", { name: "Try again" }).click();

  await expect(getResultCard(page, "Difference")).toBeVisible();
  const usage: Usage = await (await api.get("/usage")).json();
  expect(usage.scenario.used).toBe(1);
});

test("a double tap on Run spends one run", async ({ page, api }) => {
  await page.goto("/scenario/new");
  await pickPlayer(page, "Devin Okonkwo");
  await pickTeammate(page, "Marcus Fairbanks");

  await getRunButton(page).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(getResultCard(page, "Difference")).toBeVisible();
  const usage: Usage = await (await api.get("/usage")).json();
  expect(usage.scenario.used).toBe(1);
});
