import { type APIRequestContext, test as baseTest, expect } from "@playwright/test";
import type { Account } from "@signal-caller/api-client/schema";

import { API_URL_KEY, TOKEN_KEY } from "../../dev/browser/storage-keys";
import { captureScreen } from "./capture";
import { API_URL, APP_URL } from "./settings";
import { createApiContext, createUser, type TestUser, type UsedRuns } from "./users";

interface Options {
  plan: Account["plan"];
  /** The runs that `user` has already made today. */
  usedRuns: UsedRuns;
  /** Whether the app starts with the session of `user`. */
  isSignedIn: boolean;
}

interface Fixtures {
  /** A new user on `plan`, which no other test shares. */
  user: TestUser;
  /** Calls the API as `user`. */
  api: APIRequestContext;
  /** Saves a screenshot under `name`, and checks the screen's accessibility. */
  capture: (name: string) => Promise<void>;
}

export const test = baseTest.extend<Options & Fixtures>({
  plan: ["free", { option: true }],
  usedRuns: [{}, { option: true }],
  isSignedIn: [true, { option: true }],

  user: async ({ plan, usedRuns }, use) => use(await createUser(plan, usedRuns)),

  api: async ({ user }, use) => {
    await using api = await createApiContext(user.token);
    await use(api);
  },

  storageState: async ({ api, isSignedIn, user }, use) => {
    const localStorage = [{ name: API_URL_KEY, value: API_URL }];
    if (isSignedIn) {
      const account: Account = await (await api.get("/account", { failOnStatusCode: true })).json();
      localStorage.push(
        { name: TOKEN_KEY, value: user.token },
        { name: "session", value: JSON.stringify({ state: { account }, version: 0 }) },
      );
    }
    await use({ cookies: [], origins: [{ origin: APP_URL, localStorage }] });
  },

  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await use(page);
    expect(uncaughtErrors, "uncaught errors in the app").toEqual([]);
  },

  capture: async ({ page }, use, { project }) =>
    use((name) => captureScreen(page, `${project.name}/${name}`)),
});

export { expect };
