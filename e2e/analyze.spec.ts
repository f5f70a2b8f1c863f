import type { Page } from "@playwright/test";

import {
  buildAnalysis,
  chooseOption,
  getEffectRows,
  getRunAnalysisButton,
  getUsedAnalyzeRuns,
  injectFaults,
  runAnalysis,
  waitForReceipt,
} from "./support/analyze";
import { getVisibleText } from "./support/app";
import { expect, test } from "./support/fixtures";

/** Returns a list that grows by the idempotency key of each stream that the page opens. */
function recordIdempotencyKeys(page: Page): string[] {
  const keys: string[] = [];
  page.on("request", (request) => {
    const key = request.headers()["idempotency-key"];
    if (key) keys.push(key);
  });
  return keys;
}

test("acceptance check 5: each quarter is compared with Q1, with an interval and a p-value", async ({
  page,
  api,
}) => {
  await buildAnalysis(page, "Quarter");

  await runAnalysis(page);

  await expect(getEffectRows(page)).toHaveText(
    ["Q2", "Q3", "Q4", "OT"].map(
      (level) =>
        new RegExp(String.raw`^${level} vs Q1 \(baseline\).+95%: .?\d.+ to .?\d.+p [=<] \d\.\d{3}`),
    ),
  );
  expect(await getUsedAnalyzeRuns(api)).toBe(1);
});

test.describe("Elite", () => {
  test.use({ plan: "elite" });

  test("acceptance check 6: λ = 0 on a Lasso model shows an error and disables Run", async ({
    page,
  }) => {
    await buildAnalysis(page, "Targets");
    await chooseOption(page, "Lasso");
    await expect(getRunAnalysisButton(page)).toBeEnabled();

    await page.getByRole("textbox", { name: "Strength (λ)" }).fill("0");

    await expect(page.getByRole("alert")).toHaveText("λ must be greater than 0");
    await expect(getRunAnalysisButton(page)).toBeDisabled();
  });
});

test("acceptance check 11: a server failure mid-stream is shown and leaves the counter unchanged", async ({
  page,
  api,
}) => {
  await injectFaults(api, "error");
  await buildAnalysis(page, "Targets");

  await getRunAnalysisButton(page).click();

  await expect(page.getByRole("alert")).toContainText("Something went wrong on our side");
  expect(await getUsedAnalyzeRuns(api)).toBe(0);
  await page.goto("/");
  await expect(page.getByLabel("Analyze runs left")).toHaveAttribute("aria-valuenow", "5");
});

test("a stream that drops once is retried and counted once", async ({ page, api }) => {
  const keys = recordIdempotencyKeys(page);
  await injectFaults(api, "drop");
  await buildAnalysis(page, "Targets");

  await runAnalysis(page);

  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(await getUsedAnalyzeRuns(api)).toBe(1);
});

test("a stream that drops twice is not counted until Try again succeeds", async ({ page, api }) => {
  await injectFaults(api, "drop", "drop");
  await buildAnalysis(page, "Targets");

  await getRunAnalysisButton(page).click();
  await expect(getVisibleText(page, "Connection lost — run not counted")).toBeVisible();
  expect(await getUsedAnalyzeRuns(api)).toBe(0);

  await page.getByRole("button", { name: "Try again" }).click();
  await waitForReceipt(page);
  expect(await getUsedAnalyzeRuns(api)).toBe(1);
});

test("Edit and rerun keeps a position group's model and applies a new baseline", async ({
  page,
}) => {
  await page.goto("/analyze/new");
  await chooseOption(page, "Position group");
  await page.getByRole("button", { name: "Does game flow matter?" }).click();
  await chooseOption(page, "Ridge");
  await page.getByRole("textbox", { name: "Strength (λ)" }).fill("0,25");
  await runAnalysis(page);

  await page.getByRole("button", { name: "Edit and rerun" }).click();
  await page.getByRole("button", { name: "Quarter baseline" }).click();
  await chooseOption(page, "Q4");
  await runAnalysis(page);

  await expect(getEffectRows(page).first()).toContainText("Q1 vs Q4 (baseline)");
  await expect(
    getVisibleText(page, /bootstrap fits that resample players.+λ = 0\.25/),
  ).toBeVisible();
});
