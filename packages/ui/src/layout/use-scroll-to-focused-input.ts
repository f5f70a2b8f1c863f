import { type ComponentRef, type RefObject, useEffect, useRef } from "react";
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput } from "react-native";

import { SPACE } from "../theme/sizes";

interface FocusScrollProps extends Pick<ScrollViewProps, "onScroll"> {
  ref: RefObject<ComponentRef<typeof ScrollView> | null>;
}

/** Returns ScrollView props that reveal the focused input, and its error, above the keyboard. */
export function useScrollToFocusedInput(): FocusScrollProps {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollYRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const scrollView = scrollViewRef.current;
      const input = TextInput.State.currentlyFocusedInput();
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        input?.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
          const overlap = inputY + inputHeight + SPACE.xxl - (viewportY + viewportHeight);
          if (overlap > 0) scrollView.scrollTo({ y: scrollYRef.current + overlap });
        });
      });
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    onScroll: (event) => {
      scrollYRef.current = event.nativeEvent.contentOffset.y;
    },
  };
}
