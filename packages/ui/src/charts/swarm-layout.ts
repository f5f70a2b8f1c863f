export interface Point {
  x: number;
  y: number;
}

interface SwarmOptions {
  /** The minimum distance between two centers. */
  spacing: number;
  /** The maximum distance of a center from the swarm's axis. */
  maxOffset: number;
  width: number;
}

const TOLERANCE = 1e-6;

/** Returns the free offset at `x` that is closest to the axis, or undefined if the column is full. */
function findFreeOffset(
  x: number,
  points: readonly Point[],
  { spacing, maxOffset }: SwarmOptions,
): number | undefined {
  const blockedRanges = points
    .filter((point) => Math.abs(point.x - x) < spacing - TOLERANCE)
    .map((point) => {
      const clearance = Math.sqrt(spacing ** 2 - (point.x - x) ** 2);
      return [point.y - clearance, point.y + clearance] as const;
    });
  return [0, ...blockedRanges.flat()]
    .filter((y) => Math.abs(y) <= maxOffset)
    .sort((first, second) => Math.abs(first) - Math.abs(second))
    .find((y) =>
      blockedRanges.every(([top, bottom]) => y <= top + TOLERANCE || y >= bottom - TOLERANCE),
    );
}

function findFreePoint(targetX: number, points: readonly Point[], options: SwarmOptions): Point {
  const { spacing, width } = options;
  // Columns are tried in the order 0, +1, -1, +2, -2 and so on.
  for (let attempt = 0; attempt <= (2 * width) / spacing; attempt++) {
    const x = targetX + Math.ceil(attempt / 2) * (attempt % 2 === 1 ? spacing : -spacing);
    if (x < spacing / 2 || x > width - spacing / 2) continue;
    const y = findFreeOffset(x, points, options);
    if (y !== undefined) return { x, y };
  }
  return { x: targetX, y: 0 };
}

/**
 * Stacks `items` around the axis y = 0 without overlap, and returns them in ascending order of `x`.
 * An item keeps its `x` unless its column is full; many ties then form a block around their value.
 */
export function layoutSwarm<Item extends { x: number }>(
  items: readonly Item[],
  options: SwarmOptions,
): (Item & Point)[] {
  const points: (Item & Point)[] = [];
  for (const item of [...items].sort((first, second) => first.x - second.x)) {
    points.push({ ...item, ...findFreePoint(item.x, points, options) });
  }
  return points;
}

/** Returns the point closest to `target`, or undefined if none is within `maxDistance`. */
export function findNearestPoint<Item extends Point>(
  points: readonly Item[],
  target: Point,
  maxDistance: number,
): Item | undefined {
  const getDistance = (point: Point) => Math.hypot(point.x - target.x, point.y - target.y);
  return points
    .filter((point) => getDistance(point) <= maxDistance)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
