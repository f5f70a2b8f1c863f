import { screen, userEvent } from "@testing-library/react-native";

import { buildRunUsage, buildUsage } from "../../test/fixtures/core";
import { getCurrentHref, renderScreen } from "../../test/render";
import { RunButton } from "./run-button";

const NO_SCENARIO_RUNS = { usage: buildUsage({ scenario: buildRunUsage(0) }) };

test("starts a run", async () => {
  const onPress = jest.fn();
  await renderScreen(<RunButton kind="scenario" onPress={onPress} />);

  await userEvent.press(screen.getByRole("button", { name: "Run Scenario" }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test("is disabled offline", async () => {
  await renderScreen(<RunButton kind="analyze" onPress={jest.fn()} />, { isOnline: false });

  expect(screen.getByRole("button", { name: "Run Analysis" })).toBeDisabled();
});

test("shows the reset time at the limit", async () => {
  jest.useFakeTimers({ now: new Date("2027-01-08T22:00:00Z") });
  await renderScreen(<RunButton kind="scenario" onPress={jest.fn()} />, NO_SCENARIO_RUNS);

  expect(screen.getByRole("button", { name: "Limit reached — resets in 7h" })).toBeDisabled();
});

test("ignores the other tool's limit", async () => {
  await renderScreen(<RunButton kind="analyze" onPress={jest.fn()} />, NO_SCENARIO_RUNS);

  expect(screen.getByRole("button", { name: "Run Analysis" })).toBeEnabled();
});

test("allows a retry at the limit", async () => {
  await renderScreen(<RunButton kind="scenario" onPress={jest.fn()} isRetry />, NO_SCENARIO_RUNS);

  expect(screen.getByRole("button", { name: "Run Scenario" })).toBeEnabled();
});

test("offers Elite to a Free user at the limit", async () => {
  await renderScreen(<RunButton kind="scenario" onPress={jest.fn()} />, NO_SCENARIO_RUNS);

  await userEvent.press(screen.getByRole("button", { name: "Get more runs with Elite" }));

  expect(getCurrentHref()).toBe("/paywall?reason=limit");
});
