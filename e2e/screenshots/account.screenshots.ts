import type { Page } from "@playwright/test";
import type { Account } from "@signal-caller/api-client/schema";

import { getVisibleText, setOffline } from "../support/app";
import { createSubscription, fetchAccount } from "../support/billing";
import { expect, test } from "../support/fixtures";
import { API_URL } from "../support/settings";

/** The fake verifier always renews, so the other states replace the server's answer. */
async function stubAccount(page: Page, account: Account) {
  await page.route(`${API_URL}/{account,billing/refresh}`, (route) =>
    route.fulfill({ json: account }),
  );
}

test("Free", async ({ page, capture }) => {
  await page.goto("/account");
  await expect(getVisibleText(page, "5 Scenario and 5 Analyze runs a day")).toBeVisible();
  await capture("account-free");

  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await capture("account-sign-out");

  await page.getByRole("button", { name: "Cancel" }).click();
  await setOffline(page, true);
  await expect(getVisibleText(page, "Offline")).toBeVisible();
  await capture("account-offline");
});

for (const store of ["apple", "google"] as const) {
  test(`renews through ${store}`, async ({ page, api, capture }) => {
    await createSubscription(api, store);
    await page.goto("/account");
    await expect(getVisibleText(page, /^Renews /)).toBeVisible();
    await capture(`account-renews-${store}`);

    await page.getByRole("button", { name: "Delete my data" }).click();
    await expect(page.getByRole("alertdialog")).toBeVisible();
    await capture(`account-delete-${store}`);
  });
}

const ENDING_STATES = { ends: { willRenew: false }, "payment-failed": { hasPaymentIssue: true } };

for (const [name, overrides] of Object.entries(ENDING_STATES)) {
  test(`Elite, ${name}`, async ({ page, api, capture }) => {
    await createSubscription(api, "apple");
    await stubAccount(page, { ...(await fetchAccount(api)), ...overrides });
    await page.goto("/account");
    await expect(getVisibleText(page, /^Ends /)).toBeVisible();
    await capture(`account-${name}`);
  });
}

test("How the numbers work", async ({ page, capture }) => {
  await page.goto("/methods");
  await expect(getVisibleText(page, "Signal or noise?")).toBeVisible();
  await capture("methods");

  await page.getByRole("button", { name: "Reading a Scenario" }).click();
  await getVisibleText(page, /^Data from nflverse/).scrollIntoViewIfNeeded();
  await capture("methods-definitions");

  await page.getByRole("button", { name: "Fantasy scoring" }).click();
  await getVisibleText(page, /^Data from nflverse/).scrollIntoViewIfNeeded();
  await capture("methods-scoring");
});

for (const pageName of ["privacy", "terms", "delete-account"]) {
  test(`legal page: ${pageName}`, async ({ page, capture }) => {
    await page.goto(`${API_URL}/legal/${pageName}`);
    await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
    await capture(`legal-${pageName}`);
  });
}
