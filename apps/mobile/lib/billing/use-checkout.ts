import { playResultHaptic } from "@signal-caller/ui";
import { useRef, useState } from "react";

import { useAdapters } from "../adapters/adapters";
import { deliverReceipts, type DeliveryStatus } from "./delivery";
import { startPurchaseDelivery } from "./use-purchase-delivery";

export type CheckoutStatus =
  | DeliveryStatus
  | "idle"
  | "purchasing"
  | "restoring"
  | "delivering"
  | "cancelled"
  | "purchaseFailed"
  | "restoreFailed"
  | "nothingToRestore";

export interface Checkout {
  status: CheckoutStatus;
  purchase: () => Promise<void>;
  restore: () => Promise<void>;
  /** Sends the last receipts again, without opening the payment sheet. */
  retryDelivery: () => Promise<void>;
}

/** With several receipts, the first of these statuses that occurs is reported. */
const STATUS_PRIORITY = ["delivered", "undelivered", "pending", "inUse", "inactive"] as const;

export function useCheckout(accountId: string): Checkout {
  const { billing } = useAdapters();
  const [status, setStatus] = useState<CheckoutStatus>("idle");
  const lastReceipts = useRef<string[]>([]);

  async function completeCheckout(receipts: string[]) {
    lastReceipts.current = receipts;
    setStatus("delivering");
    const statuses = await deliverReceipts(billing, receipts);
    const finalStatus = STATUS_PRIORITY.find((each) => statuses.includes(each)) ?? "invalid";
    setStatus(finalStatus);
    if (finalStatus === "delivered") {
      playResultHaptic();
    } else if (finalStatus === "undelivered") {
      startPurchaseDelivery();
    }
  }

  async function purchase() {
    setStatus("purchasing");
    const result = await billing.purchase(accountId).catch(() => null);
    if (result?.status === "purchased") {
      await completeCheckout([result.receipt]);
    } else {
      setStatus(result?.status ?? "purchaseFailed");
      // A pending purchase has a token on Android, and a store can report an error after charging.
      startPurchaseDelivery();
    }
  }

  async function restore() {
    setStatus("restoring");
    const receipts = await billing.restore().catch(() => null);
    if (receipts?.length) {
      await completeCheckout(receipts);
    } else {
      setStatus(receipts ? "nothingToRestore" : "restoreFailed");
    }
  }

  return { status, purchase, restore, retryDelivery: () => completeCheckout(lastReceipts.current) };
}
