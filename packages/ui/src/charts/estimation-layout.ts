import { type Axis, createAxis } from "./axis";
import { layoutSwarm, type Point } from "./swarm-layout";

const HORIZONTAL_INSET = 16;
const TITLE_HEIGHT = 24;
const MIN_SWARM_OFFSET = 8;
const MAX_SWARM_OFFSET = 46;
/** The distance from a swarm's lowest center to its mean marker, and from there to the next lane. */
const MEAN_MARGIN = 18;

interface Observation {
  id: string;
  value: number;
}

export interface EstimationGroup {
  label: string;
  tone: "sideA" | "sideB";
  observations: readonly Observation[];
  mean: number | null;
  low: number | null;
  high: number | null;
}

export interface Lane {
  group: EstimationGroup;
  dots: (Observation & Point)[];
  top: number;
  plotTop: number;
  meanY: number;
  bottom: number;
}

interface EstimationLayout {
  axis: Axis;
  lanes: Lane[];
  dotRadius: number;
  height: number;
}

function getDotRadius(groups: readonly EstimationGroup[]): number {
  const largestCount = Math.max(...groups.map((group) => group.observations.length));
  if (largestCount <= 40) return 4.5;
  return largestCount <= 90 ? 3.75 : 3;
}

/** Returns the left inset that lets each group's block of tied zeros be centered on zero. */
function getLeftInset(groups: readonly EstimationGroup[], spacing: number): number {
  const zeroCount = Math.max(
    ...groups.map(({ observations }) => observations.filter(({ value }) => value === 0).length),
  );
  const rowCount = 2 * Math.floor(MAX_SWARM_OFFSET / spacing) + 1;
  const columnCount = Math.ceil(zeroCount / rowCount);
  return Math.max(HORIZONTAL_INSET, ((columnCount + 1) / 2) * spacing);
}

function createValueAxis(groups: readonly EstimationGroup[], range: [number, number]): Axis {
  const values = groups.flatMap((group) => group.observations.map(({ value }) => value));
  const bounds = groups.flatMap(({ low, high }) => [low ?? 0, high ?? 0]);
  return createAxis({
    values: [0, ...values, ...bounds],
    range,
    tickCount: 5,
    isInteger: values.every(Number.isInteger),
  });
}

/** Lays out one lane per group on a shared axis. A lane is only as tall as its dots require. */
export function layoutEstimationPlot(
  groups: readonly EstimationGroup[],
  width: number,
): EstimationLayout {
  const dotRadius = getDotRadius(groups);
  const spacing = 2 * dotRadius + 0.75;
  const axis = createValueAxis(groups, [getLeftInset(groups, spacing), width - HORIZONTAL_INSET]);
  const swarmOptions = { spacing, maxOffset: MAX_SWARM_OFFSET, width };
  const lanes: Lane[] = [];
  let top = 0;
  for (const group of groups) {
    const targets = group.observations.map(({ id, value }) => ({
      id,
      value,
      x: axis.scale(value),
    }));
    const swarm = layoutSwarm(targets, swarmOptions);
    const swarmOffset = Math.max(MIN_SWARM_OFFSET, ...swarm.map(({ y }) => Math.abs(y)));
    const plotTop = top + TITLE_HEIGHT;
    const centerY = plotTop + dotRadius + swarmOffset;
    const meanY = centerY + swarmOffset + MEAN_MARGIN;
    const bottom = meanY + MEAN_MARGIN;
    const dots = swarm.map(({ id, value, x, y }) => ({ id, value, x, y: centerY + y }));
    lanes.push({ group, dots, top, plotTop, meanY, bottom });
    top = bottom;
  }
  return { axis, lanes, dotRadius, height: top };
}
