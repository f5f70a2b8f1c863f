import { darken, getContrast, toHex } from "color2k";

import { COLORS } from "./colors";

const MIN_CONTRAST_RATIO = 4.5;
const LIGHTNESS_STEP = 0.02;
const HEX_COLOR = /^#[\da-f]{6}$/i;

/**
 * Darkens `teamColor` until `onTeam` text meets WCAG AA on it.
 * Any value other than `#rrggbb` gives the turf color.
 */
export function getTeamBackground(teamColor?: string | null): string {
  let background = teamColor && HEX_COLOR.test(teamColor) ? teamColor : COLORS.dark.turf;
  while (getContrast(background, COLORS.dark.onTeam) < MIN_CONTRAST_RATIO) {
    background = toHex(darken(background, LIGHTNESS_STEP));
  }
  return background;
}
