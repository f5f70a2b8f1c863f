import Svg, { G, Path, Rect } from "react-native-svg";
import { View } from "tamagui";

import { useColors } from "../theme/use-colors";

const INTERVAL_PATH = "M11 22v20M53 22v20M11 32h42";
const BALL_PATH = "M16 32C23 19.5 41 19.5 48 32C41 44.5 23 44.5 16 32Z";
const LACES_PATH = "M26 32h12M28.5 29.4v5.2M32 29.4v5.2M35.5 29.4v5.2";

/** The app's mark: a football on an interval bar. */
export function LogoMark({ size = 64 }: { size?: number }) {
  const { brand, onBrand } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={brand} />
        <Path d={INTERVAL_PATH} stroke={onBrand} strokeWidth={4.5} strokeLinecap="round" />
        <G transform="rotate(-40 32 32)">
          <Path d={BALL_PATH} stroke={brand} strokeWidth={5} />
          <Path d={BALL_PATH} fill={onBrand} />
          <Path d={LACES_PATH} stroke={brand} strokeWidth={1.7} strokeLinecap="round" />
        </G>
      </Svg>
    </View>
  );
}
