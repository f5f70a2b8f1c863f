import { transparentize } from "color2k";
import type { ComponentRef, Ref } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";

import { FONT_FAMILIES, MAX_FONT_SCALE } from "../theme/fonts";
import { SIZE } from "../theme/sizes";
import { useColors, useThemeScheme } from "../theme/use-colors";

// iOS makes the selection translucent by itself. Android draws the color as given, hiding the text.
const SELECTION_TRANSPARENCY = Platform.OS === "android" ? 0.65 : 0;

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
  const scheme = useThemeScheme();
  return (
    <TextInput
      aria-label={label}
      accessibilityHint={error}
      placeholderTextColor={colors.muted}
      selectionColor={transparentize(colors.accent, SELECTION_TRANSPARENCY)}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        {
          minHeight: SIZE.target,
          padding: 0,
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
