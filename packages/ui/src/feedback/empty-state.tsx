import type { ReactNode } from "react";
import { Circle, YStack } from "tamagui";

import { Button } from "../controls/button";
import type { IconComponent } from "../create-icon";
import { CircleAlertIcon, RefreshCwIcon } from "../icons";
import { Heading, Text } from "../text";
import { useAnnouncement } from "./use-announcement";

const VARIANTS = {
  neutral: { background: "$raised", iconColor: "$muted", role: undefined },
  elite: { background: "$warningTint", iconColor: "$warning", role: undefined },
  error: { background: "$errorTint", iconColor: "$error", role: "alert" },
} as const;

interface EmptyStateProps {
  icon: IconComponent;
  title?: string;
  message: string;
  variant?: keyof typeof VARIANTS;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  variant = "neutral",
  children,
}: EmptyStateProps) {
  const { background, iconColor, role } = VARIANTS[variant];
  return (
    <YStack alignItems="center" gap="$lg" paddingHorizontal="$lg" paddingVertical="$xxl">
      <Circle size={64} backgroundColor={background}>
        <Icon size={28} color={iconColor} />
      </Circle>
      <YStack gap={6} maxWidth={300}>
        {title ? (
          <Heading variant="header" textAlign="center">
            {title}
          </Heading>
        ) : null}
        <Text role={role} tone="muted" textAlign="center">
          {message}
        </Text>
      </YStack>
      {children}
    </YStack>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = "That didn’t load", message, onRetry }: ErrorStateProps) {
  useAnnouncement(message);
  return (
    <EmptyState variant="error" icon={CircleAlertIcon} title={title} message={message}>
      <Button
        variant="secondary"
        size="compact"
        icon={RefreshCwIcon}
        label="Try again"
        onPress={onRetry}
      />
    </EmptyState>
  );
}
