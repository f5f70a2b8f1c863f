import type { ErrorCode } from "./schema";

/** Failures that the client detects itself, without an error body from the server. */
type ClientErrorCode = "network_error" | "timeout" | "connection_lost" | "unexpected_response";

export type ApiErrorCode = ErrorCode | ClientErrorCode;

export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ApiErrorCode;
  /** The HTTP status, or null when the failure was not an HTTP error response. */
  readonly status: number | null;
  /** The response's `Retry-After` header, or 0 without one. */
  readonly retryAfterSeconds: number;

  constructor(
    code: ApiErrorCode,
    message: string,
    status: number | null = null,
    retryAfterSeconds = 0,
  ) {
    super(message);
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
