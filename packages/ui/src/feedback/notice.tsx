import type { ReactNode } from "react";
import { View } from "react-native";
import { YStack } from "tamagui";

import type { IconComponent } from "../create-icon";
import { CircleAlertIcon, CircleCheckIcon, InfoIcon } from "../icons";
import { Card } from "../layout/card";
import { Text } from "../text";
import { useAnnouncement } from "./use-announcement";

const VARIANTS = {
  info: { card: "raised", icon: InfoIcon, iconColor: "$muted", role: "note" },
  success: { card: "accent", icon: CircleCheckIcon, iconColor: "$accent", role: "status" },
  warning: { card: "warning", icon: InfoIcon, iconColor: "$warning", role: "alert" },
  error: { card: "error", icon: CircleAlertIcon, iconColor: "$error", role: "alert" },
} as const;

interface NoticeProps {
  variant?: keyof typeof VARIANTS;
  title?: string;
  message: string;
  icon?: IconComponent;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

export function Notice({ variant = "info", title, message, icon, children }: NoticeProps) {
  const { card, iconColor, role } = VARIANTS[variant];
  const Icon = icon ?? VARIANTS[variant].icon;
  useAnnouncement(role === "note" ? undefined : message);
  return (
    <Card variant={card} gap="$md" padding={14}>
      <View accessible role={role} style={{ flexDirection: "row", gap: 10 }}>
        <Icon color={iconColor} />
        <YStack flex={1} gap="$xxs">
          {title ? <Text variant="title">{title}</Text> : null}
          <Text>{message}</Text>
        </YStack>
      </View>
      {children}
    </Card>
  );
}
