import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { YStack } from "tamagui";

import { SPACE } from "../theme/sizes";

/** Holds a screen's main action above the bottom safe-area inset. */
export function ActionBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <YStack
      gap="$md"
      paddingHorizontal="$lg"
      paddingTop="$md"
      paddingBottom={insets.bottom + SPACE.md}
      borderTopWidth={1}
      borderColor="$border"
      backgroundColor="$background"
    >
      {children}
    </YStack>
  );
}
