import type { AnalysisEvents } from "@signal-caller/api-client/schema";
import { act, screen } from "@testing-library/react-native";

import { requestAnalysis } from "../../lib/analyze/request-store";
import { buildErrorBody, fakeApi } from "../../test/fake-api";
import { getLatestStream, getStreamKeys, installFakeStream } from "../../test/fake-stream";
import {
  buildAnalysisResult,
  buildAnalysisSpec,
  buildCoefficient,
  RUNNING_BACK,
} from "../../test/fixtures/analyze";
import { buildRunUsage, buildUsage, CATALOG } from "../../test/fixtures/core";
import { pressControl } from "../../test/press";
import { advanceTime, getCurrentHref, renderScreen } from "../../test/render";
import { AnalysisResultScreen } from "./analysis-result-screen";

beforeEach(installFakeStream);

async function renderRun() {
  requestAnalysis(CATALOG, buildAnalysisSpec(), RUNNING_BACK);
  await renderScreen(<AnalysisResultScreen />);
  await advanceTime(0);
}

async function emitEvent<Name extends keyof AnalysisEvents>(
  name: Name,
  payload: AnalysisEvents[Name],
) {
  await act(async () => getLatestStream().emitEvent(name, payload));
}

async function dropStream() {
  await act(async () => getLatestStream().emitNetworkError());
  await advanceTime(1000);
}

test("marks a step as done when its event arrives", async () => {
  await renderRun();

  await emitEvent("step", { step: "dataLoaded", n: 251, coefficientCount: 2 });

  expect(screen.getByRole("listitem", { name: "Data loaded, done" })).toBeOnTheScreen();
  expect(screen.getByRole("listitem", { name: "Model fit, waiting" })).toBeOnTheScreen();
});

test("shows each coefficient as it arrives", async () => {
  await renderRun();
  await emitEvent("step", { step: "modelFit", n: 251, coefficientCount: 2 });

  await emitEvent("coef", buildCoefficient());

  expect(screen.getByRole("listitem", { name: "1 of 2 effects, waiting" })).toBeOnTheScreen();
  expect(screen.getByRole("listitem", { name: /^Q2 vs Q1 \(baseline\)/ })).toBeOnTheScreen();
});

test("settles into the receipt", async () => {
  await renderRun();

  await emitEvent("done", buildAnalysisResult());

  expect(
    screen.getByRole("heading", { name: /more carries with a bigger lead/ }),
  ).toBeOnTheScreen();
});

test("Edit and rerun opens the builder", async () => {
  await renderRun();
  await emitEvent("done", buildAnalysisResult());

  await pressControl("button", "Edit and rerun");

  expect(getCurrentHref()).toBe("/analyze/new");
});

test("closes the stream when the user leaves", async () => {
  await renderRun();

  await pressControl("button", "Back");

  expect(getLatestStream().isAborted).toBe(true);
});

test("reports a connection that drops twice", async () => {
  await renderRun();

  await dropStream();
  await dropStream();

  expect(
    screen.getByRole("heading", { name: "Connection lost — run not counted" }),
  ).toBeOnTheScreen();
});

describe("the idempotency key", () => {
  test("is reused by Try again", async () => {
    await renderRun();
    await advanceTime(30_000);

    await pressControl("button", "Try again");
    await advanceTime(0);

    const keys = getStreamKeys();
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test("is reused by the next run of a spec whose result never arrived", async () => {
    await renderRun();
    await screen.unmount();

    await renderRun();

    const keys = getStreamKeys();
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test("is replaced once the result has arrived", async () => {
    await renderRun();
    await emitEvent("done", buildAnalysisResult());
    await screen.unmount();

    await renderRun();

    expect(new Set(getStreamKeys()).size).toBe(2);
  });
});

test("offers Try again after a server error", async () => {
  await renderRun();

  await emitEvent("error", buildErrorBody("internal_error"));

  expect(screen.getByRole("alert")).toHaveTextContent(/went wrong on our side/);
  expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
});

test("offers only editing when there are too few games", async () => {
  await renderRun();

  const message = "Too few games for this model. It needs at least 9 and has 6. Try more seasons.";
  await emitEvent("error", { code: "too_few_games", message });

  expect(screen.getByRole("heading", { name: "Too few games for this model" })).toBeOnTheScreen();
  expect(screen.getByText("It needs at least 9 and has 6. Try more seasons.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Try again" })).not.toBeOnTheScreen();
});

test("shows the timeout after 30 seconds", async () => {
  await renderRun();

  await advanceTime(30_000);

  expect(screen.getByRole("heading", { name: "No answer in 30 seconds" })).toBeOnTheScreen();
});

test("opens the Paywall on a 403", async () => {
  await renderRun();

  await act(async () => getLatestStream().emitHttpError(403, buildErrorBody("elite_required")));

  expect(getCurrentHref()).toBe("/paywall?reason=filters");
});

test("shows the limit state on a 429", async () => {
  await renderRun();
  fakeApi.onGet("/usage").reply(200, buildUsage({ analyze: buildRunUsage(0) }));

  await act(async () => getLatestStream().emitHttpError(429, buildErrorBody("limit_reached")));

  expect(await screen.findByRole("button", { name: /^Limit reached — resets in/ })).toBeDisabled();
});

test("redirects to the builder when nothing was requested", async () => {
  await renderScreen(<AnalysisResultScreen />);

  expect(getCurrentHref()).toBe("/analyze/new");
});
