import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Touchable } from "../controls/touchable";
import type { IconComponent } from "../create-icon";
import { Badge, type BadgeProps } from "../feedback/badge";
import { ChevronDownIcon, ChevronUpIcon } from "../icons";
import { Text } from "../text";
import { Card } from "./card";

interface CollapsibleProps {
  title: string;
  isExpanded: boolean;
  onToggle: () => void;
  icon?: IconComponent;
  /** Shown beside the title, and appended to the accessible name. */
  badge?: BadgeProps;
  /** `row` omits the card, for use inside a `ListCard`. */
  variant?: "card" | "row";
  children: ReactNode;
}

export function Collapsible({
  title,
  isExpanded,
  onToggle,
  icon: Icon,
  badge,
  variant = "card",
  children,
}: CollapsibleProps) {
  const ChevronIcon = isExpanded ? ChevronUpIcon : ChevronDownIcon;
  const Frame = variant === "card" ? Card : YStack;
  return (
    <Frame gap={0} paddingVertical={0}>
      <Touchable
        label={badge ? `${title}, ${badge.label}` : title}
        aria-expanded={isExpanded}
        onPress={onToggle}
      >
        <XStack minHeight="$row" alignItems="center" gap={10} paddingVertical="$sm">
          {Icon && <Icon size={18} color="$muted" />}
          <Text variant="title" flexGrow={1}>
            {title}
          </Text>
          {badge && <Badge {...badge} />}
          <ChevronIcon size={18} color="$muted" />
        </XStack>
      </Touchable>
      {isExpanded && (
        <YStack gap="$md" paddingBottom="$lg">
          {children}
        </YStack>
      )}
    </Frame>
  );
}
