import { XStack } from "tamagui";

import type { IconComponent } from "../create-icon";
import { Text } from "../text";

interface BannerProps {
  message: string;
  icon: IconComponent;
}

/** A full-width strip for a condition that affects the whole screen. */
export function Banner({ message, icon: Icon }: BannerProps) {
  return (
    <XStack
      alignItems="center"
      gap={10}
      paddingHorizontal="$lg"
      paddingVertical="$sm"
      backgroundColor="$warningTint"
    >
      <Icon size={16} color="$warning" />
      <Text role="status" aria-live="polite" variant="choice" tone="warning">
        {message}
      </Text>
    </XStack>
  );
}
