import type { Account } from "@signal-caller/api-client/schema";

export type Store = NonNullable<Account["store"]>;

export interface Offer {
  /** Formatted by the store in the user's currency, such as "$4.99". */
  price: string;
  period: { count: number; unit: "day" | "week" | "month" | "year" };
}

/** A receipt is Apple's transaction id or Google's purchase token. */
export type PurchaseResult =
  | { status: "purchased"; receipt: string }
  | { status: "pending" }
  | { status: "cancelled" };

/** The device's app store, as far as the Elite subscription needs it. Failures reject. */
export interface Billing {
  store: Store;
  getOffer: () => Promise<Offer>;
  /** Opens the payment sheet. The store attaches `accountId` to the subscription. */
  purchase: (accountId: string) => Promise<PurchaseResult>;
  /** Returns the receipts of the store account's subscriptions. May ask for a password. */
  restore: () => Promise<string[]>;
  /** Opens the store's subscription settings. */
  manage: () => Promise<void>;
  /** Returns the receipts that await delivery. The store keeps them across restarts. */
  getUnfinishedReceipts: () => Promise<string[]>;
  /** Marks a purchase as delivered. Call it only after the server has recorded the receipt. */
  finishPurchase: (receipt: string) => Promise<void>;
  /** Reports payments outside `purchase`, such as a pending one that was approved. */
  addPurchaseListener: (listener: () => void) => { remove: () => void };
}
