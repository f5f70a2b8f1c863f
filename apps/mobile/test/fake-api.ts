import { apiClient, configureApiClient } from "@signal-caller/api-client/client";
import type { ErrorCode, ErrorResponse } from "@signal-caller/api-client/schema";
import MockAdapter from "axios-mock-adapter";

import { expireSession, getSessionToken, useSessionStore } from "../lib/session/session-store";
import { useUsageStore } from "../lib/usage/usage-store";
import { buildAccount, buildUsage, CATALOG } from "./fixtures/core";

export const API_URL = "https://api.example.test";

/** Answers the requests of `apiClient`. A request without a handler gets a 404. */
export const fakeApi = new MockAdapter(apiClient);

export function buildErrorBody(code: ErrorCode): ErrorResponse {
  return { code, message: `Fake ${code} error` };
}

/** By default, the fake API confirms the account and usage that the test put into the stores. */
export function resetFakeApi(): void {
  configureApiClient({
    baseUrl: API_URL,
    getToken: getSessionToken,
    onUnauthorized: expireSession,
  });
  fakeApi.reset();
  fakeApi.onGet("/catalog").reply(200, CATALOG);
  fakeApi.onGet("/saved").reply(200, { items: [], deletesAt: null });
  fakeApi.onGet("/ask/examples").reply(200, []);
  fakeApi
    .onGet("/account")
    .reply(() => [200, useSessionStore.getState().account ?? buildAccount()]);
  fakeApi.onGet("/usage").reply(() => [200, useUsageStore.getState().usage ?? buildUsage()]);
}
