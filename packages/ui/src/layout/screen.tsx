import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { YStack } from "tamagui";

import { ActionBar } from "./action-bar";
import { KeyboardFrame } from "./keyboard-frame";
import { ScrollArea } from "./scroll-area";
import type { RefreshProps } from "./use-refresh-control";

interface ScreenProps extends RefreshProps {
  header?: ReactNode;
  banner?: ReactNode;
  footer?: ReactNode;
  backdrop?: ReactNode;
  /** False gives an unpadded flex area, for content that scrolls by itself. */
  scrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  banner,
  footer,
  backdrop,
  scrollable = true,
  children,
  ...refreshProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <YStack flex={1} backgroundColor="$background">
      {backdrop}
      <KeyboardFrame>
        <YStack
          flex={1}
          paddingTop={insets.top}
          paddingLeft={insets.left}
          paddingRight={insets.right}
        >
          {header}
          {banner}
          <YStack flex={1}>
            {scrollable ? (
              <ScrollArea hasBottomInset={!footer} {...refreshProps}>
                {children}
              </ScrollArea>
            ) : (
              children
            )}
          </YStack>
          {footer && <ActionBar>{footer}</ActionBar>}
        </YStack>
      </KeyboardFrame>
    </YStack>
  );
}
