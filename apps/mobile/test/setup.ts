import AsyncStorage from "@react-native-async-storage/async-storage";

import { queryClient } from "../lib/api/query-client";
import { setIsOnline } from "../lib/network/network-store";
import { signOut } from "../lib/session/session-store";
import { setThemePreference } from "../lib/theme/theme-store";
import { resetFakeApi } from "./fake-api";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

// The caches' five-minute garbage collection timers would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  await signOut();
  setThemePreference("system");
  setIsOnline(true);
  resetFakeApi();
  await AsyncStorage.clear();
});
