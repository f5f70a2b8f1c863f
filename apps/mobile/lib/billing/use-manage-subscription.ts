import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { Linking } from "react-native";

import { useAdapters } from "../adapters/adapters";
import type { Store } from "./billing";
import { STORES } from "./stores";
import { syncSubscription } from "./subscription-sync";

/** Opens a store's subscription settings. A subscription from the other store opens on the web. */
export function useManageSubscription(): UseMutationResult<unknown, Error, Store> {
  const { billing } = useAdapters();
  return useMutation<unknown, Error, Store>({
    mutationFn: (store) =>
      store === billing.store ? billing.manage() : Linking.openURL(STORES[store].subscriptionsUrl),
    // Apple's settings are a sheet inside the app, and `manage` resolves when it closes.
    onSuccess: () => void syncSubscription(),
  });
}
