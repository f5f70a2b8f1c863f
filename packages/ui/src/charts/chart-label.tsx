import { Text } from "../text";

/** That of the `footnote` text variant. */
const FONT_SIZE = 11;
const MAX_FONT_SCALE = 1.3;
/** An upper bound on Montserrat's mean advance width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.68;

export const LABEL_HEIGHT = 18;

/** Returns a width that fits `text` at the largest font scale that chart labels allow. */
export function getLabelWidth(text: string): number {
  return Math.ceil(text.length * FONT_SIZE * MAX_FONT_SCALE * CHARACTER_WIDTH_RATIO);
}

interface ChartLabelProps {
  text: string;
  /** The label's center, or its right edge when `align` is "right". */
  x: number;
  top: number;
  align?: "center" | "right";
}

export function ChartLabel({ text, x, top, align = "center" }: ChartLabelProps) {
  const width = getLabelWidth(text);
  return (
    <Text
      variant="footnote"
      tone="muted"
      position="absolute"
      top={top}
      left={align === "center" ? x - width / 2 : x - width}
      width={width}
      textAlign={align}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {text}
    </Text>
  );
}
