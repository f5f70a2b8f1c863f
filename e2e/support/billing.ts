import type { APIRequestContext, Locator, Page } from "@playwright/test";
import type { Account } from "@signal-caller/api-client/schema";

type PaymentChoice = "Approve" | "Leave pending" | "Fail" | "Cancel";

export function getFakeStore(page: Page): Locator {
  return page.getByRole("dialog", { name: "Fake store" });
}

export function getEliteHeading(page: Page): Locator {
  return page.getByRole("heading", { name: "You’re Elite" });
}

/** Taps Subscribe on the open Paywall, and answers the fake payment sheet. */
export async function purchaseElite(page: Page, choice: PaymentChoice): Promise<void> {
  await page.getByRole("button", { name: "Subscribe" }).click();
  await getFakeStore(page).getByRole("button", { name: choice }).click();
}

export async function fetchAccount(api: APIRequestContext): Promise<Account> {
  const response = await api.get("/account", { failOnStatusCode: true });
  return response.json();
}

/** Gives the user of `api` a renewing subscription, without the Paywall. */
export async function createSubscription(
  api: APIRequestContext,
  store: Account["store"],
): Promise<void> {
  const { id } = await fetchAccount(api);
  const data = { store, receipt: `fake:${id}:1` };
  await api.post("/billing/receipt", { data, failOnStatusCode: true });
}
