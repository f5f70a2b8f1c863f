import AsyncStorage from "@react-native-async-storage/async-storage";
import { hasErrorCode } from "@signal-caller/api-client/errors";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";

import { version } from "../../package.json";
import { onSignOut } from "../session/user-data";

const STALE_TIME_MS = 60_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) => failureCount === 0 && hasErrorCode(error, "network_error"),
    },
    // By default an offline mutation is paused, which a user would see as an endless spinner.
    mutations: { networkMode: "always" },
  },
});

onSignOut(() => queryClient.clear());

/** Persists the queries marked `meta.isPersisted` until the app's version changes. */
export const persistOptions: PersistQueryClientProviderProps["persistOptions"] = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: "query-cache" }),
  buster: version,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.isPersisted === true && state.data !== undefined,
  },
};
