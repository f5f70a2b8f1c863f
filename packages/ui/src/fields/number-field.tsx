import { YStack } from "tamagui";

import { useAnnouncement } from "../feedback/use-announcement";
import { Text } from "../text";
import { FONT_FAMILIES } from "../theme/fonts";
import { BaseInput, type InputProps } from "./base-input";
import { FieldFrame, useFieldStatus } from "./field-frame";

const INPUT_STYLE = {
  width: 80,
  fontFamily: FONT_FAMILIES.bold,
  fontSize: 22,
  textAlign: "right",
} as const;

interface NumberFieldProps extends InputProps {
  hint?: string;
}

/** A decimal input. Its value is the typed text; the form's schema parses it. */
export function NumberField({ hint, ...props }: NumberFieldProps) {
  const [status, focusProps] = useFieldStatus(props);
  const { label, error } = props;
  const caption = error ?? hint;
  useAnnouncement(error);
  return (
    <FieldFrame
      status={status}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      paddingVertical="$sm"
    >
      <YStack flex={1}>
        <Text variant="title">{label}</Text>
        {caption ? (
          <Text
            role={error ? "alert" : undefined}
            variant="caption"
            tone={error ? "error" : "muted"}
          >
            {caption}
          </Text>
        ) : null}
      </YStack>
      <BaseInput
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        {...props}
        {...focusProps}
        style={INPUT_STYLE}
      />
    </FieldFrame>
  );
}
