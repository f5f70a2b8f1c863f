import { ActivityIndicator, StyleSheet } from "react-native";

import type { IconComponent } from "../create-icon";
import { getToneColor, Text } from "../text";
import { RADIUS, SIZE, SPACE } from "../theme/sizes";
import { useColors } from "../theme/use-colors";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { background: "accent", tone: "onAccent" },
  secondary: { background: "raised", tone: "default" },
  elite: { background: "gold", tone: "onGold" },
  danger: { background: "errorTint", tone: "error" },
  turf: { background: "brand", tone: "onBrand" },
} as const;

const DISABLED_VARIANT = { background: "raised", tone: "muted" } as const;

const SIZES = {
  regular: { minHeight: SIZE.button, textVariant: "button" },
  compact: { minHeight: SIZE.target, textVariant: "bodyStrong" },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Grows to fill a row. */
  fill?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibleName?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  fill = false,
  accessibleName = label,
}: ButtonProps) {
  const colors = useColors();
  const { background, tone } = isDisabled && !isLoading ? DISABLED_VARIANT : VARIANTS[variant];
  const { minHeight, textVariant } = SIZES[size];
  return (
    <Touchable
      label={accessibleName}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.pill, fill && styles.fill, { minHeight, backgroundColor: colors[background] }]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[tone === "default" ? "text" : tone]} />
      )}
      {Icon && !isLoading && <Icon size={18} color={getToneColor(tone)} />}
      <Text variant={textVariant} tone={tone} textAlign="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touchable is the pill itself. In an auto-width parent, Yoga would stretch an inner view
  // with `flexGrow` to the height of the screen.
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  // Buttons in a row share its free space, so that a long label does not wrap beside a short one.
  fill: { flexGrow: 1, flexShrink: 1, minWidth: "34%", paddingHorizontal: SPACE.md },
});
