import type { Page } from "@playwright/test";

import { getVisibleText } from "./support/app";
import {
  createSubscription,
  getEliteHeading,
  getFakeStore,
  purchaseElite,
} from "./support/billing";
import { expect, test } from "./support/fixtures";
import { signIn } from "./support/users";

async function confirmAction(page: Page, name: string, confirmLabel: string) {
  await page.getByRole("button", { name }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: confirmLabel }).click();
  await expect(page).toHaveURL("/sign-in");
}

async function openAccountAfterPurchase(page: Page) {
  await page.goto("/paywall");
  await purchaseElite(page, "Approve");
  await expect(getEliteHeading(page)).toBeVisible();
  await page.goto("/account");
}

async function restorePurchase(page: Page) {
  await page.getByRole("button", { name: "Upgrade to Elite" }).click();
  await page.getByRole("button", { name: "Restore purchase" }).click();
}

test("deletion ends the session and clears the device", async ({ page, api, user }) => {
  await createSubscription(api, "google");
  await page.goto("/account");

  await confirmAction(page, "Delete my data", "Delete everything");

  await expect(getVisibleText(page, "Your data has been deleted")).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toContain(user.token);
  expect(storedText).not.toContain(user.email);
  expect((await api.get("/account")).status()).toBe(401);
});

test("the deletion dialog lets an Apple subscriber open the store", async ({ page, api }) => {
  await createSubscription(api, "apple");
  await page.goto("/account");
  await page.getByRole("button", { name: "Delete my data" }).click();

  await page.getByRole("alertdialog").getByRole("button", { name: "Manage subscription" }).click();

  await expect(getFakeStore(page)).toBeVisible();
});

test("after deletion, a paid subscription returns only through Restore", async ({ page, user }) => {
  await openAccountAfterPurchase(page);
  await confirmAction(page, "Delete my data", "Delete everything");
  await signIn(page, user.email);

  await restorePurchase(page);

  await expect(getEliteHeading(page)).toBeVisible();
});

test("another account on the same phone cannot restore the subscription", async ({
  page,
  user,
}) => {
  await openAccountAfterPurchase(page);
  await confirmAction(page, "Sign out", "Yes, sign out");
  await signIn(page, `other-${user.email}`);

  await restorePurchase(page);

  await expect(getVisibleText(page, "Elite is on another account")).toBeVisible();
});

test("the privacy link opens the server's page", async ({ page, context }) => {
  await page.goto("/account");
  const openedPage = context.waitForEvent("page");

  await page.getByRole("link", { name: "Privacy policy" }).click();

  await expect((await openedPage).getByRole("heading", { name: "Privacy policy" })).toBeVisible();
});
