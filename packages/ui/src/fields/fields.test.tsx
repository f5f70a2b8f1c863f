import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { renderWithTheme } from "../../test/render";
import { CodeField } from "./code-field";
import { SearchField } from "./search-field";
import { TextField } from "./text-field";

test("a code field keeps the first six digits of pasted text", async () => {
  const onChangeText = jest.fn();
  await renderWithTheme(<CodeField label="Code" value="" onChangeText={onChangeText} />);

  await fireEvent.changeText(screen.getByLabelText("Code"), "Code: 482 913, valid for 10 minutes");

  expect(onChangeText).toHaveBeenCalledWith("482913");
});

test("a search field's clear button empties it", async () => {
  const onChangeText = jest.fn();
  await renderWithTheme(<SearchField label="Search" value="Wil" onChangeText={onChangeText} />);

  await userEvent.press(screen.getByRole("button", { name: "Clear text" }));

  expect(onChangeText).toHaveBeenCalledWith("");
});

test("a text field's error replaces its hint", async () => {
  await renderWithTheme(
    <TextField label="Title" hint="Up to 80 characters" error="Enter a title" />,
  );

  expect(screen.getByRole("alert")).toHaveTextContent("Enter a title");
  expect(screen.queryByText("Up to 80 characters")).not.toBeOnTheScreen();
});
