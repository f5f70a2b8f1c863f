import { scaleLinear } from "d3-scale";
import { View } from "react-native";
import Svg, { Circle, Line, Rect } from "react-native-svg";

import { useColors } from "../theme/use-colors";
import { ChartFrame } from "./chart-frame";
import { ChartLabel, getLabelWidth, LABEL_HEIGHT } from "./chart-label";
import { IntervalBand } from "./interval-band";
import { separateLabels } from "./label-layout";

const ZERO_LABEL = "No change";
const REGULAR = { height: 30, inset: 34, trackThickness: 4, bandThickness: 12, dotRadius: 7.5 };
const MINI = { height: 26, inset: 4, trackThickness: 2, bandThickness: 9, dotRadius: 3 };
const MINI_WIDTH = 96;

interface Interval {
  estimate: number;
  low: number;
  high: number;
  /** Draws the interval in the accent color; otherwise it is gray. */
  isEmphasized: boolean;
}

interface IntervalMarksProps extends Interval {
  scale: (value: number) => number;
  width: number;
  dimensions: typeof REGULAR;
}

function IntervalMarks({
  estimate,
  low,
  high,
  isEmphasized,
  scale,
  width,
  dimensions: { height, trackThickness, bandThickness, dotRadius },
}: IntervalMarksProps) {
  const colors = useColors();
  const color = isEmphasized ? colors.accent : colors.muted;
  const y = height / 2;
  return (
    <>
      <Rect
        y={y - trackThickness / 2}
        width={width}
        height={trackThickness}
        rx={trackThickness / 2}
        fill={colors.border}
      />
      <Line
        x1={scale(0)}
        x2={scale(0)}
        y1={0}
        y2={height}
        stroke={colors.muted}
        strokeDasharray="3 3"
      />
      <IntervalBand
        left={scale(low)}
        right={scale(high)}
        y={y}
        thickness={bandThickness}
        color={color}
      />
      <Circle cx={scale(estimate)} cy={y} r={dotRadius} fill={color} />
    </>
  );
}

interface IntervalBarProps extends Interval {
  formatValue: (value: number) => string;
  /** Values that the axis must also cover. Bars that pass the same domain share one scale. */
  domain?: readonly [number, number];
  summary: string;
}

function IntervalCanvas({
  width,
  formatValue,
  domain = [0, 0],
  ...interval
}: Omit<IntervalBarProps, "summary"> & { width: number }) {
  const { estimate, low, high } = interval;
  const { height, inset } = REGULAR;
  const values = [0, low, estimate, high, ...domain];
  const scale = scaleLinear([Math.min(...values), Math.max(...values)], [inset, width - inset]);
  const [lowText, highText] = [formatValue(low), formatValue(high)];
  const [lowX, highX] = separateLabels(
    { x: scale(low), width: getLabelWidth(lowText) },
    { x: scale(high), width: getLabelWidth(highText) },
    width,
  );
  return (
    <View style={{ paddingVertical: LABEL_HEIGHT }}>
      <Svg width={width} height={height}>
        <IntervalMarks {...interval} scale={scale} width={width} dimensions={REGULAR} />
      </Svg>
      <ChartLabel text={ZERO_LABEL} x={scale(0)} top={0} />
      <ChartLabel text={lowText} x={lowX} top={LABEL_HEIGHT + height} />
      <ChartLabel text={highText} x={highX} top={LABEL_HEIGHT + height} />
    </View>
  );
}

/** An estimate and its interval against zero, with both bounds labelled. */
export function IntervalBar({ summary, ...props }: IntervalBarProps) {
  return (
    <ChartFrame summary={summary}>
      {(width) => <IntervalCanvas width={width} {...props} />}
    </ChartFrame>
  );
}

interface MiniIntervalBarProps extends Interval {
  summary: string;
  /** The magnitude at either edge. Rows that pass the same value share one scale. */
  extent?: number;
}

/** An unlabelled interval with zero at its center, for a table row. */
export function MiniIntervalBar({ summary, extent, ...interval }: MiniIntervalBarProps) {
  const { height, inset } = MINI;
  const limit =
    extent ?? Math.max(...[interval.estimate, interval.low, interval.high].map(Math.abs));
  const scale = scaleLinear([-limit, limit], [inset, MINI_WIDTH - inset]).clamp(true);
  return (
    <View accessible role="img" aria-label={summary}>
      <Svg width={MINI_WIDTH} height={height}>
        <IntervalMarks {...interval} scale={scale} width={MINI_WIDTH} dimensions={MINI} />
      </Svg>
    </View>
  );
}
