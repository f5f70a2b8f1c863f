import { submitReceipt } from "@signal-caller/api-client/billing";
import { ApiError, type ApiErrorCode } from "@signal-caller/api-client/errors";

import { setAccount } from "../session/session-store";
import { refreshSession } from "../session/use-session-refresh";
import type { Billing } from "./billing";

/** "undelivered" means that the server gave no verdict, so the receipt must be sent again. */
export type DeliveryStatus =
  | "delivered"
  | "undelivered"
  | "pending"
  | "inUse"
  | "inactive"
  | "invalid";

const STATUSES_BY_ERROR_CODE: Partial<Record<ApiErrorCode, DeliveryStatus>> = {
  purchase_pending: "pending",
  receipt_in_use: "inUse",
  subscription_inactive: "inactive",
  invalid_receipt: "invalid",
};

/** Sends a receipt to the server. The store keeps it unfinished until the server records it. */
async function deliverReceipt(billing: Billing, receipt: string): Promise<DeliveryStatus> {
  const status = await requestElite(billing, receipt);
  if (status === "delivered" || status === "inactive") {
    // If finishing fails, the receipt is delivered again later, which is harmless.
    await Promise.allSettled([billing.finishPurchase(receipt), refreshSession()]);
  }
  return status;
}

export function deliverReceipts(billing: Billing, receipts: string[]): Promise<DeliveryStatus[]> {
  return Promise.all(receipts.map((receipt) => deliverReceipt(billing, receipt)));
}

async function requestElite({ store }: Billing, receipt: string): Promise<DeliveryStatus> {
  try {
    setAccount(await submitReceipt({ store, receipt }));
    return "delivered";
  } catch (error) {
    return (error instanceof ApiError && STATUSES_BY_ERROR_CODE[error.code]) || "undelivered";
  }
}
