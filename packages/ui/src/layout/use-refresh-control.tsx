import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useColors } from "../theme/use-colors";

export interface RefreshProps {
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

/** Returns a themed `refreshControl` element, or undefined without `onRefresh`. */
export function useRefreshControl({
  onRefresh,
  isRefreshing = false,
}: RefreshProps): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
