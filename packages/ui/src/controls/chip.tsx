import type { ReactNode } from "react";
import { XStack } from "tamagui";

import type { IconComponent } from "../create-icon";
import { playSelectionHaptic } from "../haptics";
import { getToneColor, Text } from "../text";
import { getChoiceTheme } from "../theme/choice-theme";
import { SIZE } from "../theme/sizes";
import { Touchable } from "./touchable";

const CHIP_HEIGHT = 38;
const TARGET_STYLE = {
  maxWidth: "100%",
  paddingVertical: (SIZE.target - CHIP_HEIGHT) / 2,
} as const;

const VARIANTS = {
  neutral: { background: "$background", tone: "default" },
  elite: { background: "$warningTint", tone: "warning" },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: "button" | "radio" | "checkbox";
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibleName?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = "button",
  icon: Icon,
  trailingIcon: TrailingIcon,
  variant = "neutral",
  isDisabled = false,
  accessibleName = label,
}: ChipProps) {
  const { background, tone } = VARIANTS[variant];

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      label={accessibleName}
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={TARGET_STYLE}
    >
      <XStack
        theme={getChoiceTheme(isSelected)}
        minHeight={CHIP_HEIGHT}
        minWidth="$target"
        alignItems="center"
        justifyContent="center"
        gap={6}
        paddingHorizontal={14}
        paddingVertical="$xs"
        borderRadius="$pill"
        backgroundColor={background}
        opacity={isDisabled ? 0.45 : 1}
      >
        {Icon && <Icon size={14} color={getToneColor(tone)} />}
        <Text variant="choice" tone={tone}>
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon size={14} color={getToneColor(tone)} />}
      </XStack>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  role?: "group" | "radiogroup";
  children: ReactNode;
}

export function ChipGroup({ label, role = "group", children }: ChipGroupProps) {
  return (
    <XStack role={role} aria-label={label} flexWrap="wrap" columnGap="$sm" rowGap="$xxs">
      {children}
    </XStack>
  );
}
