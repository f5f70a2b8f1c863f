export type ColorScheme = "light" | "dark";

/** Colors that are the same in both schemes. */
const FIXED_COLORS = {
  brand: "#4fd67c",
  onBrand: "#06210f",
  gold: "#f5c84b",
  onGold: "#241b02",
  turf: "#1c6b39",
  onTeam: "#ffffff",
};

const DARK_COLORS = {
  ...FIXED_COLORS,
  background: "#0f0e0b",
  card: "#1a1915",
  raised: "#25231d",
  border: "#322f27",
  text: "#f9f8f6",
  muted: "#a8a290",
  accent: "#4fd67c",
  onAccent: "#06210f",
  accentTint: "#14301d",
  sideA: "#62a8ff",
  sideB: "#ffab4d",
  warning: "#f5c84b",
  warningTint: "#33290c",
  error: "#ff7b72",
  errorTint: "#3a1714",
  scrim: "rgba(0, 0, 0, 0.66)",
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
  ...FIXED_COLORS,
  background: "#f6f5f1",
  card: "#ffffff",
  raised: "#eeece6",
  border: "#e0ddd3",
  text: "#12110d",
  muted: "#6b6553",
  accent: "#17783a",
  onAccent: "#ffffff",
  accentTint: "#dff4e5",
  sideA: "#1c66c9",
  sideB: "#b45309",
  warning: "#7d5c00",
  warningTint: "#fcf0c8",
  error: "#c22c26",
  errorTint: "#fde8e6",
  scrim: "rgba(18, 17, 13, 0.55)",
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
