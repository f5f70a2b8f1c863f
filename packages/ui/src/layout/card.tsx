import type { ReactNode } from "react";
import { type GetProps, styled, XStack, YStack } from "tamagui";

import { Touchable } from "../controls/touchable";
import { Heading, Text } from "../text";

export const Card = styled(YStack, {
  gap: "$sm",
  padding: "$lg",
  borderRadius: "$lg",
  borderWidth: 1,

  variants: {
    variant: {
      outlined: { backgroundColor: "$card", borderColor: "$border" },
      raised: { backgroundColor: "$raised", borderColor: "$raised" },
      accent: { backgroundColor: "$accentTint", borderColor: "$accentTint" },
      warning: { backgroundColor: "$warningTint", borderColor: "$warningTint" },
      error: { backgroundColor: "$errorTint", borderColor: "$errorTint" },
    },
  } as const,

  defaultVariants: { variant: "outlined" },
});

interface CardHeaderProps {
  title: string;
  caption: string;
}

export function CardHeader({ title, caption }: CardHeaderProps) {
  return (
    <XStack flexWrap="wrap" alignItems="baseline" justifyContent="space-between" columnGap="$md">
      <Heading>{title}</Heading>
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
    </XStack>
  );
}

interface PressableCardProps {
  label: string;
  onPress: () => void;
  variant?: GetProps<typeof Card>["variant"];
  fill?: boolean;
  children: ReactNode;
}

export function PressableCard({ variant = "outlined", children, ...props }: PressableCardProps) {
  return (
    <Touchable {...props}>
      <Card variant={variant} flexGrow={1} gap="$xs" padding={14}>
        {children}
      </Card>
    </Touchable>
  );
}
