import type { Locator } from "@playwright/test";
import type { Catalog } from "@signal-caller/api-client/schema";

import { getVisibleText } from "../support/app";
import { expect, test } from "../support/fixtures";
import { openFiltersSheet, pickPlayer, pickTeammate } from "../support/scenario-builder";

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: "start" }));
}

test("Free", async ({ page, capture }) => {
  await page.goto("/scenario/new");
  const sheet = await openFiltersSheet(page);
  await sheet.getByRole("checkbox", { name: "Home" }).click();
  await sheet.getByRole("checkbox", { name: "Grass" }).click();
  await capture("filters-free");
});

test.describe("Elite", () => {
  test.use({ plan: "elite" });

  test("groups", async ({ page, api, capture }) => {
    const catalog: Catalog = await (await api.get("/catalog")).json();
    const eliteGroups = catalog.fieldGroups.filter(({ id }) =>
      catalog.fields.some((field) => field.group === id && field.isElite),
    );
    await page.goto("/scenario/new");
    await pickPlayer(page, "Keon Satterfield");
    const sheet = await openFiltersSheet(page);
    await capture("filters-elite");

    for (const { id, label } of eliteGroups) {
      const groupButton = sheet.getByRole("button", { name: label, exact: true });
      await groupButton.click();
      await scrollToTop(groupButton);
      await capture(`filters-group-${id}`);
    }
  });

  test("active filters", async ({ page, capture }) => {
    await page.goto("/scenario/new");
    const sheet = await openFiltersSheet(page);
    await sheet.getByRole("checkbox", { name: "Away" }).click();
    await sheet.getByRole("button", { name: "Opponent" }).click();
    await sheet.getByRole("button", { name: "Opponent: all 32" }).click();
    await page.getByRole("checkbox", { name: "Bengals" }).click();
    await page.getByRole("checkbox", { name: "Chiefs" }).click();
    await capture("filters-level-list");

    await page.getByRole("button", { name: "Done" }).click();
    await sheet.getByRole("button", { name: "Weather" }).click();
    await sheet.getByRole("button", { name: "Increase Wind from" }).click({ clickCount: 5 });
    await scrollToTop(sheet.getByRole("button", { name: "Weather" }));
    await capture("filters-range");

    await sheet.getByRole("button", { name: "Apply 3 filters" }).click();
    await pickPlayer(page, "Keon Satterfield");
    await pickTeammate(page, "Jace Ellington");
    await expect(getVisibleText(page, /games? without$/)).toBeVisible();
    await page.getByRole("group", { name: "Active filters" }).scrollIntoViewIfNeeded();
    await capture("builder-active-filters");
  });
});
