import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** Returns true on a narrow phone or at a large text size, where rows should stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** Returns true on a short phone or at a large text size, where decoration should be omitted. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
