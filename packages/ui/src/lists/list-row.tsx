import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Touchable } from "../controls/touchable";
import type { IconComponent } from "../create-icon";
import { playSelectionHaptic } from "../haptics";
import { CheckIcon, ChevronRightIcon } from "../icons";
import { Text } from "../text";

const VARIANTS = {
  default: { textVariant: "title", tone: "default", iconColor: "$muted" },
  plain: { textVariant: "body", tone: "default", iconColor: "$muted" },
  danger: { textVariant: "title", tone: "error", iconColor: "$error" },
} as const;

interface RowContentProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconComponent;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

function RowContent({
  title,
  subtitle,
  icon: Icon,
  leading,
  value,
  trailing,
  hasChevron,
  isSelected,
  variant = "default",
  isDisabled,
}: RowContentProps) {
  const { textVariant, tone, iconColor } = VARIANTS[variant];
  return (
    <XStack minHeight="$row" alignItems="center" gap={10} paddingVertical="$md">
      {leading}
      {Icon && <Icon size={18} color={isDisabled ? "$muted" : iconColor} />}
      <YStack flex={1} gap={typeof subtitle === "string" ? "$xxs" : "$xs"}>
        <Text variant={textVariant} tone={isDisabled ? "muted" : tone}>
          {title}
        </Text>
        {typeof subtitle === "string" ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </YStack>
      {value ? (
        <Text tone="muted" textAlign="right" maxWidth="50%">
          {value}
        </Text>
      ) : null}
      {trailing}
      {isSelected && <CheckIcon color="$accent" strokeWidth={2.5} />}
      {hasChevron && <ChevronRightIcon size={18} color="$muted" />}
    </XStack>
  );
}

export interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  role?: "button" | "link" | "radio" | "checkbox";
  /** A separate control beside the row's own touch target. */
  action?: ReactNode;
  /** Defaults to the row's title, subtitle and value. */
  accessibleName?: string;
}

function getAccessibleName({ title, subtitle, value }: RowContentProps): string {
  return [title, subtitle, value].filter((part) => typeof part === "string").join(", ");
}

export function ListRow({
  onPress,
  role = "button",
  action,
  accessibleName,
  ...content
}: ListRowProps) {
  const isChoice = role === "radio" || role === "checkbox";
  const isNavigation =
    !isChoice && content.isSelected === undefined && !content.trailing && !action;

  function handlePress() {
    if (isChoice) playSelectionHaptic();
    onPress?.();
  }

  return (
    <XStack alignItems="center" gap="$xs">
      {onPress ? (
        <Touchable
          fill
          label={accessibleName ?? getAccessibleName(content)}
          role={role}
          aria-checked={isChoice ? Boolean(content.isSelected) : undefined}
          disabled={content.isDisabled}
          onPress={handlePress}
        >
          <RowContent hasChevron={isNavigation} {...content} />
        </Touchable>
      ) : (
        <YStack flex={1}>
          <RowContent {...content} />
        </YStack>
      )}
      {action}
    </XStack>
  );
}
