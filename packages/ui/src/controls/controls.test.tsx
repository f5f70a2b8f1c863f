import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { renderWithTheme } from "../../test/render";
import { COLORS } from "../theme/colors";
import { Button } from "./button";
import { Chip } from "./chip";
import { SegmentedControl } from "./segmented-control";
import { RangeSlider, Slider } from "./slider";

test.each([{ isDisabled: true }, { isLoading: true }])(
  "a button with %p ignores presses",
  async (props) => {
    const onPress = jest.fn();
    await renderWithTheme(<Button label="Run" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole("button", { name: "Run" }));

    expect(onPress).not.toHaveBeenCalled();
  },
);

test("a selected chip is checked and has inverted text", async () => {
  await renderWithTheme(<Chip role="checkbox" label="Home" isSelected onPress={jest.fn()} />);

  expect(screen.getByRole("checkbox", { name: "Home" })).toBeChecked();
  expect(screen.getByText("Home")).toHaveStyle({
    color: COLORS.dark.background,
    fontFamily: "Montserrat_600SemiBold",
  });
});

test("a segmented control reports the pressed option", async () => {
  const onChange = jest.fn();
  const options = [
    { value: 2, label: "Two" },
    { value: 3, label: "Three" },
  ];
  await renderWithTheme(
    <SegmentedControl label="Degree" options={options} value={2} onChange={onChange} />,
  );

  await userEvent.press(screen.getByRole("radio", { name: "Three" }));

  expect(onChange).toHaveBeenCalledWith(3);
});

test("a slider removes floating-point error from a dragged value", async () => {
  const onChange = jest.fn();
  await renderWithTheme(
    <Slider label="Mix" value={0} min={0} max={1} step={0.1} onChange={onChange} />,
  );

  await fireEvent(screen.getByLabelText("Mix"), "valueChange", 0.30000001192092896);

  expect(onChange).toHaveBeenCalledWith(0.3);
});

test("a range slider's step button moves one bound", async () => {
  const onChange = jest.fn();
  await renderWithTheme(
    <RangeSlider label="Weeks" value={[3, 9]} min={1} max={18} onChange={onChange} />,
  );

  await userEvent.press(screen.getByRole("button", { name: "Increase Weeks to" }));

  expect(onChange).toHaveBeenCalledWith([3, 10]);
});

test("a range slider's bounds cannot cross", async () => {
  await renderWithTheme(
    <RangeSlider label="Weeks" value={[9, 9]} min={1} max={18} onChange={jest.fn()} />,
  );

  expect(screen.getByRole("button", { name: "Increase Weeks from" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Decrease Weeks to" })).toBeDisabled();
});
