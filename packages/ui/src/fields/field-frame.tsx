import { useState } from "react";
import { styled, YStack } from "tamagui";

import type { InputProps } from "./base-input";

export const FieldFrame = styled(YStack, {
  paddingHorizontal: "$lg",
  borderRadius: "$lg",
  borderWidth: 1.5,
  backgroundColor: "$card",

  variants: {
    status: {
      idle: { borderColor: "$border" },
      focused: { borderColor: "$accent" },
      invalid: { borderColor: "$error" },
    },
  } as const,
});

type FieldStatus = "idle" | "focused" | "invalid";
type FocusProps = Pick<InputProps, "onFocus" | "onBlur">;

/** Returns the `FieldFrame` status of an input, and the input props that track its focus. */
export function useFieldStatus({
  error,
  onFocus,
  onBlur,
}: FocusProps & Pick<InputProps, "error">): [FieldStatus, FocusProps] {
  const [focusStatus, setFocusStatus] = useState<FieldStatus>("idle");
  const focusProps: FocusProps = {
    onFocus: (event) => {
      setFocusStatus("focused");
      onFocus?.(event);
    },
    onBlur: (event) => {
      setFocusStatus("idle");
      onBlur?.(event);
    },
  };
  return [error ? "invalid" : focusStatus, focusProps];
}
