import type { AnalysisEvents, AnalysisResult } from "@signal-caller/api-client/schema";

const LOADING = 3;
const DONE = 4;

/** The requests that react-native-sse has sent in the current test, oldest first. */
export const streamRequests: FakeStreamRequest[] = [];

/** Stands in for XMLHttpRequest, so that tests run the real react-native-sse. */
class FakeStreamRequest {
  static readonly LOADING = LOADING;
  static readonly DONE = DONE;

  readonly headers: Record<string, string> = {};
  url = "";
  body: unknown;
  isAborted = false;
  readyState = 0;
  status = 0;
  responseText = "";
  onreadystatechange?: () => void;
  onerror?: () => void;

  open(_method: string, url: string): void {
    this.url = url;
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name] = value;
  }

  send(body: string): void {
    this.body = JSON.parse(body);
    streamRequests.push(this);
  }

  abort(): void {
    this.isAborted = true;
  }

  emitText(text: string, status = 200): void {
    this.responseText += text;
    this.changeState(LOADING, status);
  }

  emitEvent<Name extends keyof AnalysisEvents>(name: Name, payload: AnalysisEvents[Name]): void {
    this.emitText(`event: ${name}\r\ndata: ${JSON.stringify(payload)}\r\n\r\n`);
  }

  emitResult(result: AnalysisResult): void {
    this.emitEvent("done", result);
    this.emitEnd();
  }

  emitHttpError(status: number, body: unknown): void {
    this.emitText(JSON.stringify(body), status);
    this.emitEnd();
  }

  emitEnd(): void {
    this.changeState(DONE, this.status);
  }

  emitNetworkError(): void {
    this.changeState(DONE, 0);
    this.onerror?.();
  }

  private changeState(readyState: number, status: number): void {
    this.readyState = readyState;
    this.status = status;
    this.onreadystatechange?.();
  }
}

export function installFakeStream(): void {
  streamRequests.length = 0;
  Object.assign(globalThis, { XMLHttpRequest: FakeStreamRequest });
}

/** Returns the idempotency key of each request. */
export function getStreamKeys(): (string | undefined)[] {
  return streamRequests.map(({ headers }) => headers["Idempotency-Key"]);
}

export function getLatestStream(): FakeStreamRequest {
  const request = streamRequests.at(-1);
  if (!request) throw new Error("No stream request has been sent");
  return request;
}
