import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Billing, PurchaseResult } from "@signal-caller/mobile/lib/billing/billing";
import { Platform } from "react-native";

import { FAKE_STORE_UNAVAILABLE_KEY } from "./browser/storage-keys";
import { requestChoice } from "./fake-store-sheet";

interface FakePurchase {
  receipt: string;
  state: "pending" | "paid" | "finished";
}

/** Like a real store account, the purchase outlives sign-out and account deletion. */
const PURCHASE_KEY = "device:fake-purchase";
const PENDING_DURATION_MS = 30_000;

const listeners = new Set<() => void>();

/** A store whose payment sheet lets the developer choose the outcome. It charges nothing. */
export const fakeBilling: Billing = {
  store: Platform.OS === "android" ? "google" : "apple",

  async getOffer() {
    if (await AsyncStorage.getItem(FAKE_STORE_UNAVAILABLE_KEY)) {
      throw new Error("The fake store is unavailable");
    }
    return { price: "$4.99", period: { count: 1, unit: "month" } };
  },

  async purchase(accountId): Promise<PurchaseResult> {
    // Only the dev server's fake verifier accepts this format.
    const receipt = `fake:${accountId}:${Date.now()}`;
    const choice = await requestChoice("Choose how this purchase ends. Nothing is charged.", [
      "Approve",
      "Leave pending",
      "Fail",
    ]);
    switch (choice) {
      case "Approve":
        await savePurchase({ receipt, state: "paid" });
        return { status: "purchased", receipt };
      case "Leave pending":
        await savePurchase({ receipt, state: "pending" });
        setTimeout(() => void approvePendingPurchase(receipt), PENDING_DURATION_MS);
        return { status: "pending" };
      case "Fail":
        throw new Error("The fake store declined the payment");
      case null:
        return { status: "cancelled" };
    }
  },

  restore: () => loadReceipts("paid", "finished"),

  async manage() {
    await requestChoice("A real store shows its subscription settings here.", []);
  },

  getUnfinishedReceipts: () => loadReceipts("paid"),

  finishPurchase: (receipt) => savePurchase({ receipt, state: "finished" }),

  addPurchaseListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

async function approvePendingPurchase(receipt: string): Promise<void> {
  await savePurchase({ receipt, state: "paid" });
  for (const listener of listeners) {
    listener();
  }
}

function savePurchase(purchase: FakePurchase): Promise<void> {
  return AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
}

async function loadReceipts(...states: FakePurchase["state"][]): Promise<string[]> {
  const purchase: FakePurchase | null = JSON.parse(
    (await AsyncStorage.getItem(PURCHASE_KEY)) ?? "null",
  );
  return purchase && states.includes(purchase.state) ? [purchase.receipt] : [];
}
