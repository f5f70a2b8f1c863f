import { StoreBilling } from "../../modules/store-billing";
import { storeBilling } from "./store-billing";

jest.mock("../../modules/store-billing", () => ({
  StoreBilling: {
    store: "google",
    getOffer: jest.fn(),
    purchase: jest.fn(),
    restore: jest.fn(),
    manage: jest.fn(),
    getUnfinishedReceipts: jest.fn(),
    finishPurchase: jest.fn(),
    addListener: jest.fn(),
  },
}));

const nativeModule = jest.mocked(StoreBilling);

test("reports the native module's store", () => {
  expect(storeBilling.store).toBe("google");
});

test.each([
  ["P7D", { count: 7, unit: "day" }],
  ["P1W", { count: 1, unit: "week" }],
  ["P3M", { count: 3, unit: "month" }],
  ["P1Y", { count: 1, unit: "year" }],
])("parses the period %s", async (period, expectedPeriod) => {
  nativeModule.getOffer.mockResolvedValue({ price: "4,99 €", period });

  expect(await storeBilling.getOffer()).toEqual({ price: "4,99 €", period: expectedPeriod });
});

test.each(["", "P1Y6M", "P1H"])("rejects the unsupported period %p", async (period) => {
  nativeModule.getOffer.mockResolvedValue({ price: "$4.99", period });

  await expect(storeBilling.getOffer()).rejects.toThrow("ISO 8601 duration");
});

test("purchases Elite for the given account", async () => {
  nativeModule.purchase.mockResolvedValue({ status: "purchased", receipt: "token" });

  const result = await storeBilling.purchase("account-id");

  expect(nativeModule.purchase).toHaveBeenCalledWith("signal_caller_elite", "account-id");
  expect(result).toEqual({ status: "purchased", receipt: "token" });
});

test.each(["restore", "manage", "getUnfinishedReceipts"] as const)(
  "%s names the Elite product",
  async (methodName) => {
    await storeBilling[methodName]();

    expect(nativeModule[methodName]).toHaveBeenCalledWith("signal_caller_elite");
  },
);

test("finishes a purchase by its receipt", async () => {
  await storeBilling.finishPurchase("token");

  expect(nativeModule.finishPurchase).toHaveBeenCalledWith("token");
});

test("subscribes to the native purchase event", () => {
  const listener = jest.fn();

  storeBilling.addPurchaseListener(listener);

  expect(nativeModule.addListener).toHaveBeenCalledWith("onPurchaseUpdated", listener);
});
