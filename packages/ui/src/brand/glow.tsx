import { useId } from "react";
import Svg, { Defs, Ellipse, RadialGradient, Stop } from "react-native-svg";
import { View } from "tamagui";

import { useColors } from "../theme/use-colors";

const CENTERS = {
  accent: { cx: "18%", cy: "28%" },
  warning: { cx: "50%", cy: "6%" },
} as const;

/** A soft radial backdrop for a `Screen`. */
export function Glow({ tone }: { tone: keyof typeof CENTERS }) {
  const color = useColors()[`${tone}Tint`];
  const gradientId = useId();
  return (
    <View aria-hidden position="absolute" inset={0} pointerEvents="none">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={1} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse {...CENTERS[tone]} rx="95%" ry="36%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
