import { FAKE_STORE_UNAVAILABLE_KEY } from "../../dev/browser/storage-keys";
import { failRequests, getVisibleText, setOffline, stallRequests } from "../support/app";
import { getEliteHeading, getFakeStore, purchaseElite } from "../support/billing";
import { expect, test } from "../support/fixtures";

test("offer and purchase results", async ({ page, capture }) => {
  await page.goto("/paywall?reason=filters&feature=Weather");
  await expect(getVisibleText(page, "$4.99 a month")).toBeVisible();
  await expect(getVisibleText(page, "Saved history")).toBeVisible();
  await capture("paywall-offer");

  await page.getByRole("button", { name: "Restore purchase" }).click();
  await expect(getVisibleText(page, "Nothing to restore")).toBeVisible();
  await capture("paywall-nothing-to-restore");

  await page.getByRole("button", { name: "Subscribe" }).click();
  await expect(getFakeStore(page)).toBeVisible();
  await capture("paywall-fake-store");

  await getFakeStore(page).getByRole("button", { name: "Cancel" }).click();
  await expect(getVisibleText(page, /^Purchase cancelled/)).toBeVisible();
  await capture("paywall-cancelled");

  await purchaseElite(page, "Fail");
  await expect(getVisibleText(page, "That didn’t go through")).toBeVisible();
  await capture("paywall-failed");

  await purchaseElite(page, "Approve");
  await expect(getEliteHeading(page)).toBeVisible();
  await capture("paywall-success");
});

test("pending", async ({ page, capture }) => {
  await page.goto("/paywall?reason=save");
  await purchaseElite(page, "Leave pending");
  await expect(getVisibleText(page, "Your purchase is pending")).toBeVisible();
  await capture("paywall-pending");
});

test("undelivered and purchasing", async ({ page, capture }) => {
  await failRequests(page, "/billing/receipt");
  await page.goto("/paywall?reason=limit");
  await purchaseElite(page, "Approve");
  await expect(getVisibleText(page, "Your purchase is safe")).toBeVisible();
  await capture("paywall-undelivered");

  await stallRequests(page, "/billing/receipt");
  await page.getByRole("button", { name: "Try again now" }).click();
  await expect(getVisibleText(page, "Turning on Elite…")).toBeVisible();
  await capture("paywall-purchasing");
});

test("offer unavailable and offline", async ({ page, capture }) => {
  await page.addInitScript((key) => localStorage.setItem(key, "true"), FAKE_STORE_UNAVAILABLE_KEY);
  await page.goto("/paywall");
  await expect(getVisibleText(page, "We couldn’t load Elite’s price.")).toBeVisible();
  await expect(getVisibleText(page, "Saved history")).toBeVisible();
  await capture("paywall-offer-unavailable");

  await setOffline(page, true);
  await page.goto("/paywall");
  await expect(getVisibleText(page, "Go online to see the price.")).toBeVisible();
  await capture("paywall-offline");
});
