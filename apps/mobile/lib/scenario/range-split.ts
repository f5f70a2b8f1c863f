import { type Bounds, convertThumbsToBounds, type NumberRange } from "../filters/bounds";

export type RangeOperator = "atMost" | "atLeast" | "between";

export function getRangeOperator([minimum, maximum]: Bounds): RangeOperator {
  if (minimum === null) return "atMost";
  return maximum === null ? "atLeast" : "between";
}

/** Converts `bounds` to `operator`. The threshold is a bound inside `sliderRange`, if one is. */
export function convertBounds(
  bounds: Bounds,
  operator: RangeOperator,
  sliderRange: NumberRange,
): Bounds {
  const [min, max] = sliderRange;
  const thumbs: NumberRange = [bounds[0] ?? min, bounds[1] ?? max];
  if (operator === "between") return thumbs;
  const [low, high] = convertThumbsToBounds(thumbs, sliderRange);
  return operator === "atMost" ? [null, high ?? low ?? min] : [low ?? high ?? max, null];
}
