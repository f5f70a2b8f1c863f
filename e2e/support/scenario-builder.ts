import { expect, type Locator, type Page } from "@playwright/test";

export function getDialog(page: Page, name: string): Locator {
  return page.getByRole("dialog", { name, exact: true });
}

export function getRunButton(page: Page): Locator {
  return page.getByRole("button", { name: "Run Scenario" });
}

async function openDialog(page: Page, buttonName: RegExp, dialogName: string): Promise<Locator> {
  await page.getByRole("button", { name: buttonName }).click();
  const dialog = getDialog(page, dialogName);
  await expect(dialog).toBeVisible();
  return dialog;
}

export function openPlayerPicker(page: Page): Promise<Locator> {
  return openDialog(page, /^(Pick a player|Player: )/, "Pick a player");
}

export function openTeammatePicker(page: Page): Promise<Locator> {
  return openDialog(page, /^(Pick a teammate|Teammate: )/, "Pick a teammate");
}

export async function openSplitPicker(page: Page): Promise<Locator> {
  await page.getByRole("radio", { name: "Split", exact: true }).click();
  return openDialog(page, /^(Pick a split|Split: )/, "Pick a split");
}

export function openFiltersSheet(page: Page): Promise<Locator> {
  return openDialog(page, /^Filters, /, "Filters");
}

export function openSeasonsSheet(page: Page): Promise<Locator> {
  return openDialog(page, /^Seasons, /, "Seasons");
}

export function openStatSheet(page: Page): Promise<Locator> {
  return openDialog(page, /^More stats/, "Pick a stat");
}

export async function pickPlayer(page: Page, name: string): Promise<void> {
  const picker = await openPlayerPicker(page);
  await picker.getByRole("searchbox").fill(name);
  await picker.getByRole("button", { name }).first().click();
  await expect(picker).toBeHidden();
}

export async function pickTeammate(page: Page, name: string): Promise<void> {
  const picker = await openTeammatePicker(page);
  await picker.getByRole("button", { name }).click();
  await expect(picker).toBeHidden();
}

export async function pickSplit(page: Page, fieldLabel: string): Promise<void> {
  const picker = await openSplitPicker(page);
  await picker.getByRole("radio", { name: new RegExp(`^${fieldLabel}, `) }).click();
  await expect(picker).toBeHidden();
}
