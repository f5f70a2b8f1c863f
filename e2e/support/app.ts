import type { Locator, Page } from "@playwright/test";
import type { ErrorCode } from "@signal-caller/api-client/schema";

import { API_URL, APP_URL } from "./settings";

/** Matches text on the current screen only; the screens beneath it stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openMenuLink(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: "Open menu" }).click();
  await page.getByRole("navigation", { name: "Menu" }).getByRole("link", { name }).click();
}

/** Sets airplane mode. The bundle still loads, as on a phone, so `page.goto` is a cold start. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const appUrlPattern = `${APP_URL}/**`;
  if (isOffline) {
    await page.route(appUrlPattern, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  } else {
    await page.unroute(appUrlPattern);
  }
  await page.context().setOffline(isOffline);
}

function matchApiPath(apiPath: string): (url: URL) => boolean {
  return (url) => url.origin === API_URL && url.pathname === apiPath;
}

/** Answers requests for `apiPath` with an error until `page.unrouteAll()`. */
export async function failRequests(
  page: Page,
  apiPath: string,
  status = 500,
  code: ErrorCode = "internal_error",
): Promise<void> {
  await page.route(matchApiPath(apiPath), (route) =>
    route.fulfill({ status, json: { code, message: `Injected ${code} error` } }),
  );
}

/** Leaves requests for `apiPath` unanswered, which keeps a screen in its loading state. */
export async function stallRequests(page: Page, apiPath: string): Promise<void> {
  await page.route(matchApiPath(apiPath), () => undefined);
}
