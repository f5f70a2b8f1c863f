import { ActivityIndicator } from "react-native";
import { XStack } from "tamagui";

import type { IconComponent } from "../create-icon";
import { getToneColor, Text } from "../text";
import { useColors } from "../theme/use-colors";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { background: "$accent", tone: "onAccent" },
  secondary: { background: "$raised", tone: "default" },
  elite: { background: "$gold", tone: "onGold" },
  danger: { background: "$errorTint", tone: "error" },
  ghost: { background: "transparent", tone: "muted" },
  turf: { background: "$brand", tone: "onBrand" },
} as const;

const DISABLED_VARIANT = { background: "$raised", tone: "muted" } as const;

const SIZES = {
  regular: { minHeight: "$button", textVariant: "button" },
  compact: { minHeight: "$target", textVariant: "bodyStrong" },
} as const;

// Buttons in a row share its free space, so that a long label does not wrap beside a short one.
const FILL_STYLE = { flexGrow: 1, flexShrink: 1, minWidth: "34%" } as const;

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
      style={fill && FILL_STYLE}
    >
      <XStack
        flexGrow={1}
        minHeight={minHeight}
        alignItems="center"
        justifyContent="center"
        gap="$sm"
        paddingHorizontal={fill ? "$md" : 20}
        paddingVertical="$xs"
        borderRadius="$pill"
        backgroundColor={background}
      >
        {isLoading && (
          <ActivityIndicator aria-hidden color={colors[tone === "default" ? "text" : tone]} />
        )}
        {Icon && !isLoading && <Icon size={18} color={getToneColor(tone)} />}
        <Text variant={textVariant} tone={tone} textAlign="center">
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
