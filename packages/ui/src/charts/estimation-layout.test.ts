import { type EstimationGroup, layoutEstimationPlot } from "./estimation-layout";
import { findNearestPoint, type Point } from "./swarm-layout";

/** The chart's width on a 320-point phone. */
const WIDTH = 254;

function buildGroup(values: number[], overrides: Partial<EstimationGroup> = {}): EstimationGroup {
  const observations = values.map((value, index) => ({ id: String(index), value }));
  return {
    label: "Home",
    tone: "sideA",
    observations,
    mean: null,
    low: null,
    high: null,
    ...overrides,
  };
}

function repeatValue(value: number, count: number) {
  return Array.from({ length: count }, () => value);
}

/** Quantiles of a right-skewed distribution that resembles fantasy scores. */
function buildScores(count: number) {
  return Array.from(
    { length: count },
    (_, index) => 15 * Math.sqrt(-Math.log((index + 0.5) / count)),
  );
}

function getMinDistance(points: Point[]) {
  return Math.min(
    ...points.flatMap((first, index) =>
      points.slice(index + 1).map((second) => Math.hypot(first.x - second.x, first.y - second.y)),
    ),
  );
}

describe.each([
  { name: "2 games", valuesA: [4.2], valuesB: [17.5] },
  { name: "180 games", valuesA: buildScores(176), valuesB: buildScores(4) },
  { name: "60 tied zeros", valuesA: [...repeatValue(0, 60), 1, 1, 2], valuesB: [0, 1] },
  { name: "only zeros", valuesA: repeatValue(0, 180), valuesB: [0] },
  { name: "negative values and an empty side", valuesA: [-3, -0.4, 12], valuesB: [] },
])("a plot of $name", ({ valuesA, valuesB }) => {
  const { lanes, dotRadius, height } = layoutEstimationPlot(
    [buildGroup(valuesA), buildGroup(valuesB)],
    WIDTH,
  );
  const dots = lanes.flatMap((lane) => lane.dots);

  test("has one dot per game", () => {
    expect(dots).toHaveLength(valuesA.length + valuesB.length);
  });

  test("has no overlapping dots", () => {
    expect(getMinDistance(dots)).toBeGreaterThanOrEqual(2 * dotRadius);
  });

  test("has no clipped dots", () => {
    const margins = dots.flatMap(({ x, y }) => [x, WIDTH - x, y, height - y]);
    expect(Math.min(...margins)).toBeGreaterThanOrEqual(dotRadius);
  });
});

test("dot positions are linear in the value", () => {
  const { lanes } = layoutEstimationPlot([buildGroup([0, 10, 40])], 232);
  expect(lanes[0]?.dots.map((dot) => dot.x)).toEqual([16, 66, 216]);
});

test("tied zeros stay closer to 0 than to 1", () => {
  const { lanes, axis } = layoutEstimationPlot(
    [buildGroup(repeatValue(0, 60)), buildGroup([3])],
    WIDTH,
  );
  const positions = lanes[0]?.dots.map((dot) => dot.x) ?? [Infinity];
  expect(Math.max(...positions)).toBeLessThan(axis.scale(0.5));
});

test("a block of tied zeros is centered on 0", () => {
  const { lanes, axis, dotRadius } = layoutEstimationPlot(
    [buildGroup(repeatValue(0, 75)), buildGroup([3])],
    WIDTH,
  );
  const positions = lanes[0]?.dots.map((dot) => dot.x) ?? [];
  const center = (Math.min(...positions) + Math.max(...positions)) / 2;
  expect(Math.abs(center - axis.scale(0))).toBeLessThan(dotRadius);
});

test("integer values get integer ticks", () => {
  const { axis } = layoutEstimationPlot([buildGroup([0, 1, 2], { low: 0.2, high: 1.8 })], WIDTH);
  expect(axis.ticks.map((tick) => tick.label)).toEqual(["0", "1", "2"]);
});

describe("findNearestPoint", () => {
  const points = [
    { x: 10, y: 10 },
    { x: 30, y: 10 },
  ];

  test("returns the closest point", () => {
    expect(findNearestPoint(points, { x: 22, y: 25 }, 44)).toEqual({ x: 30, y: 10 });
  });

  test("returns undefined beyond the maximum distance", () => {
    expect(findNearestPoint(points, { x: 75, y: 10 }, 44)).toBeUndefined();
  });
});
