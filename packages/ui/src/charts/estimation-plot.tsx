import { useMemo } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Rect } from "react-native-svg";

import { playSelectionHaptic } from "../haptics";
import { Text } from "../text";
import { SIZE } from "../theme/sizes";
import { useColors } from "../theme/use-colors";
import type { Axis } from "./axis";
import { ChartFrame } from "./chart-frame";
import { ChartLabel, LABEL_HEIGHT } from "./chart-label";
import { type EstimationGroup, type Lane, layoutEstimationPlot } from "./estimation-layout";
import { IntervalBand } from "./interval-band";
import { findNearestPoint } from "./swarm-layout";

const MEAN_MARKER = { width: 4, height: 14 };

interface LaneMarksProps {
  lane: Lane;
  axis: Axis;
  dotRadius: number;
  selectedId: string | null;
}

function LaneMarks({ lane, axis: { scale, ticks }, dotRadius, selectedId }: LaneMarksProps) {
  const colors = useColors();
  const { tone, mean, low, high } = lane.group;
  const selectedDot = lane.dots.find((dot) => dot.id === selectedId);
  return (
    <G>
      {ticks.map(({ position }) => (
        <Line
          key={position}
          x1={position}
          x2={position}
          y1={lane.plotTop}
          y2={lane.bottom - 4}
          stroke={colors.border}
        />
      ))}
      <G fill={colors[tone]} fillOpacity={selectedId === null ? 0.9 : 0.5}>
        {lane.dots.map((dot) => (
          <Circle key={dot.id} cx={dot.x} cy={dot.y} r={dotRadius} />
        ))}
      </G>
      {low !== null && high !== null && (
        <IntervalBand
          left={scale(low)}
          right={scale(high)}
          y={lane.meanY}
          thickness={6}
          color={colors[tone]}
        />
      )}
      {mean !== null && (
        <Rect
          {...MEAN_MARKER}
          x={scale(mean) - MEAN_MARKER.width / 2}
          y={lane.meanY - MEAN_MARKER.height / 2}
          rx={MEAN_MARKER.width / 2}
          fill={colors.text}
        />
      )}
      {selectedDot && (
        <Circle
          cx={selectedDot.x}
          cy={selectedDot.y}
          r={dotRadius + 2.5}
          fill={colors[tone]}
          stroke={colors.text}
          strokeWidth={2}
        />
      )}
    </G>
  );
}

interface EstimationCanvasProps {
  groups: readonly EstimationGroup[];
  selectedId: string | null;
  /** Receives the id of the dot nearest to a tap, or null when the tap clears the selection. */
  onSelect: (id: string | null) => void;
  width: number;
}

function EstimationCanvas({ groups, selectedId, onSelect, width }: EstimationCanvasProps) {
  const { axis, lanes, dotRadius, height } = useMemo(
    () => layoutEstimationPlot(groups, width),
    [groups, width],
  );

  function handleRelease({ nativeEvent }: GestureResponderEvent) {
    const dots = lanes.flatMap((lane) => lane.dots);
    const dot = findNearestPoint(
      dots,
      { x: nativeEvent.locationX, y: nativeEvent.locationY },
      SIZE.target,
    );
    if (dot) playSelectionHaptic();
    onSelect(dot && dot.id !== selectedId ? dot.id : null);
  }

  return (
    <View style={{ paddingBottom: LABEL_HEIGHT }}>
      <Svg width={width} height={height}>
        {lanes.map((lane) => (
          <LaneMarks
            key={lane.group.tone}
            lane={lane}
            axis={axis}
            dotRadius={dotRadius}
            selectedId={selectedId}
          />
        ))}
      </Svg>
      {lanes.map(({ group, top }) => (
        <Text
          key={group.tone}
          variant="captionStrong"
          tone={group.tone}
          position="absolute"
          top={top}
          width={width}
          numberOfLines={1}
        >
          {group.label}
        </Text>
      ))}
      {axis.ticks.map(({ position, label }) => (
        <ChartLabel key={position} text={label} x={position} top={height} />
      ))}
      {/* Touch locations are relative to the touched view, so one childless view takes them all. */}
      <View
        testID="estimation-plot-touch-area"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleRelease}
      />
    </View>
  );
}

interface EstimationPlotProps extends Omit<EstimationCanvasProps, "width"> {
  summary: string;
}

/** One dot per observation, with each group's mean and its interval underneath. */
export function EstimationPlot({ summary, ...props }: EstimationPlotProps) {
  return (
    <ChartFrame summary={summary}>
      {(width) => <EstimationCanvas width={width} {...props} />}
    </ChartFrame>
  );
}
