import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Account } from "@signal-caller/api-client/schema";
import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createMockBilling } from "../../test/adapters";
import { fakeApi } from "../../test/fake-api";
import { buildSubscriberAccount } from "../../test/fixtures/billing";
import { SESSION_TOKEN } from "../../test/fixtures/core";
import { advanceTime, getCurrentHref, renderScreen } from "../../test/render";
import { AccountScreen } from "./account-screen";

const GOOGLE_SUBSCRIPTION: Partial<Account> = { store: "google", renewingStores: ["google"] };
const CANCELLED_SUBSCRIPTION: Partial<Account> = { willRenew: false, renewingStores: [] };

function renderSubscriber(overrides: Partial<Account> = {}, billing = createMockBilling()) {
  const account = buildSubscriberAccount(overrides);
  return renderScreen(<AccountScreen />, { account, adapters: { billing } });
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(screen.getByRole("button", { name }));
  await advanceTime(10);
}

describe("plan", () => {
  test("a Free user sees the limits and an upgrade, but nothing to manage", async () => {
    await renderScreen(<AccountScreen />);

    expect(screen.getByText("5 Scenario and 5 Analyze runs a day")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Upgrade to Elite/ })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Manage/ })).not.toBeOnTheScreen();
  });

  test.each([
    [{}, "Renews February 7, 2027"],
    [CANCELLED_SUBSCRIPTION, "Ends February 7, 2027"],
    [{ hasPaymentIssue: true }, "Ends February 7, 2027"],
  ])("a subscription with %j reads %p", async (overrides, expectedText) => {
    await renderSubscriber(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("a failed payment asks for a new payment method, not a new subscription", async () => {
    await renderSubscriber({ plan: "free", planRenewsAt: null, hasPaymentIssue: true });

    expect(screen.getByRole("alert")).toHaveTextContent(/Your last payment failed/);
    expect(screen.queryByRole("button", { name: /^Upgrade to Elite/ })).not.toBeOnTheScreen();
  });

  test("opening the screen picks up a cancellation made in the store", async () => {
    fakeApi.onPost("/billing/refresh").reply(200, buildSubscriberAccount(CANCELLED_SUBSCRIPTION));

    await renderSubscriber();

    expect(screen.getByText("Ends February 7, 2027")).toBeOnTheScreen();
  });

  test("Manage opens the store's settings and shows the change made there", async () => {
    const { adapters } = await renderSubscriber();
    fakeApi.onPost("/billing/refresh").reply(200, buildSubscriberAccount(CANCELLED_SUBSCRIPTION));

    await pressButton(/^Manage subscription/);

    expect(adapters.billing.manage).toHaveBeenCalled();
    expect(screen.getByText("Ends February 7, 2027")).toBeOnTheScreen();
  });

  test("Manage opens the web for a subscription from the other store", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
    await renderSubscriber(GOOGLE_SUBSCRIPTION);

    await pressButton(/^Manage subscription/);

    expect(openUrl).toHaveBeenCalledWith("https://play.google.com/store/account/subscriptions");
  });

  test("Manage reports a store that does not open", async () => {
    const billing = createMockBilling();
    billing.manage.mockRejectedValue(new Error("No window scene"));
    await renderSubscriber({}, billing);

    await pressButton(/^Manage subscription/);

    expect(screen.getByText("We couldn’t open the App Store.")).toBeOnTheScreen();
  });
});

test("the theme can be overridden", async () => {
  await renderScreen(<AccountScreen />);

  await userEvent.press(screen.getByRole("radio", { name: "Dark" }));

  expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
});

test("links to How the numbers work", async () => {
  await renderScreen(<AccountScreen />);

  await pressButton("How the numbers work");

  expect(getCurrentHref()).toBe("/methods");
});

test("sign-out removes the token after confirmation", async () => {
  const { adapters } = await renderScreen(<AccountScreen />);
  await pressButton("Sign out");
  expect(await adapters.tokenStore.getToken()).toBe(SESSION_TOKEN);

  await pressButton("Yes, sign out");

  expect(await adapters.tokenStore.getToken()).toBeNull();
});

describe("deletion", () => {
  test("confirming deletes the account and clears the phone", async () => {
    fakeApi.onDelete("/account").reply(204);
    const { adapters } = await renderScreen(<AccountScreen />);
    await AsyncStorage.setItem("draft", "{}");
    await pressButton("Delete my data");

    await pressButton("Delete everything");

    expect(fakeApi.history.delete.map(({ url }) => url)).toEqual(["/account"]);
    expect(await adapters.tokenStore.getToken()).toBeNull();
    expect(await AsyncStorage.getItem("draft")).toBeNull();
  });

  test("declining deletes nothing", async () => {
    await renderScreen(<AccountScreen />);
    await pressButton("Delete my data");

    await pressButton("Keep my account");

    expect(fakeApi.history.delete).toHaveLength(0);
    expect(screen.queryByText("Delete your data?")).not.toBeOnTheScreen();
  });

  test("a failure is shown and keeps the session", async () => {
    fakeApi.onDelete("/account").networkError();
    const { adapters } = await renderScreen(<AccountScreen />);
    await pressButton("Delete my data");

    await pressButton("Delete everything");

    expect(screen.getByRole("alert")).toHaveTextContent(/We can’t reach Signal Caller/);
    expect(await adapters.tokenStore.getToken()).toBe(SESSION_TOKEN);
  });

  test("an Apple subscriber is told to cancel first", async () => {
    await renderSubscriber();

    await pressButton("Delete my data");

    expect(screen.getByRole("alert")).toHaveTextContent(/Apple keeps billing you/);
  });

  test("an Apple subscriber can open the store's settings", async () => {
    const { adapters } = await renderSubscriber();
    await pressButton("Delete my data");

    await pressButton("Manage subscription");

    expect(adapters.billing.manage).toHaveBeenCalled();
  });

  test("an Apple subscriber who has cancelled gets no warning", async () => {
    await renderSubscriber(CANCELLED_SUBSCRIPTION);

    await pressButton("Delete my data");

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  test("a Google subscriber is told that the subscription will be cancelled", async () => {
    await renderSubscriber(GOOGLE_SUBSCRIPTION);

    await pressButton("Delete my data");

    expect(screen.getByText("We’ll also cancel your Google Play subscription.")).toBeOnTheScreen();
  });

  test("is disabled offline", async () => {
    await renderScreen(<AccountScreen />, { isOnline: false });

    expect(screen.getByRole("button", { name: /^Delete my data/ })).toBeDisabled();
  });
});
