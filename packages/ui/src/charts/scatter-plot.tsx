import { View } from "react-native";
import Svg, { Circle, G, Line } from "react-native-svg";

import { SPACE } from "../theme/sizes";
import { useColors } from "../theme/use-colors";
import { createAxis, getExtent } from "./axis";
import { ChartFrame } from "./chart-frame";
import { ChartLabel, getLabelWidth, LABEL_HEIGHT } from "./chart-label";
import type { Point } from "./swarm-layout";

const PLOT_HEIGHT = 156;
const MAX_SPARSE_POINT_COUNT = 120;

interface ScatterPlotProps {
  points: readonly Point[];
  /** The dashed line: y = x for `identity`, y = 0 for `zero`. */
  referenceLine: "identity" | "zero";
  summary: string;
}

function ScatterCanvas({
  points,
  referenceLine,
  width,
}: Omit<ScatterPlotProps, "summary"> & { width: number }) {
  const colors = useColors();
  const [minX, maxX] = getExtent(points.map(({ x }) => x));
  const [startY, endY] = referenceLine === "identity" ? [minX, maxX] : [0, 0];
  const yAxis = createAxis({
    values: [startY, endY, ...points.map(({ y }) => y)],
    range: [PLOT_HEIGHT - SPACE.sm, SPACE.sm],
    tickCount: 4,
  });
  const plotLeft = Math.max(0, ...yAxis.ticks.map(({ label }) => getLabelWidth(label))) + SPACE.xs;
  const xAxis = createAxis({
    values: [minX, maxX],
    range: [plotLeft + SPACE.sm, width - SPACE.md],
    tickCount: 4,
  });
  const isDense = points.length > MAX_SPARSE_POINT_COUNT;
  return (
    <View style={{ paddingBottom: LABEL_HEIGHT }}>
      <Svg width={width} height={PLOT_HEIGHT}>
        {yAxis.ticks.map(({ position }) => (
          <Line
            key={position}
            x1={plotLeft}
            x2={width}
            y1={position}
            y2={position}
            stroke={colors.border}
          />
        ))}
        <G fill={colors.sideA} fillOpacity={isDense ? 0.5 : 0.7}>
          {points.map(({ x, y }, index) => (
            <Circle key={index} cx={xAxis.scale(x)} cy={yAxis.scale(y)} r={isDense ? 2.5 : 3.5} />
          ))}
        </G>
        <Line
          x1={xAxis.scale(minX)}
          y1={yAxis.scale(startY)}
          x2={xAxis.scale(maxX)}
          y2={yAxis.scale(endY)}
          stroke={colors.text}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      </Svg>
      {yAxis.ticks.map(({ position, label }) => (
        <ChartLabel
          key={position}
          text={label}
          align="right"
          x={plotLeft - 6}
          top={position - LABEL_HEIGHT / 2}
        />
      ))}
      {xAxis.ticks.map(({ position, label }) => (
        <ChartLabel key={position} text={label} x={position} top={PLOT_HEIGHT} />
      ))}
    </View>
  );
}

export function ScatterPlot({ summary, ...props }: ScatterPlotProps) {
  return (
    <ChartFrame summary={summary}>
      {(width) => <ScatterCanvas width={width} {...props} />}
    </ChartFrame>
  );
}
