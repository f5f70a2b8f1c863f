import { request } from "@playwright/test";

import { APP_URL } from "./settings";

const BUILD_TIMEOUT_MS = 600_000;

/** Global setup. Metro builds on the first request, which can exceed a test's timeout. */
export default async function buildBundle(): Promise<void> {
  const context = await request.newContext({
    baseURL: APP_URL,
    failOnStatusCode: true,
    timeout: BUILD_TIMEOUT_MS,
  });
  const html = await (await context.get("/")).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) {
    throw new Error(`The page at ${APP_URL} has no script element`);
  }
  await context.get(bundlePath.replaceAll("&amp;", "&"));
  await context.dispose();
}
