import { ApiError, type ApiErrorCode } from "@signal-caller/api-client/errors";

const DEFAULT_MESSAGE = "Something went wrong. Please try again.";

const MESSAGES: Record<ApiErrorCode, string> = {
  network_error: "We can’t reach Signal Caller. Check your connection and try again.",
  timeout: "That took too long. Please try again.",
  connection_lost: "Connection lost — run not counted",
  unexpected_response: DEFAULT_MESSAGE,
  invalid_request: "Those choices don’t work together. Change them and try again.",
  unauthorized: "Your sign-in has expired. Please sign in again.",
  invalid_code: "That code is wrong or has expired.",
  elite_required: "That’s part of Elite.",
  not_found: "We couldn’t find that. It may have been removed.",
  payload_too_large: "That’s too large to save. Try fewer seasons.",
  limit_reached: "You’ve used today’s runs. They reset at midnight Eastern.",
  idempotency_key_reused: DEFAULT_MESSAGE,
  resend_too_soon: "We just sent you a code. Wait a moment before asking for another.",
  too_many_codes: "You’ve asked for too many codes. Try again in an hour.",
  mail_unavailable: "We couldn’t send your code just now. Please try again.",
  too_few_games: "Too few games for this model",
  invalid_model: "That model can’t be fitted to these games. Try other predictors.",
  server_busy: "We’re running a lot of analyses right now. Try again in a moment.",
  saved_limit_reached: "Your Saved list is full. Delete an item to make room.",
  invalid_receipt: "The store couldn’t confirm that purchase.",
  subscription_inactive: "That subscription is no longer active.",
  receipt_in_use: "That subscription belongs to another Signal Caller account.",
  purchase_pending: "Your purchase is waiting for approval.",
  store_unavailable: "We can’t reach the store right now. Please try again later.",
  dataset_unavailable: "Game data is still loading. Try again in a few minutes.",
  database_unavailable: "Signal Caller is briefly unavailable. Please try again.",
  internal_error: "Something went wrong on our side. Please try again.",
};

/** Returns text for the user. An error's own `message` is written for developers. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof ApiError && MESSAGES[error.code]) || DEFAULT_MESSAGE;
}
