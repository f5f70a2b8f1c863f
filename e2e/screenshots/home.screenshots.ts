import type { Page } from "@playwright/test";

import { failRequests, getVisibleText, setOffline, stallRequests } from "../support/app";
import { expect, test } from "../support/fixtures";

async function waitForContent(page: Page) {
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
}

test.describe("Free", () => {
  test.use({ usedRuns: { analyzeRuns: 2 } });

  test("Home and drawer", async ({ page, capture }) => {
    await page.goto("/");
    await expect(getVisibleText(page, "3/5")).toBeVisible();
    await waitForContent(page);
    await capture("home-free");

    await page.getByRole("button", { name: "Open menu" }).click();
    await expect(getVisibleText(page, "Free plan")).toBeInViewport();
    await capture("drawer-free");
  });
});

test.describe("Free at the limit", () => {
  test.use({ usedRuns: { scenarioRuns: 5, analyzeRuns: 1 } });

  test("Home", async ({ page, capture }) => {
    await page.goto("/");
    await expect(getVisibleText(page, "Limit reached")).toBeVisible();
    await waitForContent(page);
    await capture("home-limit-reached");
  });
});

test.describe("Elite", () => {
  test.use({ plan: "elite", usedRuns: { scenarioRuns: 9, analyzeRuns: 2 } });

  test("Home and drawer", async ({ page, capture }) => {
    await page.goto("/");
    await expect(getVisibleText(page, "91/100")).toBeVisible();
    await waitForContent(page);
    await capture("home-elite-empty");

    await page.getByRole("button", { name: "Open menu" }).click();
    await expect(getVisibleText(page, "Elite plan")).toBeInViewport();
    await capture("drawer-elite");
  });
});

test("loading", async ({ page, capture }) => {
  await stallRequests(page, "/usage");
  await stallRequests(page, "/ask/examples");
  await page.goto("/");
  await expect(page.getByRole("progressbar", { name: "Loading your runs" })).toBeVisible();
  await capture("home-loading");
});

test("error and offline", async ({ page, capture }) => {
  await failRequests(page, "/usage");
  await page.goto("/");
  await expect(getVisibleText(page, "We couldn’t load your runs.")).toBeVisible();
  await capture("home-error");

  await setOffline(page, true);
  await expect(getVisibleText(page, "Offline")).toBeVisible();
  await capture("home-offline");
});

test("unknown link", async ({ page, capture }) => {
  await page.goto("/unknown");
  await expect(page.getByRole("button", { name: "Go to Home" })).toBeVisible();
  await capture("not-found");
});
