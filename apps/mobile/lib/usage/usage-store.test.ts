import { fakeApi } from "../../test/fake-api";
import { buildRunUsage, buildUsage } from "../../test/fixtures/core";
import { signOut } from "../session/session-store";
import { refreshUsage, useUsageStore } from "./usage-store";

test("a slow response does not replace a newer one", async () => {
  const slowResponse = Promise.withResolvers<[number, unknown]>();
  fakeApi.resetHandlers();
  fakeApi.onGet("/usage").replyOnce(() => slowResponse.promise);
  fakeApi.onGet("/usage").replyOnce(200, buildUsage({ scenario: buildRunUsage(3) }));

  const slowRefresh = refreshUsage();
  await refreshUsage();
  slowResponse.resolve([200, buildUsage({ scenario: buildRunUsage(4) })]);
  await slowRefresh;

  expect(useUsageStore.getState().usage?.scenario.remaining).toBe(3);
});

test("a response after sign-out is discarded", async () => {
  await Promise.all([refreshUsage(), signOut()]);

  expect(useUsageStore.getState().usage).toBeNull();
});

test("a failed refresh keeps the last known usage", async () => {
  const usage = buildUsage();
  useUsageStore.setState({ usage });
  fakeApi.onGet("/usage").networkError();

  await refreshUsage();

  expect(useUsageStore.getState().usage).toBe(usage);
});
