import { createFont, createTamagui, createTokens } from "tamagui";

import { COLORS, type Colors } from "./colors";
import { FONT_FAMILIES } from "./fonts";
import { RADIUS, SIZE, SPACE } from "./sizes";

function createFontFamily(family: string) {
  return createFont({ family, size: { true: 14 }, lineHeight: { true: 20 } });
}

function createChoiceTheme(colors: Colors): Colors {
  return { ...colors, background: colors.raised };
}

function createSelectedChoiceTheme(colors: Colors): Colors {
  return { ...colors, background: colors.text, text: colors.background, muted: colors.background };
}

export const tamaguiConfig = createTamagui({
  fonts: {
    body: createFontFamily(FONT_FAMILIES.medium),
    semiBold: createFontFamily(FONT_FAMILIES.semiBold),
    bold: createFontFamily(FONT_FAMILIES.bold),
    extraBold: createFontFamily(FONT_FAMILIES.extraBold),
  },
  tokens: createTokens({
    space: { ...SPACE, true: SPACE.md },
    radius: { ...RADIUS, true: RADIUS.lg },
    size: { ...SIZE, true: SIZE.target },
    zIndex: { true: 0 },
  }),
  themes: {
    light: COLORS.light,
    light_choice: createChoiceTheme(COLORS.light),
    light_choice_selected: createSelectedChoiceTheme(COLORS.light),
    dark: COLORS.dark,
    dark_choice: createChoiceTheme(COLORS.dark),
    dark_choice_selected: createSelectedChoiceTheme(COLORS.dark),
  },
  settings: { defaultFont: "body", styleCompat: "react-native", defaultPosition: "relative" },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module "tamagui" {
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
