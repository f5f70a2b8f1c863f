import { screen, userEvent } from "@testing-library/react-native";

import { fakeApi } from "../../test/fake-api";
import { CATALOG } from "../../test/fixtures/core";
import { renderScreen } from "../../test/render";
import { MethodsScreen } from "./methods-screen";

test("explains the verdicts without the server", async () => {
  fakeApi.onGet("/catalog").networkError();

  await renderScreen(<MethodsScreen />);

  expect(screen.getByText("One side has fewer than 4 games.")).toBeOnTheScreen();
});

test("credits the data", async () => {
  await renderScreen(<MethodsScreen />);

  expect(screen.getByText(/^Data from nflverse \(CC BY 4.0\), modified/)).toBeOnTheScreen();
});

test("shows the dataset's last-updated week", async () => {
  await renderScreen(<MethodsScreen />);

  expect(await screen.findByText(CATALOG.freshness.label)).toBeOnTheScreen();
});

test("the scoring rules open on request", async () => {
  await renderScreen(<MethodsScreen />);

  await userEvent.press(screen.getByRole("button", { name: "Fantasy scoring" }));

  expect(screen.getByLabelText("Passing touchdown: 4")).toBeOnTheScreen();
});
