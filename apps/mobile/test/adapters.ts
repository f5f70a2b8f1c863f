import type { Adapters, TokenStore } from "../lib/adapters/adapters";
import type { Billing } from "../lib/billing/billing";
import { API_URL } from "./fake-api";

export function createMemoryTokenStore(initialToken: string | null = null): TokenStore {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

/** A store with one offer and no purchases, whose payment sheet the user cancels. */
export function createMockBilling(): jest.Mocked<Billing> {
  return {
    store: "apple",
    getOffer: jest.fn().mockResolvedValue({ price: "$4.99", period: { count: 1, unit: "month" } }),
    purchase: jest.fn().mockResolvedValue({ status: "cancelled" }),
    restore: jest.fn().mockResolvedValue([]),
    manage: jest.fn().mockResolvedValue(undefined),
    getUnfinishedReceipts: jest.fn().mockResolvedValue([]),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    addPurchaseListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
}

export function createTestAdapters(overrides: Partial<Adapters> = {}): Adapters {
  return {
    apiUrl: API_URL,
    billing: createMockBilling(),
    tokenStore: createMemoryTokenStore(),
    imageSharing: { shareView: jest.fn().mockResolvedValue(undefined) },
    ...overrides,
  };
}
