import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions, View } from "react-native";

import { SPACE } from "../theme/sizes";

/** The screen padding, card padding and card border on both sides of a chart. */
const CARD_INSETS = 2 * (SPACE.lg + SPACE.lg + 1);

interface ChartFrameProps {
  /** What a screen reader says in place of the chart. */
  summary: string;
  children: (width: number) => ReactNode;
}

/** Measures the available width. The first render assumes a full-width card, to avoid a layout shift. */
export function ChartFrame({ summary, children }: ChartFrameProps) {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - CARD_INSETS);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <View accessible role="img" aria-label={summary} onLayout={handleLayout}>
      {children(width)}
    </View>
  );
}
