import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import { useUsageStore } from "../../lib/usage/usage-store";
import { createMockBilling } from "../../test/adapters";
import { API_URL, buildErrorBody, fakeApi } from "../../test/fake-api";
import { buildSubscriberAccount, getReceiptRequests, RECEIPT } from "../../test/fixtures/billing";
import { buildAccount, buildUsage } from "../../test/fixtures/core";
import { advanceTime, getCurrentHref, renderScreen } from "../../test/render";
import { PaywallScreen } from "./paywall-screen";

let billing: ReturnType<typeof createMockBilling>;

beforeEach(() => {
  billing = createMockBilling();
  billing.purchase.mockResolvedValue({ status: "purchased", receipt: RECEIPT });
  fakeApi.onPost("/billing/receipt").reply(200, buildSubscriberAccount());
});

async function renderPaywall(options: Parameters<typeof renderScreen>[1] = {}) {
  await renderScreen(<PaywallScreen />, { adapters: { billing }, ...options });
  await advanceTime(10);
}

async function pressButton(name: string) {
  await userEvent.press(screen.getByRole("button", { name }));
  await advanceTime(10);
}

describe("offer", () => {
  test.each([
    [{ count: 1, unit: "month" }, "£3.99 a month"],
    [{ count: 6, unit: "month" }, "£3.99 every 6 months"],
  ] as const)("shows the store's price for the period %j", async (period, expectedText) => {
    billing.getOffer.mockResolvedValue({ price: "£3.99", period });

    await renderPaywall();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("compares the limits that the server reports", async () => {
    await renderPaywall({ usage: buildUsage({ eliteLimits: { scenario: 120, analyze: 40 } }) });

    expect(screen.getByLabelText("Scenario runs a day: 5 on Free, 120 on Elite")).toBeOnTheScreen();
    expect(screen.getByLabelText("Analyze runs a day: 5 on Free, 40 on Elite")).toBeOnTheScreen();
  });

  test.each<[Record<string, string>, string]>([
    [{ reason: "filters", feature: "Weather" }, "Filtering by weather is part of Elite."],
    [{ reason: "filters" }, "Advanced filters are part of Elite."],
    [{ reason: "save" }, "Saving results is part of Elite."],
    [{ reason: "limit" }, "Out of runs? Elite keeps you going."],
    [{ reason: "unknown" }, "More runs, every filter and saved results."],
  ])("explains why it opened for %j", async (params, expectedText) => {
    await renderPaywall({ params });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("an unavailable offer cannot be bought until it loads", async () => {
    billing.getOffer.mockRejectedValueOnce(new Error("No connection to the store"));
    await renderPaywall();
    expect(screen.queryByRole("button", { name: "Subscribe" })).not.toBeOnTheScreen();

    await pressButton("Try again");

    expect(screen.getByRole("button", { name: "Subscribe" })).toBeEnabled();
  });

  test("Subscribe and Restore are disabled offline", async () => {
    await renderPaywall({ isOnline: false, usage: null });

    expect(screen.getByRole("button", { name: "Subscribe" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore purchase" })).toBeDisabled();
  });

  test.each([
    ["Terms", "terms"],
    ["Privacy", "privacy"],
  ])("%s opens the server's page", async (name, page) => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
    await renderPaywall();

    await userEvent.press(screen.getByRole("link", { name }));

    expect(openUrl).toHaveBeenLastCalledWith(`${API_URL}/legal/${page}`);
  });
});

describe("purchase", () => {
  test("an approved purchase is sent to the server and then finished", async () => {
    await renderPaywall();

    await pressButton("Subscribe");

    expect(billing.purchase).toHaveBeenCalledWith(buildAccount().id);
    expect(getReceiptRequests()).toEqual([{ store: "apple", receipt: RECEIPT }]);
    expect(billing.finishPurchase).toHaveBeenCalledWith(RECEIPT);
  });

  test("an approved purchase refreshes the limits", async () => {
    await renderPaywall();
    fakeApi.onGet("/usage").reply(200, buildUsage({ plan: "elite" }));

    await pressButton("Subscribe");

    expect(useUsageStore.getState().usage?.scenario.limit).toBe(100);
  });

  test("Continue goes back after an approved purchase", async () => {
    await renderPaywall();
    await pressButton("Subscribe");

    await pressButton("Continue");

    expect(getCurrentHref()).toBe("/");
  });

  test("nothing else can start while the payment sheet is open", async () => {
    billing.purchase.mockReturnValue(new Promise(() => undefined));
    await renderPaywall();

    await pressButton("Subscribe");

    expect(screen.getByRole("button", { name: "Waiting for the store…" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore purchase" })).toBeDisabled();
  });

  test("a cancelled purchase sends no receipt", async () => {
    billing.purchase.mockResolvedValue({ status: "cancelled" });
    await renderPaywall();

    await pressButton("Subscribe");

    expect(screen.getByText("Purchase cancelled. You weren’t charged.")).toBeOnTheScreen();
    expect(getReceiptRequests()).toEqual([]);
  });

  test("a failed purchase can be tried again", async () => {
    billing.purchase.mockRejectedValue(new Error("Card declined"));
    await renderPaywall();

    await pressButton("Subscribe");

    expect(screen.getByRole("alert")).toHaveTextContent(/That didn’t go through/);
    expect(screen.getByRole("button", { name: "Subscribe" })).toBeEnabled();
  });

  test("a pending purchase is not offered again", async () => {
    billing.purchase.mockResolvedValue({ status: "pending" });
    await renderPaywall();

    await pressButton("Subscribe");

    expect(screen.getByRole("alert")).toHaveTextContent(/Your purchase is pending/);
    expect(screen.queryByRole("button", { name: "Subscribe" })).not.toBeOnTheScreen();
  });

  test("an undelivered purchase is retried without a second payment", async () => {
    fakeApi.onPost("/billing/receipt").reply(503, buildErrorBody("store_unavailable"));
    await renderPaywall();
    await pressButton("Subscribe");
    expect(billing.finishPurchase).not.toHaveBeenCalled();
    fakeApi.onPost("/billing/receipt").reply(200, buildSubscriberAccount());

    await pressButton("Try again now");

    expect(screen.getByRole("heading", { name: "You’re Elite" })).toBeOnTheScreen();
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["receipt_in_use", 409, /Elite is on another account/],
    ["purchase_pending", 409, /Your purchase is pending/],
    ["invalid_receipt", 422, /The store couldn’t confirm that/],
    ["subscription_inactive", 422, /no longer active/],
  ] as const)("explains the refusal %s", async (code, status, expectedText) => {
    fakeApi.onPost("/billing/receipt").reply(status, buildErrorBody(code));
    await renderPaywall();

    await pressButton("Subscribe");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
  });
});

describe("restore", () => {
  test("a restored subscription grants Elite", async () => {
    billing.restore.mockResolvedValue([RECEIPT]);
    await renderPaywall();

    await pressButton("Restore purchase");

    expect(screen.getByRole("heading", { name: "You’re Elite" })).toBeOnTheScreen();
  });

  test("says when there is nothing to restore", async () => {
    await renderPaywall();

    await pressButton("Restore purchase");

    expect(screen.getByRole("alert")).toHaveTextContent(/Nothing to restore/);
  });

  test("a store error is not reported as nothing to restore", async () => {
    billing.restore.mockRejectedValue(new Error("No connection to the store"));
    await renderPaywall();

    await pressButton("Restore purchase");

    expect(screen.getByRole("alert")).toHaveTextContent(/We couldn’t check your purchases/);
  });
});
