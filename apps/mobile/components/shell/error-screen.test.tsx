import { screen, userEvent } from "@testing-library/react-native";

import { renderScreen } from "../../test/render";
import { ErrorScreen } from "./error-screen";

test("offers a retry without showing the technical error", async () => {
  const retry = jest.fn();
  await renderScreen(<ErrorScreen error={new TypeError("x is undefined")} retry={retry} />);

  await userEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(retry).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/undefined/)).not.toBeOnTheScreen();
});
