import { useThemeName } from "tamagui";

import { COLORS, type Colors, type ColorScheme } from "./colors";

/** Returns the theme's scheme, which the user can set apart from the system's. */
export function useThemeScheme(): ColorScheme {
  return useThemeName().startsWith("dark") ? "dark" : "light";
}

/** Returns the current scheme's colors as strings, for components that cannot read tokens. */
export function useColors(): Colors {
  return COLORS[useThemeScheme()];
}
