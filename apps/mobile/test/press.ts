import { screen, userEvent } from "@testing-library/react-native";

/** Waits for the control with `role` and `name`, then presses it. */
export async function pressControl(
  role: "button" | "radio" | "checkbox",
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}
