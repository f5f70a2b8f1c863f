import { Text } from "@signal-caller/ui";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { renderScreen } from "../../test/render";
import { ResultLayout } from "./result-layout";
import { ResultSection } from "./result-section";
import type { ViewStateProps } from "./view-state";

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function renderLayout(props: ViewStateProps) {
  return renderScreen(
    <ResultLayout eyebrow="RB" headline="More carries with a lead." actions={null} {...props}>
      <ResultSection id="diagnostics" title="Diagnostics">
        <Text>Residuals</Text>
      </ResultSection>
    </ResultLayout>,
  );
}

function emitScroll(y: number) {
  return fireEvent.scroll(screen.getByTestId("result-scroll-view"), {
    nativeEvent: { contentOffset: { y } },
  });
}

function emitContentSizeChange() {
  return fireEvent(screen.getByTestId("result-scroll-view"), "contentSizeChange", 390, 2000);
}

beforeEach(() => {
  scrollTo.mockClear();
});

test("opens with the initial section expanded", async () => {
  await renderLayout({ initialViewState: { section: "diagnostics", scrollY: 0 } });

  expect(screen.getByRole("button", { name: "Diagnostics" })).toBeExpanded();
  expect(screen.getByText("Residuals")).toBeOnTheScreen();
});

test("scrolls to the initial offset once the content has a size", async () => {
  await renderLayout({ initialViewState: { section: "", scrollY: 640 } });

  await emitContentSizeChange();

  expect(scrollTo).toHaveBeenCalledWith({ y: 640, animated: false });
});

test("does not restore the offset again after scrolling", async () => {
  await renderLayout({ initialViewState: { section: "", scrollY: 640 } });
  await emitScroll(200);

  await emitContentSizeChange();

  expect(scrollTo).not.toHaveBeenCalled();
});

test("reports an expanded section immediately", async () => {
  const onViewStateChange = jest.fn();
  await renderLayout({ initialViewState: { section: "", scrollY: 300 }, onViewStateChange });

  await userEvent.press(screen.getByRole("button", { name: "Diagnostics" }));

  expect(onViewStateChange.mock.calls).toEqual([[{ section: "diagnostics", scrollY: 300 }]]);
});

test.each([
  [412.67, 413],
  [-30, 0],
])("reports the offset %p as %p when scrolling settles", async (offset, scrollY) => {
  const onViewStateChange = jest.fn();
  await renderLayout({ initialViewState: { section: "", scrollY: 100 }, onViewStateChange });

  await emitScroll(offset);

  await waitFor(() => expect(onViewStateChange).toHaveBeenCalledWith({ section: "", scrollY }));
});

test("reports a pending offset on unmount", async () => {
  const onViewStateChange = jest.fn();
  await renderLayout({ onViewStateChange });
  await emitScroll(250);

  await screen.unmount();

  expect(onViewStateChange).toHaveBeenCalledWith({ section: "", scrollY: 250 });
});
