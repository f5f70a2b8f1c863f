import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { renderWithTheme } from "../../test/render";
import { Button } from "../controls/button";
import { Text } from "../text";
import { ConfirmDialog } from "./confirm-dialog";
import { FullScreenModal } from "./full-screen-modal";
import { Sheet } from "./sheet";
import { useToast } from "./toast";

function pressAndroidBack() {
  const [modal] = screen.container.queryAll((element) => element.type === "Modal");
  if (!modal) throw new Error("no Modal is rendered");
  return fireEvent(modal, "requestClose");
}

function ToastButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast("Saved")} />;
}

afterEach(() => {
  jest.useRealTimers();
});

describe.each([
  ["Sheet", Sheet],
  ["FullScreenModal", FullScreenModal],
])("%s", (_name, Overlay) => {
  test("has no content while closed", async () => {
    await renderWithTheme(
      <Overlay isOpen={false} onClose={jest.fn()} title="Filters">
        <Text>Venue</Text>
      </Overlay>,
    );

    expect(screen.queryByText("Venue", { includeHiddenElements: true })).toBeNull();
  });

  test("dismisses the keyboard of the screen beneath it", async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

    await renderWithTheme(
      <Overlay isOpen onClose={jest.fn()} title="Filters">
        <Text>Venue</Text>
      </Overlay>,
    );

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test("closes on the Android back button", async () => {
    const onClose = jest.fn();
    await renderWithTheme(
      <Overlay isOpen onClose={onClose} title="Filters">
        <Text>Venue</Text>
      </Overlay>,
    );

    await pressAndroidBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

test("a loading confirmation dialog ignores the Android back button", async () => {
  const onCancel = jest.fn();
  await renderWithTheme(
    <ConfirmDialog
      isOpen
      isLoading
      title="Delete?"
      message="This is permanent."
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
  );

  await pressAndroidBack();

  expect(onCancel).not.toHaveBeenCalled();
});

test("a toast disappears after its duration", async () => {
  jest.useFakeTimers();
  await renderWithTheme(<ToastButton />);
  await fireEvent.press(screen.getByRole("button", { name: "Save" }));
  expect(screen.getByRole("status")).toHaveTextContent("Saved");

  await act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByRole("status")).not.toBeOnTheScreen();
});
