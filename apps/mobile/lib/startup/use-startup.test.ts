import { apiClient } from "@signal-caller/api-client/client";
import { focusManager } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createTestAdapters } from "../../test/adapters";
import { useStartup } from "./use-startup";

async function completeStartup(adapters = createTestAdapters()) {
  const { result } = await renderHook(() => useStartup(adapters));
  await waitFor(() => expect(result.current).toBe(true));
}

test("points the API client at the adapters' URL", async () => {
  await completeStartup(createTestAdapters({ apiUrl: "https://other.example.test" }));

  expect(apiClient.getUri({ url: "/usage" })).toBe("https://other.example.test/usage");
});

test("reports a move to the background as a loss of focus", async () => {
  await completeStartup();
  const notifyAppState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  notifyAppState?.("background");

  expect(focusManager.isFocused()).toBe(false);
});
