import type { LucideIcon } from "lucide-react-native";
import type { ComponentType } from "react";
import { useTheme, View } from "tamagui";

import type { ColorName } from "./theme/colors";

interface IconProps {
  size?: number;
  color?: `$${ColorName}`;
  strokeWidth?: number;
}

export type IconComponent = ComponentType<IconProps>;

/** Wraps `Glyph` so that it takes a color token and is hidden from screen readers. */
export function createIcon(Glyph: LucideIcon): IconComponent {
  return function Icon({ size = 20, color = "$text", strokeWidth = 2 }: IconProps) {
    const theme = useTheme();
    const colorName = color.slice(1) as ColorName;
    return (
      <View aria-hidden>
        <Glyph size={size} color={theme[colorName].val} strokeWidth={strokeWidth} />
      </View>
    );
  };
}
