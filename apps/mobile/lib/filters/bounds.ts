import type { FieldValue } from "./catalog";

/** Inclusive bounds; null is an open end. */
export type Bounds = [number | null, number | null];
export type NumberRange = [number, number];

export function parseBounds([minimum, maximum]: FieldValue[]): Bounds {
  return [
    typeof minimum === "number" ? minimum : null,
    typeof maximum === "number" ? maximum : null,
  ];
}

/** Widens `range` to contain `bounds`, which a parsed question can place outside a slider. */
export function extendRange(range: NumberRange, bounds: Bounds): NumberRange {
  const values = [...range, ...bounds.filter((bound) => bound !== null)];
  return [Math.min(...values), Math.max(...values)];
}

/** Converts thumb positions to bounds. A thumb at its own end of the slider is an open end. */
export function convertThumbsToBounds([low, high]: NumberRange, [min, max]: NumberRange): Bounds {
  return [low === min ? null : low, high === max ? null : high];
}
