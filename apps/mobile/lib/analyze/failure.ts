import { ApiError, type ApiErrorCode, hasErrorCode } from "@signal-caller/api-client/errors";

import { getErrorMessage } from "../api/error-message";

export interface Failure {
  kind: "model" | "connection" | "server" | "limit" | "elite";
  title: string;
  message: string;
}

const FAILURES: Partial<Record<ApiErrorCode, Omit<Failure, "message">>> = {
  invalid_request: { kind: "model", title: "That model can’t run" },
  not_found: { kind: "model", title: "That model can’t run" },
  limit_reached: { kind: "limit", title: "No Analyze runs left today" },
  elite_required: { kind: "elite", title: "One of these filters is locked" },
  timeout: { kind: "connection", title: "No answer in 30 seconds" },
};

export function describeFailure(error: unknown): Failure {
  const message = getErrorMessage(error);
  if (hasErrorCode(error, "connection_lost")) {
    return { kind: "connection", title: message, message: "Check your signal, then try again." };
  }
  if (error instanceof ApiError && hasErrorCode(error, "too_few_games", "invalid_model")) {
    // The server words these for users: one sentence names the problem, and the rest the remedy.
    const [title = message, ...remedy] = error.message.split(". ");
    return { kind: "model", title, message: remedy.join(". ") };
  }
  const failure = error instanceof ApiError ? FAILURES[error.code] : undefined;
  return { kind: "server", title: "The analysis didn’t finish", ...failure, message };
}
