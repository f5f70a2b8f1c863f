import { failRequests, getVisibleText } from "./support/app";
import { fetchAccount, getEliteHeading, purchaseElite } from "./support/billing";
import { expect, test } from "./support/fixtures";

test.describe("at the daily limit", () => {
  test.use({ usedRuns: { scenarioRuns: 5 } });

  test("an approved purchase lifts the limit and returns to the draft", async ({ page, api }) => {
    await page.goto("/scenario/new");
    await page.getByRole("radio", { name: "Split", exact: true }).click();
    await page.getByRole("button", { name: "Get more runs with Elite" }).click();

    await purchaseElite(page, "Approve");
    await page.getByRole("button", { name: "Continue" }).click();

    await expect(page.getByRole("radio", { name: "Split", exact: true })).toBeChecked();
    await expect(page.getByRole("button", { name: "Run Scenario" })).toBeVisible();
    expect(await fetchAccount(api)).toMatchObject({ plan: "elite", willRenew: true });
  });
});

test("a cancelled purchase leaves the plan unchanged", async ({ page, api }) => {
  await page.goto("/paywall");

  await purchaseElite(page, "Cancel");

  await expect(getVisibleText(page, "Purchase cancelled. You weren’t charged.")).toBeVisible();
  expect(await fetchAccount(api)).toMatchObject({ plan: "free" });
});

test("a failed purchase leaves the plan unchanged", async ({ page, api }) => {
  await page.goto("/paywall");

  await purchaseElite(page, "Fail");

  await expect(getVisibleText(page, "That didn’t go through")).toBeVisible();
  expect(await fetchAccount(api)).toMatchObject({ plan: "free" });
});

test("a pending purchase grants Elite once the store approves it", async ({ page, api }) => {
  await page.clock.install();
  await page.goto("/paywall");
  await purchaseElite(page, "Leave pending");
  await expect(getVisibleText(page, "Your purchase is pending")).toBeVisible();
  expect(await fetchAccount(api)).toMatchObject({ plan: "free" });

  await page.clock.fastForward("00:30");

  await expect(getEliteHeading(page)).toBeVisible();
});

test("a purchase paid during a server outage is delivered at the next start", async ({
  page,
  api,
}) => {
  await page.route("**/billing/receipt", (route) => route.abort());
  await page.goto("/paywall");
  await purchaseElite(page, "Approve");
  await expect(getVisibleText(page, "Your purchase is safe")).toBeVisible();
  await page.goto("about:blank");
  await page.unrouteAll();
  expect(await fetchAccount(api)).toMatchObject({ plan: "free" });

  await page.goto("/");

  await expect(getVisibleText(page, "100/100")).toBeVisible();
});

test("a purchase paid during a store outage is delivered while the app stays open", async ({
  page,
}) => {
  await page.clock.install();
  await failRequests(page, "/billing/receipt", 503, "store_unavailable");
  await page.goto("/paywall");
  await purchaseElite(page, "Approve");
  await expect(getVisibleText(page, "Your purchase is safe")).toBeVisible();

  await page.unrouteAll();

  await expect(async () => {
    await page.clock.fastForward("00:30");
    await expect(getEliteHeading(page)).toBeVisible({ timeout: 2000 });
  }).toPass();
});
