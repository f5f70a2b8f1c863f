import { XStack, YStack } from "tamagui";

import { Text } from "../text";
import { BaseInput, type InputProps } from "./base-input";
import { FieldError } from "./field-error";
import { FieldFrame, useFieldStatus } from "./field-frame";

// One invisible input covers the boxes, so that paste and one-time-code autofill work.
// iOS ignores touches on a view whose opacity is 0.01 or less, and `caretHidden` would disable
// Android's paste menu.
const OVERLAY_STYLE = {
  position: "absolute",
  width: "100%",
  height: "100%",
  opacity: 0.02,
  color: "transparent",
} as const;

interface CodeFieldProps extends InputProps {
  value: string;
  onChangeText: (digits: string) => void;
  length?: number;
}

export function CodeField({ length = 6, onChangeText, ...props }: CodeFieldProps) {
  const [status, focusProps] = useFieldStatus(props);
  const cursorIndex = Math.min(props.value.length, length - 1);

  // `maxLength` is not used, because it would truncate a pasted "123 456" before this filter.
  function handleChangeText(text: string) {
    const digits = text.replace(/\D/g, "").slice(0, length);
    if (digits !== props.value) onChangeText(digits);
  }

  return (
    <YStack gap="$md">
      <YStack>
        <XStack gap="$sm" aria-hidden>
          {Array.from({ length }, (_, index) => (
            <FieldFrame
              key={index}
              status={status === "focused" && index !== cursorIndex ? "idle" : status}
              flex={1}
              minHeight={58}
              alignItems="center"
              justifyContent="center"
              paddingHorizontal={0}
              borderRadius="$md"
            >
              <Text variant="headline">{props.value[index]}</Text>
            </FieldFrame>
          ))}
        </XStack>
        <BaseInput
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          {...props}
          {...focusProps}
          onChangeText={handleChangeText}
          style={OVERLAY_STYLE}
        />
      </YStack>
      <FieldError message={props.error} />
    </YStack>
  );
}
