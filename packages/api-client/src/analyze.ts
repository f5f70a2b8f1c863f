import EventSource, { type CustomEvent, type EventSourceEvent } from "react-native-sse";

import { apiClient, buildRequestHeaders, handleErrorResponse, REQUEST_TIMEOUT_MS } from "./client";
import { ApiError, hasErrorCode } from "./errors";
import type {
  AnalysisEvents,
  AnalysisResult,
  AnalysisSpec,
  AnalysisStep,
  Coefficient,
} from "./schema";

/** Gives a phone that is changing networks time to reconnect. */
const RETRY_DELAY_MS = 1000;

export interface AnalysisProgress {
  /** The last completed step. */
  step: AnalysisStep | null;
  coefficients: Coefficient[];
}

export const INITIAL_PROGRESS: AnalysisProgress = { step: null, coefficients: [] };

export interface StreamOptions {
  idempotencyKey: string;
  /** Aborting closes the stream and rejects. */
  signal?: AbortSignal;
  onProgress?: (progress: AnalysisProgress) => void;
}

type EventName = keyof AnalysisEvents;
/** The library sends the server's `error` event and its own failures to the same listener. */
type StreamEvent = CustomEvent<EventName> | EventSourceEvent<"error">;

/**
 * Sends one request, and closes when its response ends.
 *
 * The library has no event for the end of a response. It calls `open` again after
 * `pollingInterval`, which would repeat the POST.
 */
class SingleRequestEventSource extends EventSource<EventName> {
  private hasOpened = false;

  override open(): void {
    if (this.hasOpened) {
      this.close();
    } else {
      this.hasOpened = true;
      super.open();
    }
  }
}

/** Runs an analysis. A dropped stream is retried once, then rejects with `connection_lost`. */
export async function streamAnalysis(
  spec: AnalysisSpec,
  options: StreamOptions,
): Promise<AnalysisResult> {
  try {
    return await readStream(spec, options, 0);
  } catch (error) {
    if (!hasErrorCode(error, "connection_lost")) throw error;
    options.onProgress?.(INITIAL_PROGRESS);
    return readStream(spec, options, RETRY_DELAY_MS);
  }
}

function readStream(
  spec: AnalysisSpec,
  { idempotencyKey, signal, onProgress }: StreamOptions,
  delayMs: number,
): Promise<AnalysisResult> {
  return new Promise((resolve, reject) => {
    const source = openEventSource(spec, idempotencyKey, delayMs);
    // The library does not report its own `timeout`.
    const timer = setTimeout(
      () => rejectStream(new ApiError("timeout", `No done event within ${REQUEST_TIMEOUT_MS} ms`)),
      delayMs + REQUEST_TIMEOUT_MS,
    );
    let progress = INITIAL_PROGRESS;

    function closeStream() {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abortStream);
      source.removeAllEventListeners();
      source.close();
    }

    function rejectStream(error: unknown) {
      closeStream();
      reject(error);
    }

    function abortStream() {
      rejectStream(new Error("The analysis stream was aborted"));
    }

    function updateProgress(change: Partial<AnalysisProgress>) {
      progress = { ...progress, ...change };
      onProgress?.(progress);
    }

    function addListener<Name extends EventName>(
      name: Name,
      onPayload: (payload: AnalysisEvents[Name]) => void,
    ) {
      source.addEventListener<EventName>(name, (event: StreamEvent) => {
        try {
          if ("data" in event) onPayload(JSON.parse(event.data ?? ""));
          else throwTransportError(event);
        } catch (error) {
          rejectStream(error);
        }
      });
    }

    addListener("step", (step) => updateProgress({ step }));
    addListener("coef", (coefficient) =>
      updateProgress({ coefficients: [...progress.coefficients, coefficient] }),
    );
    addListener("error", ({ code, message }) => rejectStream(new ApiError(code, message)));
    addListener("done", (result) => {
      closeStream();
      resolve(result);
    });
    source.addEventListener("close", () => rejectStream(createDropError()));
    signal?.addEventListener("abort", abortStream);
    if (signal?.aborted) abortStream();
  });
}

function openEventSource(spec: AnalysisSpec, idempotencyKey: string, delayMs: number) {
  return new SingleRequestEventSource(apiClient.getUri({ url: "/analyze/run" }), {
    method: "POST",
    headers: { ...buildRequestHeaders(idempotencyKey), "Content-Type": "application/json" },
    body: JSON.stringify(spec),
    lineEndingCharacter: "\r\n",
    // With 0, the library would not call `open` when the response ends.
    pollingInterval: 1,
    timeoutBeforeConnection: delayMs,
  });
}

function createDropError(): ApiError {
  return new ApiError("connection_lost", "The stream ended before its done event");
}

function throwTransportError(event: EventSourceEvent<"error">): void {
  if (event.type !== "error" || event.xhrStatus < 400) {
    throw createDropError();
  }
  // An HTTP error is also reported while its body is still incomplete.
  if (event.xhrState === XMLHttpRequest.DONE) {
    throw handleErrorResponse(event.xhrStatus, event.message);
  }
}
