import type { Bounds } from "../filters/bounds";
import { convertBounds, type RangeOperator } from "./range-split";

test.each<[Bounds, RangeOperator, Bounds]>([
  [[null, 40], "atLeast", [40, null]],
  [[40, null], "atMost", [null, 40]],
  [[null, 40], "between", [0, 40]],
  [[40, null], "between", [40, 100]],
  [[30, 60], "atMost", [null, 60]],
  [[30, 60], "atLeast", [30, null]],
  [[0, 40], "atLeast", [40, null]],
])("the bounds %j convert to %s as %j", (bounds, operator, expectedBounds) => {
  expect(convertBounds(bounds, operator, [0, 100])).toEqual(expectedBounds);
});
