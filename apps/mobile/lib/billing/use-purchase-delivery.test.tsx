import { focusManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";

import { createMockBilling } from "../../test/adapters";
import { buildErrorBody, fakeApi } from "../../test/fake-api";
import { buildSubscriberAccount, getReceiptRequests, RECEIPT } from "../../test/fixtures/billing";
import { advanceTime, renderScreen } from "../../test/render";
import { setIsOnline } from "../network/network-store";
import { useSessionStore } from "../session/session-store";
import { usePurchaseDelivery } from "./use-purchase-delivery";

function DeliveryHost() {
  usePurchaseDelivery();
  return null;
}

async function renderDelivery(unfinishedReceipts: string[], isOnline = true) {
  const billing = createMockBilling();
  billing.getUnfinishedReceipts.mockResolvedValue(unfinishedReceipts);
  const { unmount } = await renderScreen(<DeliveryHost />, { adapters: { billing }, isOnline });
  return { billing, unmount };
}

function getPlan() {
  return useSessionStore.getState().account?.plan;
}

function acceptReceipts() {
  fakeApi.onPost("/billing/receipt").reply(200, buildSubscriberAccount());
}

test("delivers and finishes an unfinished purchase at start", async () => {
  acceptReceipts();

  const { billing } = await renderDelivery([RECEIPT]);

  expect(getPlan()).toBe("elite");
  expect(billing.finishPurchase).toHaveBeenCalledWith(RECEIPT);
});

test("never restores by itself", async () => {
  const { billing } = await renderDelivery([]);

  expect(billing.restore).not.toHaveBeenCalled();
  expect(getReceiptRequests()).toEqual([]);
});

test("retries until the server is reachable, and finishes only then", async () => {
  fakeApi.onPost("/billing/receipt").networkError();
  const { billing } = await renderDelivery([RECEIPT]);
  await advanceTime(65_000);
  expect(billing.finishPurchase).not.toHaveBeenCalled();

  acceptReceipts();
  await advanceTime(300_000);

  expect(getPlan()).toBe("elite");
  expect(getReceiptRequests()).toHaveLength(4);
});

test("delivers when the phone reconnects", async () => {
  acceptReceipts();
  await renderDelivery([RECEIPT], false);
  expect(getPlan()).toBe("free");

  await act(async () => setIsOnline(true));
  await advanceTime(0);

  expect(getPlan()).toBe("elite");
});

test("delivers when the app returns to the foreground", async () => {
  acceptReceipts();
  const { billing } = await renderDelivery([]);
  focusManager.setFocused(false);
  billing.getUnfinishedReceipts.mockResolvedValue([RECEIPT]);

  focusManager.setFocused(true);
  await advanceTime(0);

  expect(getPlan()).toBe("elite");
});

test("delivers when the store reports a payment", async () => {
  acceptReceipts();
  const { billing } = await renderDelivery([]);
  billing.getUnfinishedReceipts.mockResolvedValue([RECEIPT]);

  billing.addPurchaseListener.mock.lastCall?.[0]();
  await advanceTime(0);

  expect(getPlan()).toBe("elite");
});

test.each([
  ["receipt_in_use", 409],
  ["purchase_pending", 409],
  ["invalid_receipt", 422],
] as const)("leaves a purchase unfinished after %s, without polling", async (code, status) => {
  fakeApi.onPost("/billing/receipt").reply(status, buildErrorBody(code));

  const { billing } = await renderDelivery([RECEIPT]);
  await advanceTime(300_000);

  expect(billing.finishPurchase).not.toHaveBeenCalled();
  expect(getReceiptRequests()).toHaveLength(1);
});

test("finishes a purchase whose subscription has ended", async () => {
  fakeApi.onPost("/billing/receipt").reply(422, buildErrorBody("subscription_inactive"));

  const { billing } = await renderDelivery([RECEIPT]);

  expect(billing.finishPurchase).toHaveBeenCalledWith(RECEIPT);
  expect(getPlan()).toBe("free");
});

test("stops retrying and listening after unmount", async () => {
  fakeApi.onPost("/billing/receipt").networkError();
  const { billing, unmount } = await renderDelivery([RECEIPT]);

  await unmount();
  await advanceTime(300_000);

  expect(getReceiptRequests()).toHaveLength(1);
  expect(billing.addPurchaseListener.mock.results[0]?.value.remove).toHaveBeenCalled();
});
