import { defineConfig, type Project } from "@playwright/test";

import { API_PORT, API_URL, APP_PORT, APP_URL, findChromium } from "./support/settings";

const IS_CI = Boolean(process.env.CI);
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const SERVER_OPTIONS = {
  reuseExistingServer: !IS_CI,
  timeout: 300_000,
  // The dev server drops its temporary database on SIGTERM.
  gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
} as const;

const screenshotProjects = (["dark", "light"] as const).flatMap((colorScheme) =>
  [REGULAR_VIEWPORT, SMALL_VIEWPORT].map((viewport): Project => ({
    name: `${colorScheme}-${viewport.width}`,
    testMatch: "*.screenshots.ts",
    use: { colorScheme, viewport, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  globalSetup: "./support/build-bundle.ts",
  forbidOnly: IS_CI,
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    hasTouch: true,
    // After an offline cold start, Chromium does not know that the page came from localhost.
    permissions: ["local-network-access"],
    locale: "en-US",
    timezoneId: "America/New_York",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium() },
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testMatch: "*.spec.ts", use: { viewport: REGULAR_VIEWPORT } },
    ...screenshotProjects,
  ],
  webServer: [
    {
      ...SERVER_OPTIONS,
      name: "API",
      command: `uv run python -m dev --port ${API_PORT} --temporary-database`,
      cwd: "../apps/server",
      // The tests depend on the sample dataset's players.
      env: { DATASET_DIRECTORY: "" },
      url: `${API_URL}/health`,
    },
    {
      ...SERVER_OPTIONS,
      name: "Metro",
      // Without --no-dev, saving a file would reload the page in the middle of a test.
      command: `npx expo start --no-dev --localhost --port ${APP_PORT}`,
      cwd: "../dev",
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
      url: `${APP_URL}/status`,
    },
  ],
});
