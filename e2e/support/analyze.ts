import { type APIRequestContext, expect, type Locator, type Page } from "@playwright/test";
import type { Usage } from "@signal-caller/api-client/schema";

import { getDialog, pickPlayer } from "./scenario-builder";

/** A receiver of the sample dataset who has six overtime games. */
const RECEIVER_NAME = "Amari Lockridge";

export function getRunAnalysisButton(page: Page): Locator {
  return page.getByRole("button", { name: "Run Analysis" });
}

export function getEffectRows(page: Page): Locator {
  return page.getByRole("list", { name: "Effects" }).getByRole("listitem");
}

export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

export async function addPredictors(page: Page, ...labels: string[]): Promise<void> {
  await page.getByRole("button", { name: "Add predictors" }).click();
  const sheet = getDialog(page, "Pick predictors");
  for (const name of labels) {
    await sheet.getByRole("checkbox", { name, exact: true }).click();
  }
  await sheet.getByRole("button", { name: "Done" }).click();
  await expect(sheet).toBeHidden();
}

/** Opens the builder and fills it with a linear model of the receiver's PPR points. */
export async function buildAnalysis(page: Page, ...predictorLabels: string[]): Promise<void> {
  await page.goto("/analyze/new");
  await pickPlayer(page, RECEIVER_NAME);
  await addPredictors(page, ...predictorLabels);
}

export async function waitForReceipt(page: Page): Promise<void> {
  await page.getByRole("heading", { name: "Fitted vs actual" }).waitFor();
}

export async function runAnalysis(page: Page): Promise<void> {
  await getRunAnalysisButton(page).click();
  await waitForReceipt(page);
}

/** Makes the user's next requests fail on the server, each after its first `step` event. */
export async function injectFaults(
  api: APIRequestContext,
  ...faults: ("error" | "drop" | "delay")[]
): Promise<void> {
  await api.put("/dev/analysis-faults", { data: faults, failOnStatusCode: true });
}

export async function getUsedAnalyzeRuns(api: APIRequestContext): Promise<number> {
  const usage: Usage = await (await api.get("/usage", { failOnStatusCode: true })).json();
  return usage.analyze.used;
}
