import { getVisibleText } from "./support/app";
import { expect, test } from "./support/fixtures";
import { openFiltersSheet, pickPlayer, pickSplit, pickTeammate } from "./support/scenario-builder";
import { runScenario } from "./support/scenario-result";

test("acceptance check 2: the weather filter opens the Paywall for a Free user", async ({
  page,
}) => {
  await page.goto("/scenario/new");
  await pickPlayer(page, "Xavier Pemberton");
  const sheet = await openFiltersSheet(page);

  await sheet.getByRole("button", { name: "Weather" }).click();

  await expect(page).toHaveURL("/paywall?reason=filters&feature=Weather");
  await expect(sheet).toBeHidden();
  await expect(page.getByRole("button", { name: "Subscribe" })).toBeVisible();
  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByRole("button", { name: "Filters, None" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Player: Xavier Pemberton" })).toBeVisible();
});

test("a Free user's venue filter narrows the games", async ({ page }) => {
  await page.goto("/scenario/new");
  await pickPlayer(page, "Xavier Pemberton");
  await pickTeammate(page, "Logan Thibodeaux");
  await expect(getVisibleText(page, "45 games with")).toBeVisible();

  const sheet = await openFiltersSheet(page);
  await sheet.getByRole("checkbox", { name: "Dome" }).click();
  await sheet.getByRole("button", { name: "Apply 1 filter" }).click();

  await expect(getVisibleText(page, "9 games with")).toBeVisible();
});

test.describe("Elite", () => {
  test.use({ plan: "elite" });

  test("a quarterback filter keeps only that quarterback's games", async ({ page }) => {
    await page.goto("/scenario/new");
    await pickPlayer(page, "Keon Satterfield");
    await pickTeammate(page, "Bryce Underhill");

    const sheet = await openFiltersSheet(page);
    await sheet.getByRole("button", { name: "Team and quarterback" }).click();
    await sheet.getByRole("checkbox", { name: "Cole Abernathy · 9 games" }).click();
    await sheet.getByRole("button", { name: "Apply 1 filter" }).click();

    await expect(getVisibleText(page, "9 games with")).toBeVisible();
  });

  test("weather, stat and play-level filters are in force in the result", async ({ page }) => {
    await page.goto("/scenario/new");
    await pickPlayer(page, "Xavier Pemberton");
    await pickSplit(page, "Home or away");
    const sheet = await openFiltersSheet(page);
    await sheet.getByRole("button", { name: "Weather" }).click();
    await sheet.getByRole("button", { name: "Decrease Temperature to" }).click();
    await sheet.getByRole("button", { name: "Stat ranges" }).click();
    await sheet.getByRole("button", { name: "Increase Targets from" }).click({ clickCount: 2 });
    await sheet.getByRole("button", { name: "Quarter and down" }).click();
    await sheet.getByRole("checkbox", { name: "Q4" }).click();
    await sheet.getByRole("button", { name: "Apply 3 filters" }).click();

    await runScenario(page);

    const expectedText = "At 99°F or less · With 2 or more targets · In Q4";
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  });
});
