import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "../theme/sizes";
import { type RefreshProps, useRefreshControl } from "./use-refresh-control";
import { useScrollToFocusedInput } from "./use-scroll-to-focused-input";

interface ScrollAreaProps extends RefreshProps {
  /** False when an action bar below already applies the bottom safe-area inset. */
  hasBottomInset: boolean;
  children: ReactNode;
}

export function ScrollArea({ hasBottomInset, children, ...refreshProps }: ScrollAreaProps) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(refreshProps);
  const focusScrollProps = useScrollToFocusedInput();
  return (
    <ScrollView
      {...focusScrollProps}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{
        flexGrow: 1,
        gap: SPACE.md,
        paddingHorizontal: SPACE.lg,
        paddingTop: SPACE.sm,
        paddingBottom: SPACE.lg + (hasBottomInset ? insets.bottom : 0),
      }}
    >
      {children}
    </ScrollView>
  );
}
