import { screen, userEvent } from "@testing-library/react-native";

import { fakeApi } from "../../test/fake-api";
import { buildPlayer, buildRunUsage, buildUsage } from "../../test/fixtures/core";
import { getCurrentHref, renderApp, renderScreen } from "../../test/render";
import { HomeScreen } from "./home-screen";

test("shows the remaining runs", async () => {
  await renderScreen(<HomeScreen />, { usage: buildUsage({ analyze: buildRunUsage(3) }) });

  expect(screen.getByRole("progressbar", { name: "Analyze runs left" })).toHaveAccessibilityValue({
    now: 3,
    max: 5,
  });
  expect(screen.getByText("3/5")).toBeOnTheScreen();
});

test("shows the time until the reset", async () => {
  jest.useFakeTimers({ now: new Date("2027-01-08T22:00:00Z") });
  await renderScreen(<HomeScreen />);

  expect(screen.getByText("Resets in 7h")).toBeOnTheScreen();
});

test("says when a limit is reached", async () => {
  await renderScreen(<HomeScreen />, { usage: buildUsage({ scenario: buildRunUsage(0) }) });

  expect(screen.getByText("0/5")).toBeOnTheScreen();
  expect(screen.getByText("Limit reached")).toBeOnTheScreen();
});

test.each([
  [/^New Scenario/, "/scenario/new"],
  [/^Ask in plain English/, "/ask"],
  [/^New Analysis/, "/analyze/new"],
  [/^Upgrade to Elite/, "/paywall?reason=upgrade"],
])("%s opens %s", async (name, expectedHref) => {
  await renderScreen(<HomeScreen />);

  await userEvent.press(screen.getByRole("button", { name }));

  expect(getCurrentHref()).toBe(expectedHref);
});

test.each(["free", "elite"] as const)("shows example questions on the %s plan", async (plan) => {
  const question = "Does Wilson score more in domes?";
  fakeApi.onGet("/ask/examples").reply(200, [{ question, player: buildPlayer() }]);

  await renderScreen(<HomeScreen />, { plan });

  expect(await screen.findByRole("button", { name: question })).toBeOnTheScreen();
});

test("an Elite user sees saved items in place of the upgrade card", async () => {
  await renderScreen(<HomeScreen />, { plan: "elite" });

  expect(screen.getByRole("heading", { name: "Recently saved" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Upgrade to Elite/ })).not.toBeOnTheScreen();
});

test("an offline start shows the banner in place of run counts", async () => {
  await renderScreen(<HomeScreen />, { isOnline: false, usage: null });

  expect(screen.getByText("Offline")).toBeOnTheScreen();
  expect(screen.getByText("Your runs will show when you’re back online.")).toBeOnTheScreen();
});

test("Try again loads the run counts after a failure", async () => {
  fakeApi.onGet("/usage").networkError();
  await renderApp("/", { usage: null });
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  fakeApi.onGet("/usage").reply(200, buildUsage({ scenario: buildRunUsage(2) }));

  await userEvent.press(retryButton);

  expect(await screen.findByText("2/5")).toBeOnTheScreen();
});
