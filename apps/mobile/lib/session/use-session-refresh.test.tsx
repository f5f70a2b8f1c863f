import { focusManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";

import { fakeApi } from "../../test/fake-api";
import { advanceTime, renderScreen } from "../../test/render";
import { setIsOnline } from "../network/network-store";
import { useSessionRefresh } from "./use-session-refresh";

function SessionRefresher() {
  useSessionRefresh();
  return null;
}

async function renderAt(time: string, isOnline = true) {
  jest.useFakeTimers({ now: new Date(time) });
  await renderScreen(<SessionRefresher />, { isOnline });
  fakeApi.resetHistory();
}

function getRequestedPaths() {
  return fakeApi.history.get.map(({ url }) => url);
}

test("refreshes the plan and usage when the app returns to the foreground", async () => {
  await renderAt("2027-01-08T18:00:00Z");

  focusManager.setFocused(false);
  await act(() => focusManager.setFocused(true));

  expect(getRequestedPaths()).toEqual(["/account", "/usage"]);
});

test("refreshes when the connection returns", async () => {
  await renderAt("2027-01-08T18:00:00Z", false);

  await act(() => setIsOnline(true));

  expect(getRequestedPaths()).toEqual(["/account", "/usage"]);
});

test("does not refresh before midnight Eastern", async () => {
  await renderAt("2027-01-09T04:58:30Z");

  await advanceTime(89_000);

  expect(getRequestedPaths()).toEqual([]);
});

test("refreshes at midnight Eastern", async () => {
  await renderAt("2027-01-09T04:59:30Z");

  await advanceTime(30_000);

  expect(getRequestedPaths()).toEqual(["/account", "/usage"]);
});
