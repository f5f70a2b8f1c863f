import { AxiosError, create, isAxiosError, isCancel } from "axios";

import { ApiError } from "./errors";
import type { ErrorResponse } from "./schema";

export const REQUEST_TIMEOUT_MS = 30_000;

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  /** Called when the server rejects the current token. */
  onUnauthorized: () => void;
}

let options: ApiClientOptions | undefined;

/** Sends the session token with every request, and rejects with an `ApiError`. */
export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

apiClient.interceptors.request.use((config) => {
  config.headers.set(buildRequestHeaders());
  return config;
});

apiClient.interceptors.response.use(undefined, (error: unknown) => {
  throw isCancel(error) || !isAxiosError(error) ? error : handleAxiosError(error);
});

export function configureApiClient(clientOptions: ApiClientOptions): void {
  options = clientOptions;
  apiClient.defaults.baseURL = clientOptions.baseUrl;
}

/** The server counts all runs with one `idempotencyKey` as a single run. */
export function buildRequestHeaders(idempotencyKey?: string): Record<string, string> {
  const token = options?.getToken();
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
  };
}

/** Converts the error response to a request with the current token. A 401 ends the session. */
export function handleErrorResponse(status: number, body: unknown): ApiError {
  endSessionIfUnauthorized(status);
  return parseErrorResponse(status, body);
}

function endSessionIfUnauthorized(status: number): void {
  if (status === 401 && options?.getToken()) {
    options.onUnauthorized();
  }
}

function handleAxiosError({ code, config, message, response }: AxiosError): ApiError {
  if (!response) {
    return new ApiError(code === AxiosError.ETIMEDOUT ? "timeout" : "network_error", message);
  }
  // A late 401 for the previous user's token must not end the current user's session.
  if (config?.headers.Authorization === buildRequestHeaders().Authorization) {
    endSessionIfUnauthorized(response.status);
  }
  const retryAfterSeconds = Number(response.headers["retry-after"]) || 0;
  return parseErrorResponse(response.status, response.data, retryAfterSeconds);
}

function parseErrorResponse(status: number, body: unknown, retryAfterSeconds = 0): ApiError {
  const content = typeof body === "string" ? parseJsonOrNull(body) : body;
  return isErrorResponse(content)
    ? new ApiError(content.code, content.message, status, retryAfterSeconds)
    : new ApiError("unexpected_response", `HTTP ${status} response has no error body`, status);
}

function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return (
    typeof body === "object" &&
    body !== null &&
    "code" in body &&
    typeof body.code === "string" &&
    "message" in body &&
    typeof body.message === "string"
  );
}
