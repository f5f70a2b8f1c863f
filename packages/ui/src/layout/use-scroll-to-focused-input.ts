import { type ComponentRef, type RefObject, useRef } from "react";
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput } from "react-native";

/** Leaves room under an input for its frame and its error. */
const BOTTOM_MARGIN = 56;

interface FocusScrollProps extends Pick<ScrollViewProps, "onLayout" | "onScroll"> {
  ref: RefObject<ComponentRef<typeof ScrollView> | null>;
}

/** Returns ScrollView props that keep its focused input in view when the keyboard shrinks it. */
export function useScrollToFocusedInput(): FocusScrollProps {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollYRef = useRef(0);

  function revealFocusedInput() {
    const scrollView = scrollViewRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    // The input may belong to a footer or to another screen.
    if (!input || !scrollView?.contains(input)) return;
    const inputBottom = input.getBoundingClientRect().bottom + BOTTOM_MARGIN;
    const overlap = inputBottom - scrollView.getBoundingClientRect().bottom;
    if (overlap > 0) scrollView.scrollTo({ y: scrollYRef.current + overlap });
  }

  return {
    ref: scrollViewRef,
    // Android reports `keyboardDidShow` before the layout has shrunk, which is too early to measure.
    onLayout: () => {
      if (Keyboard.isVisible()) revealFocusedInput();
    },
    onScroll: (event) => {
      scrollYRef.current = event.nativeEvent.contentOffset.y;
    },
  };
}
