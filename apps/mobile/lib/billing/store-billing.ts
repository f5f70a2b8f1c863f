import { StoreBilling } from "../../modules/store-billing";
import type { Billing, Offer } from "./billing";

/** The subscription's id in both stores. The server accepts no other product. */
const ELITE_PRODUCT_ID = "signal_caller_elite";

const UNITS_BY_DESIGNATOR: Record<string, Offer["period"]["unit"] | undefined> = {
  D: "day",
  W: "week",
  M: "month",
  Y: "year",
};

export const storeBilling: Billing = {
  store: StoreBilling.store,
  async getOffer() {
    const { price, period } = await StoreBilling.getOffer(ELITE_PRODUCT_ID);
    return { price, period: parsePeriod(period) };
  },
  purchase: (accountId) => StoreBilling.purchase(ELITE_PRODUCT_ID, accountId),
  restore: () => StoreBilling.restore(ELITE_PRODUCT_ID),
  manage: () => StoreBilling.manage(ELITE_PRODUCT_ID),
  getUnfinishedReceipts: () => StoreBilling.getUnfinishedReceipts(ELITE_PRODUCT_ID),
  finishPurchase: (receipt) => StoreBilling.finishPurchase(receipt),
  addPurchaseListener: (listener) => StoreBilling.addListener("onPurchaseUpdated", listener),
};

function parsePeriod(duration: string): Offer["period"] {
  const [, count, designator = ""] = /^P(\d+)([A-Z])$/.exec(duration) ?? [];
  const unit = UNITS_BY_DESIGNATOR[designator];
  if (!unit) {
    throw new Error(`period must be an ISO 8601 duration with one unit, but is "${duration}"`);
  }
  return { count: Number(count), unit };
}
