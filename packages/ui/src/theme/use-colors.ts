import { useThemeName } from "tamagui";

import { COLORS, type Colors } from "./colors";

/** Returns the current scheme's colors as strings, for components that cannot read tokens. */
export function useColors(): Colors {
  return useThemeName().startsWith("dark") ? COLORS.dark : COLORS.light;
}
