import { screen, userEvent } from "@testing-library/react-native";

import { buildScenarioResult, SCENARIO_SPEC } from "../../../test/fixtures/scenario-result";
import { renderScreen } from "../../../test/render";
import { ShareButton } from "./share-button";

async function openPreview(shareView = jest.fn()) {
  const result = buildScenarioResult({ filterLabels: ["Home"] });
  await renderScreen(<ShareButton spec={SCENARIO_SPEC} result={result} />, {
    adapters: { imageSharing: { shareView } },
  });
  await userEvent.press(screen.getByRole("button", { name: "Share as image" }));
}

test.each([
  ["answer", /Marcus Reed averaged 12.0 more points/],
  ["game count", "4 games"],
  ["interval", "+17.8"],
  ["verdict", "Likely effect"],
  ["seasons", /2024–2026/],
  ["filters", "Home"],
  ["data week", /Data through 2026 Week 17/],
  ["app name", "Signal Caller"],
  ["data credit", /Data from nflverse/],
])("the share card states the %s", async (_part, text) => {
  await openPreview();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("passes the card and its title to the sharing adapter", async () => {
  const shareView = jest.fn();
  await openPreview(shareView);

  await userEvent.press(screen.getByRole("button", { name: "Share image" }));

  expect(shareView).toHaveBeenCalledWith(expect.anything(), "Reed without Cole");
});

test("shows an error and allows a retry when sharing fails", async () => {
  await openPreview(jest.fn().mockRejectedValue(new Error("capture failed")));

  await userEvent.press(screen.getByRole("button", { name: "Share image" }));

  expect(await screen.findByRole("alert")).toHaveTextContent(/couldn’t share/);
  expect(screen.getByRole("button", { name: "Share image" })).toBeEnabled();
});
