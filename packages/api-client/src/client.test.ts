import MockAdapter from "axios-mock-adapter";

import { apiClient, buildRequestHeaders, configureApiClient, handleErrorResponse } from "./client";

const UNAUTHORIZED_BODY = { code: "unauthorized", message: "The token has expired." };

const server = new MockAdapter(apiClient);
const getToken = jest.fn();
const onUnauthorized = jest.fn();

beforeEach(() => {
  server.reset();
  getToken.mockReturnValue("token-1");
  onUnauthorized.mockClear();
  configureApiClient({ baseUrl: "https://api.example.test", getToken, onUnauthorized });
});

test("sends the session token and the idempotency key", async () => {
  server.onPost("/scenario/run").reply(200);

  await apiClient.post("/scenario/run", {}, { headers: buildRequestHeaders("key-1") });

  expect(server.history.post[0]?.headers).toMatchObject({
    Authorization: "Bearer token-1",
    "Idempotency-Key": "key-1",
  });
});

test("sends no Authorization header when signed out", async () => {
  getToken.mockReturnValue(null);
  server.onPost("/auth/code").reply(200);

  await apiClient.post("/auth/code");

  expect(server.history.post[0]?.headers).not.toHaveProperty("Authorization");
});

test("rejects with the server's error code and status", async () => {
  server.onGet("/saved").reply(403, { code: "elite_required", message: "Elite only." });

  await expect(apiClient.get("/saved")).rejects.toMatchObject({
    code: "elite_required",
    status: 403,
  });
});

test("reports a proxy's HTML error page as an unexpected response", async () => {
  server.onGet("/usage").reply(502, "<html>Bad Gateway</html>");

  await expect(apiClient.get("/usage")).rejects.toMatchObject({ code: "unexpected_response" });
});

test("reports a timeout", async () => {
  server.onGet("/usage").timeout();

  await expect(apiClient.get("/usage")).rejects.toMatchObject({ code: "timeout" });
});

test("reports a network error", async () => {
  server.onGet("/usage").networkError();

  await expect(apiClient.get("/usage")).rejects.toMatchObject({ code: "network_error" });
});

test("a 401 for the current token ends the session", async () => {
  server.onGet("/usage").reply(401, UNAUTHORIZED_BODY);

  await expect(apiClient.get("/usage")).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("a 401 for a replaced token keeps the session", async () => {
  server.onGet("/usage").reply(() => {
    getToken.mockReturnValue("token-2");
    return [401, UNAUTHORIZED_BODY];
  });

  await expect(apiClient.get("/usage")).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test("a 401 for a wrong sign-in code is not an expired session", async () => {
  getToken.mockReturnValue(null);
  server.onPost("/auth/verify").reply(401, { code: "invalid_code", message: "Wrong code." });

  await expect(apiClient.post("/auth/verify")).rejects.toMatchObject({ code: "invalid_code" });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test("parses an error body that arrives as text", () => {
  const error = handleErrorResponse(429, '{"code": "limit_reached", "message": "No runs left."}');

  expect(error).toMatchObject({ code: "limit_reached", message: "No runs left.", status: 429 });
});
