import { expect, type Locator, type Page } from "@playwright/test";

import { getRunButton, pickPlayer, pickTeammate } from "./scenario-builder";

/** Returns the card of one side, by its label, or the "Difference" card. */
export function getResultCard(page: Page, name: string): Locator {
  return page.getByRole("group", { name, exact: true });
}

export async function runScenario(page: Page): Promise<void> {
  await getRunButton(page).click();
  await expect(getResultCard(page, "Difference")).toBeVisible();
}

/** Fills the open builder with a with/without question, and runs it. */
export async function runWithWithout(
  page: Page,
  playerName: string,
  teammateName: string,
): Promise<void> {
  await pickPlayer(page, playerName);
  await pickTeammate(page, teammateName);
  await runScenario(page);
}

export async function editScenario(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Edit and rerun" }).click();
  await expect(getRunButton(page)).toBeVisible();
}

/** Taps the dot of side B's highest value, which is drawn last. */
export async function tapLastDot(page: Page): Promise<void> {
  // The chart's touch area covers the dots, so the click must skip the hit-target check.
  await page
    .getByRole("img", { name: /^Chart of/ })
    .locator("circle")
    .last()
    .click({ force: true });
}
