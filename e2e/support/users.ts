import { type APIRequestContext, expect, type Page, request } from "@playwright/test";
import type { Account } from "@signal-caller/api-client/schema";

import { API_URL } from "./settings";

export interface TestUser {
  email: string;
  token: string;
}

export interface UsedRuns {
  scenarioRuns?: number;
  analyzeRuns?: number;
}

export function createApiContext(token?: string): Promise<APIRequestContext> {
  return request.newContext({
    baseURL: API_URL,
    extraHTTPHeaders: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

export async function createUser(
  plan: Account["plan"],
  usedRuns: UsedRuns = {},
): Promise<TestUser> {
  await using api = await createApiContext();
  const response = await api.post("/dev/users", {
    data: { plan, ...usedRuns },
    failOnStatusCode: true,
  });
  return await response.json();
}

/** Returns the code in the latest mail that the dev SMTP server received for `email`. */
export async function readSignInCode(email: string): Promise<string> {
  await using api = await createApiContext();
  const requestCode = () => api.get("/dev/sign-in-code", { params: { email } });
  await expect.poll(async () => (await requestCode()).status()).toBe(200);
  const { code }: { code: string } = await (await requestCode()).json();
  return code;
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send me a code" }).click();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole("textbox", { name: "Six-digit code" }).fill(code);
}

/** Signs in through the Sign-in screen, which must be open, and waits for Home. */
export async function signIn(page: Page, email: string): Promise<void> {
  await submitEmail(page, email);
  await expect(page.getByRole("heading", { name: "Check your e-mail" })).toBeVisible();
  await enterCode(page, await readSignInCode(email));
  await expect(page.getByRole("button", { name: "New Scenario" })).toBeVisible();
}
