import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { saveScenarioDraft } from "../../../lib/scenario/draft-store";
import { buildErrorBody, fakeApi } from "../../../test/fake-api";
import { buildDraft, buildPreview } from "../../../test/fixtures/builder";
import { buildRunUsage, buildUsage } from "../../../test/fixtures/core";
import { buildScenarioResult } from "../../../test/fixtures/scenario-result";
import { pressControl } from "../../../test/press";
import { advanceTime, getCurrentHref, renderScreen } from "../../../test/render";
import { ScenarioBuilderScreen } from "./scenario-builder-screen";

const RUN_DELAY_MS = 5000;
const USAGE_AT_LIMIT = buildUsage({ scenario: buildRunUsage(0) });

beforeEach(() => {
  saveScenarioDraft(buildDraft());
  fakeApi.onGet("/players/player-wilson/teammates").reply(200, []);
  fakeApi.onPost("/scenario/preview").reply(200, buildPreview(32, 6));
});

async function startRun() {
  await renderScreen(<ScenarioBuilderScreen />);
  await pressControl("button", "Run Scenario");
}

function getRunRequests() {
  return fakeApi.history.post.filter(({ url }) => url === "/scenario/run");
}

function getIdempotencyKeys() {
  return getRunRequests().map(({ headers }) => headers?.["Idempotency-Key"]);
}

test("a run sends the spec and opens the result", async () => {
  fakeApi.onPost("/scenario/run").reply(200, buildScenarioResult());

  await startRun();

  await waitFor(() => expect(getCurrentHref()).toBe("/scenario/result"));
  expect(getRunRequests().map(({ data }) => JSON.parse(data))).toEqual([
    {
      playerId: "player-wilson",
      stat: "fpPpr",
      mode: "withWithout",
      teammateId: "player-harrison",
      seasons: [2024, 2026],
      includePlayoffs: false,
      filters: { items: [] },
    },
  ]);
});

test("a second tap during a run sends nothing", async () => {
  fakeApi.onPost("/scenario/run").reply(() => new Promise(() => {}));
  await startRun();

  await pressControl("button", "Run Scenario");

  expect(screen.getByRole("button", { name: "Run Scenario" })).toBeBusy();
  expect(getRunRequests()).toHaveLength(1);
});

describe("a run that outlasts the builder", () => {
  beforeEach(async () => {
    const response = [200, buildScenarioResult({ title: "Wilson without Harrison" })];
    fakeApi
      .onPost("/scenario/run")
      .reply(() => new Promise((resolve) => setTimeout(resolve, RUN_DELAY_MS, response)));
    await startRun();
    await pressControl("button", "Back");
  });

  test("is announced without a change of screen", async () => {
    await advanceTime(RUN_DELAY_MS);

    expect(await screen.findByText("Your result is ready in New Scenario")).toBeOnTheScreen();
    expect(getCurrentHref()).toBe("/");
  });

  test("keeps Run busy on the next visit", async () => {
    await act(() => router.push("/screen"));

    expect(await screen.findByRole("button", { name: "Run Scenario" })).toBeBusy();
  });

  test("opens from the next visit without a second request", async () => {
    await advanceTime(RUN_DELAY_MS);
    await act(() => router.push("/screen"));

    await pressControl("button", /^Wilson without Harrison/);

    expect(getCurrentHref()).toBe("/scenario/result");
    expect(getRunRequests()).toHaveLength(1);
  });
});

test("Try again after a timeout reuses the idempotency key", async () => {
  fakeApi.onPost("/scenario/run").timeout();
  await startRun();
  expect(await screen.findByText("That took too long. Please try again.")).toBeOnTheScreen();

  await pressControl("button", "Try again");

  const [firstKey, secondKey] = getIdempotencyKeys();
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test("a changed spec after a failure gets a new idempotency key", async () => {
  fakeApi.onPost("/scenario/run").reply(500, buildErrorBody("internal_error"));
  await startRun();
  await screen.findByRole("button", { name: "Try again" });

  await pressControl("radio", "Targets");
  await pressControl("button", "Run Scenario");

  expect(new Set(getIdempotencyKeys()).size).toBe(2);
});

test("the day's last run can be retried when its result is lost", async () => {
  fakeApi.onPost("/scenario/run").networkError();
  fakeApi.onGet("/usage").reply(200, USAGE_AT_LIMIT);

  await startRun();

  expect(await screen.findByRole("button", { name: "Try again" })).toBeEnabled();
});

test("a 429 shows the limit state", async () => {
  fakeApi.onPost("/scenario/run").reply(429, buildErrorBody("limit_reached"));
  fakeApi.onGet("/usage").reply(200, USAGE_AT_LIMIT);

  await startRun();

  expect(await screen.findByRole("button", { name: /^Limit reached — resets in/ })).toBeDisabled();
});

test("a 403 opens the Paywall", async () => {
  fakeApi.onPost("/scenario/run").reply(403, buildErrorBody("elite_required"));

  await startRun();

  await waitFor(() => expect(getCurrentHref()).toBe("/paywall?reason=filters"));
});

test("offline, Run is disabled under the Offline banner", async () => {
  await renderScreen(<ScenarioBuilderScreen />, { isOnline: false });

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Run Scenario" })).toBeDisabled();
});
