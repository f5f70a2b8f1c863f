import type { Page } from "@playwright/test";

import {
  addPredictors,
  buildAnalysis,
  chooseOption,
  getEffectRows,
  getRunAnalysisButton,
  injectFaults,
  runAnalysis,
  waitForReceipt,
} from "../support/analyze";
import { getVisibleText, setOffline } from "../support/app";
import { expect, test } from "../support/fixtures";
import { getDialog, openSeasonsSheet, pickPlayer } from "../support/scenario-builder";

const FREE_RUN_COUNT = 5;
const KICKER_SPEC = {
  subject: "K",
  response: "fpPpr",
  predictors: [{ field: "week", kind: "numeric" }],
  model: "linear",
  reg: "none",
  filters: { items: [] },
};

async function scrollToEnd(page: Page) {
  await getVisibleText(page, /Data through|^More games give/).scrollIntoViewIfNeeded();
}

async function scrollToEffects(page: Page) {
  await getEffectRows(page)
    .last()
    .evaluate((row) => row.scrollIntoView({ block: "end" }));
}

async function editAnalysis(page: Page) {
  await page.getByRole("button", { name: "Edit and rerun" }).click();
}

test("builder", async ({ page, capture }) => {
  await page.goto("/analyze/new");
  await expect(getRunAnalysisButton(page)).toBeDisabled();
  await capture("analyze-builder-empty");

  await pickPlayer(page, "Demetrius Montgomery-Vanderpool");
  await capture("analyze-builder-quick-start");

  await page.getByRole("button", { name: "Does game flow matter?" }).click();
  await capture("analyze-builder-filled");

  await page.getByRole("button", { name: "Quarter baseline" }).click();
  await expect(getDialog(page, "Pick a baseline")).toBeVisible();
  await capture("analyze-builder-baseline");
  await chooseOption(page, "Q2");

  await page.getByRole("button", { name: "Add predictors" }).click();
  await expect(getDialog(page, "Pick predictors")).toBeVisible();
  await capture("analyze-builder-predictors");
});

test("builder options", async ({ page, capture }) => {
  await page.goto("/analyze/new");
  await chooseOption(page, "Position group");
  await addPredictors(page, "Opponent", "Targets");
  await setOffline(page, true);
  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
  await capture("analyze-builder-position-offline");
  await setOffline(page, false);

  await chooseOption(page, "Polynomial");
  await chooseOption(page, "Elastic Net");
  await page.getByRole("textbox", { name: "Strength (λ)" }).fill("0");
  await page.getByRole("textbox", { name: "Mix (α)" }).fill("1,5");
  await scrollToEnd(page);
  await capture("analyze-builder-errors");

  await page.getByRole("button", { name: "Opponent baseline" }).click();
  await expect(getDialog(page, "Pick a baseline")).toBeVisible();
  await capture("analyze-builder-baseline-search");
});

test("streaming and receipt", async ({ page, api, capture }) => {
  await injectFaults(api, "delay");
  await buildAnalysis(page, "Quarter", "Targets");
  await getRunAnalysisButton(page).click();
  await expect(page.getByRole("listitem", { name: "Data loaded, done" })).toBeVisible();
  await capture("analyze-streaming");

  await waitForReceipt(page);
  await capture("analyze-receipt");
  await scrollToEffects(page);
  await capture("analyze-receipt-effects");

  await page.getByRole("button", { name: "Explain these numbers" }).click();
  await capture("analyze-receipt-glossary");
  await getDialog(page, "Reading this receipt").getByRole("button", { name: "Close" }).click();

  await scrollToEnd(page);
  await capture("analyze-receipt-diagnostics");
});

test("receipt variants", async ({ page, capture }) => {
  await buildAnalysis(page, "Week", "Targets", "Standard points", "Half-PPR points");
  await chooseOption(page, "Lasso");
  await page.getByRole("textbox", { name: "Strength (λ)" }).fill("0.5");
  await runAnalysis(page);
  await capture("analyze-receipt-lasso");
  await scrollToEffects(page);
  await capture("analyze-receipt-zeroed");
  await expect(getVisibleText(page, /^VIF is over 10/)).toBeVisible();
  await scrollToEnd(page);
  await capture("analyze-receipt-vif");

  await editAnalysis(page);
  await page.getByRole("button", { name: "Clear" }).click();
  await chooseOption(page, "Position group");
  await page.getByRole("button", { name: "Does the venue matter?" }).click();
  await chooseOption(page, "Exponential");
  await runAnalysis(page);
  await scrollToEffects(page);
  await capture("analyze-receipt-exponential");
});

test("failures", async ({ page, api, capture }) => {
  await injectFaults(api, "error", "drop", "drop");
  await buildAnalysis(page, "Opponent", "Targets");
  await getRunAnalysisButton(page).click();
  await expect(getVisibleText(page, "The analysis didn’t finish")).toBeVisible();
  await capture("analyze-server-error");

  await page.getByRole("button", { name: "Try again" }).click();
  await expect(getVisibleText(page, "Connection lost — run not counted")).toBeVisible();
  await capture("analyze-connection-lost");

  await editAnalysis(page);
  const seasonsSheet = await openSeasonsSheet(page);
  await chooseOption(page, "2026");
  await seasonsSheet.getByRole("button", { name: "Done" }).click();
  await getRunAnalysisButton(page).click();
  await expect(getVisibleText(page, "Too few games for this model")).toBeVisible();
  await capture("analyze-too-few-games");
});

test("limit reached", async ({ page, api, capture }) => {
  await buildAnalysis(page, "Targets");
  await Promise.all(
    Array.from({ length: FREE_RUN_COUNT }, () => api.post("/analyze/run", { data: KICKER_SPEC })),
  );

  await getRunAnalysisButton(page).click();
  await expect(page.getByRole("button", { name: /^Limit reached/ })).toBeVisible();
  await capture("analyze-limit-reached");

  await page.getByRole("button", { name: "Back" }).click();
  await capture("analyze-builder-limit-reached");
});
