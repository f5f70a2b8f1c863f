import type { ComponentRef, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { FONT_FAMILIES } from "../theme/fonts";
import { SIZE } from "../theme/sizes";
import { useColors } from "../theme/use-colors";

export interface InputProps extends Omit<TextInputProps, "style"> {
  /** The accessible name. */
  label: string;
  error?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** An unframed text input. The enclosing `FieldFrame` draws the focus and error states. */
export function BaseInput({
  label,
  error,
  style,
  ...props
}: InputProps & Pick<TextInputProps, "style">) {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      accessibilityHint={error}
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      style={[
        {
          minWidth: 0,
          minHeight: SIZE.target,
          padding: 0,
          outlineWidth: 0,
          outlineStyle: "solid",
          color: colors.text,
          fontFamily: FONT_FAMILIES.medium,
          fontSize: 16,
        },
        style,
      ]}
      {...props}
    />
  );
}
