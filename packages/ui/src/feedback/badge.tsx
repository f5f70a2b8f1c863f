import { XStack } from "tamagui";

import type { IconComponent } from "../create-icon";
import { getToneColor, Text } from "../text";

const VARIANTS = {
  neutral: { background: "$raised", tone: "default" },
  accent: { background: "$accentTint", tone: "accent" },
  solid: { background: "$accent", tone: "onAccent" },
  warning: { background: "$warningTint", tone: "warning" },
  error: { background: "$errorTint", tone: "error" },
} as const;

export interface BadgeProps {
  label: string;
  icon?: IconComponent;
  variant?: keyof typeof VARIANTS;
}

export function Badge({ label, icon: Icon, variant = "neutral" }: BadgeProps) {
  const { background, tone } = VARIANTS[variant];
  // The outer row keeps the pill at its content's width in both a row and a column.
  return (
    <XStack maxWidth="100%" alignItems="center">
      <XStack
        flexShrink={1}
        minHeight={26}
        alignItems="center"
        gap={5}
        paddingHorizontal={10}
        paddingVertical="$xxs"
        borderRadius="$pill"
        backgroundColor={background}
      >
        {Icon && <Icon size={14} strokeWidth={2.4} color={getToneColor(tone)} />}
        <Text variant="captionStrong" tone={tone}>
          {label}
        </Text>
      </XStack>
    </XStack>
  );
}
