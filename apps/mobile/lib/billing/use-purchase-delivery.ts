import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAdapters } from "../adapters/adapters";
import { queryClient } from "../api/query-client";
import { deliverReceipts } from "./delivery";
import { billingKeys } from "./query-keys";

const RETRY_INTERVAL_MS = 30_000;

export function startPurchaseDelivery(): void {
  void queryClient.invalidateQueries({ queryKey: billingKeys.delivery });
}

/**
 * Delivers the store's unfinished purchases: on mount, on reconnect, on foreground, when the store
 * reports one, and at an interval for as long as the server is unreachable.
 */
export function usePurchaseDelivery(): void {
  const { billing } = useAdapters();

  // Delivery is idempotent, so a query can supply those triggers.
  useQuery({
    queryKey: billingKeys.delivery,
    queryFn: async () => deliverReceipts(billing, await billing.getUnfinishedReceipts()),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.includes("undelivered") ? RETRY_INTERVAL_MS : false,
    notifyOnChangeProps: [],
  });

  useEffect(() => {
    const subscription = billing.addPurchaseListener(startPurchaseDelivery);
    return () => subscription.remove();
  }, [billing]);
}
