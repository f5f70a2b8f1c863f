import { type StreamOptions, streamAnalysis } from "@signal-caller/api-client/analyze";

import { API_URL, buildErrorBody } from "../../test/fake-api";
import {
  getLatestStream,
  getStreamKeys,
  installFakeStream,
  streamRequests,
} from "../../test/fake-stream";
import {
  buildAnalysisResult,
  buildAnalysisSpec,
  buildCoefficient,
} from "../../test/fixtures/analyze";

const STEP = { step: "modelFit", n: 251, coefficientCount: 2 } as const;

beforeEach(() => {
  jest.useFakeTimers();
  installFakeStream();
});

/** `outcome` resolves to the result or to the error. */
async function startStream(options: Partial<StreamOptions> = {}) {
  const run = streamAnalysis(buildAnalysisSpec(), { idempotencyKey: "tap-1", ...options });
  const outcome = run.catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome };
}

async function dropStream() {
  getLatestStream().emitNetworkError();
  await jest.advanceTimersByTimeAsync(1000);
}

test("posts the spec at once and resolves with the result", async () => {
  const { outcome } = await startStream();

  getLatestStream().emitResult(buildAnalysisResult());

  expect(getLatestStream()).toMatchObject({
    url: `${API_URL}/analyze/run`,
    body: buildAnalysisSpec(),
  });
  expect(await outcome).toEqual(buildAnalysisResult());
});

test("does not repeat the request after the stream ends", async () => {
  await startStream();

  getLatestStream().emitResult(buildAnalysisResult());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(streamRequests).toHaveLength(1);
});

test("reports progress, and starts it again for a retry", async () => {
  const onProgress = jest.fn();
  await startStream({ onProgress });

  getLatestStream().emitEvent("step", STEP);
  getLatestStream().emitEvent("coef", buildCoefficient());
  await dropStream();

  expect(onProgress.mock.calls.flat()).toEqual([
    { step: STEP, coefficients: [] },
    { step: STEP, coefficients: [buildCoefficient()] },
    { step: null, coefficients: [] },
  ]);
});

test.each([
  ["a network error", "emitNetworkError"],
  ["a response that ends before done", "emitEnd"],
] as const)("retries %s once with the same idempotency key", async (_, endMethod) => {
  const { outcome } = await startStream();

  for (const requestIndex of [0, 1]) {
    streamRequests[requestIndex]?.emitEvent("step", STEP);
    streamRequests[requestIndex]?.[endMethod]();
    await jest.advanceTimersByTimeAsync(2000);
  }

  expect(await outcome).toMatchObject({ code: "connection_lost" });
  expect(getStreamKeys()).toEqual(["tap-1", "tap-1"]);
});

test("rejects on an error event without a retry", async () => {
  const { outcome } = await startStream();

  getLatestStream().emitEvent("error", buildErrorBody("internal_error"));
  await dropStream();

  expect(await outcome).toMatchObject({ code: "internal_error" });
  expect(streamRequests).toHaveLength(1);
});

test("waits for the whole body of an HTTP error", async () => {
  const { outcome } = await startStream();

  getLatestStream().emitText('{"code": "limit_', 429);
  getLatestStream().emitText('reached", "message": ""}', 429);
  getLatestStream().emitEnd();

  expect(await outcome).toMatchObject({ code: "limit_reached", status: 429 });
});

test("closes the stream and times out after 30 seconds", async () => {
  const { outcome } = await startStream();

  await jest.advanceTimersByTimeAsync(29_999);
  expect(getLatestStream().isAborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(getLatestStream().isAborted).toBe(true);
  expect(await outcome).toMatchObject({ code: "timeout" });
});

test("sends no retry once aborted", async () => {
  const controller = new AbortController();
  await startStream({ signal: controller.signal });

  getLatestStream().emitNetworkError();
  controller.abort();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(streamRequests).toHaveLength(1);
});

test("rejects on a malformed event", async () => {
  const { outcome } = await startStream();

  getLatestStream().emitText("event: done\r\ndata: {\r\n\r\n");

  expect(await outcome).toMatchObject({ name: "SyntaxError" });
});
