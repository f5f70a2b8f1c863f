import type { ReactNode } from "react";
import { View, XStack, YStack } from "tamagui";

import { Heading } from "../text";
import { SPACE } from "../theme/sizes";

interface SectionLabelProps {
  action?: ReactNode;
  children: ReactNode;
}

export function SectionLabel({ action, children }: SectionLabelProps) {
  // The negative margin fits the action's 44-point target into the height of a plain label.
  return (
    <XStack
      alignItems="center"
      justifyContent="space-between"
      gap="$md"
      marginVertical={action ? -SPACE.md : 0}
    >
      <Heading variant="label" tone="muted">
        {children}
      </Heading>
      {action && <View>{action}</View>}
    </XStack>
  );
}

interface SectionProps extends SectionLabelProps {
  label: string;
}

export function Section({ label, action, children }: SectionProps) {
  return (
    <YStack gap="$sm" paddingTop="$xs">
      <SectionLabel action={action}>{label}</SectionLabel>
      {children}
    </YStack>
  );
}
