import { mix } from "color2k";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { getTeamBackground } from "../theme/team-color";

const SHADE_WEIGHT = 0.55;
const END_POINTS = { vertical: { x: 0.5, y: 1 }, diagonal: { x: 0.75, y: 1 } } as const;

interface TeamGradientProps {
  color?: string | null;
  /** `vertical` has a uniform top edge, which joins a solid bar above it without a seam. */
  variant?: keyof typeof END_POINTS;
}

/** Fills its parent with a gradient on which `onTeam` text is legible. */
export function TeamGradient({ color, variant = "diagonal" }: TeamGradientProps) {
  const background = getTeamBackground(color);
  const end = END_POINTS[variant];
  return (
    <LinearGradient
      colors={[background, mix(background, "black", SHADE_WEIGHT)]}
      start={{ x: 1 - end.x, y: 0 }}
      end={end}
      style={StyleSheet.absoluteFill}
    />
  );
}
