import { clsx } from "clsx";
import type { ThemeName } from "tamagui";

/** Returns the sub-theme of a chip or segment. The selected sub-theme inverts its colors. */
export function getChoiceTheme(isSelected: boolean): ThemeName {
  return clsx("choice", { selected: isSelected }).replace(" ", "_") as ThemeName;
}
