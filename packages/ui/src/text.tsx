import { type GetProps, styled, Text as TamaguiText } from "tamagui";

import { MAX_FONT_SCALE } from "./theme/fonts";

export const Text = styled(TamaguiText, {
  // Without this, native text in a row overflows instead of wrapping.
  flexShrink: 1,
  maxFontSizeMultiplier: MAX_FONT_SCALE,

  variants: {
    variant: {
      numeral: { fontFamily: "$extraBold", fontSize: 38, lineHeight: 44, letterSpacing: -1.2 },
      display: { fontFamily: "$extraBold", fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
      headline: { fontFamily: "$bold", fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
      header: { fontFamily: "$bold", fontSize: 17, lineHeight: 22 },
      value: { fontFamily: "$bold", fontSize: 16, lineHeight: 21, fontVariant: ["tabular-nums"] },
      button: { fontFamily: "$bold", fontSize: 16, lineHeight: 20 },
      title: { fontFamily: "$semiBold", fontSize: 15, lineHeight: 20 },
      bodyStrong: { fontFamily: "$semiBold", fontSize: 14, lineHeight: 20 },
      body: { fontFamily: "$body", fontSize: 14, lineHeight: 20 },
      choice: { fontFamily: "$semiBold", fontSize: 13, lineHeight: 17 },
      captionStrong: { fontFamily: "$bold", fontSize: 12, lineHeight: 17 },
      caption: { fontFamily: "$body", fontSize: 12, lineHeight: 17 },
      footnote: { fontFamily: "$body", fontSize: 11, lineHeight: 16 },
      label: {
        fontFamily: "$bold",
        fontSize: 11,
        lineHeight: 16,
        letterSpacing: 0.8,
        textTransform: "uppercase",
      },
    },
    tone: {
      default: { color: "$text" },
      muted: { color: "$muted" },
      accent: { color: "$accent" },
      sideA: { color: "$sideA" },
      sideB: { color: "$sideB" },
      warning: { color: "$warning" },
      error: { color: "$error" },
      onAccent: { color: "$onAccent" },
      onBrand: { color: "$onBrand" },
      onGold: { color: "$onGold" },
      onTeam: { color: "$onTeam" },
    },
    isTabular: { true: { fontVariant: ["tabular-nums"] } },
  } as const,

  defaultVariants: { variant: "body", tone: "default" },
});

export type TextProps = GetProps<typeof Text>;
export type Tone = NonNullable<TextProps["tone"]>;

/** Returns the color token of `tone`, so that an icon can match adjacent text. */
export function getToneColor(tone: Tone): `$${Exclude<Tone, "default"> | "text"}` {
  return tone === "default" ? "$text" : `$${tone}`;
}

export function Heading(props: TextProps) {
  return <Text role="heading" aria-level={2} variant="title" {...props} />;
}
