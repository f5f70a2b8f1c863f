import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Shrinks a full-window layout to the area above the keyboard. */
export function KeyboardFrame({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  // Edge-to-edge Android does not resize the window, so both platforms need padding.
  // The offset lets the keyboard cover the bottom inset that the content already has.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
