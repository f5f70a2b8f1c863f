import { Rect } from "react-native-svg";

interface IntervalBandProps {
  left: number;
  right: number;
  y: number;
  thickness: number;
  color: string;
}

/** The rounded ends lie inside the bounds, so an interval that excludes zero never touches it. */
export function IntervalBand({ left, right, y, thickness, color }: IntervalBandProps) {
  return (
    <Rect
      x={left}
      y={y - thickness / 2}
      width={right - left}
      height={thickness}
      rx={thickness / 2}
      fill={color}
      fillOpacity={0.45}
    />
  );
}
