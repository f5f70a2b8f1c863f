import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { Button } from "../controls/button";
import type { IconComponent } from "../create-icon";
import { CircleAlertIcon, RefreshCwIcon } from "../icons";
import { IconCircle, type IconCircleProps } from "../lists/icon-circle";
import { Heading, Text } from "../text";
import { useAnnouncement } from "./use-announcement";

interface EmptyStateProps {
  icon: IconComponent;
  title?: string;
  message: string;
  variant?: IconCircleProps["variant"];
  /** Actions, shown under the message. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  variant = "neutral",
  children,
}: EmptyStateProps) {
  return (
    <YStack alignItems="center" gap="$lg" paddingHorizontal="$lg" paddingVertical="$xxl">
      <IconCircle icon={icon} variant={variant} size="large" />
      <YStack gap={6} maxWidth={300}>
        {title ? (
          <Heading variant="header" textAlign="center">
            {title}
          </Heading>
        ) : null}
        <Text role={variant === "error" ? "alert" : undefined} tone="muted" textAlign="center">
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
