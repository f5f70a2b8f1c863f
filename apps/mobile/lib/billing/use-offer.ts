import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAdapters } from "../adapters/adapters";
import type { Offer } from "./billing";
import { billingKeys } from "./query-keys";

export function useOffer(): UseQueryResult<Offer> {
  const { billing } = useAdapters();
  return useQuery({ queryKey: billingKeys.offer, queryFn: () => billing.getOffer() });
}
