import { type Bounds, convertThumbsToBounds, extendRange, type NumberRange } from "./bounds";

test.each<{ thumbs: NumberRange; expected: Bounds }>([
  { thumbs: [0, 100], expected: [null, null] },
  { thumbs: [0, 40], expected: [null, 40] },
  { thumbs: [60, 100], expected: [60, null] },
  { thumbs: [30, 50], expected: [30, 50] },
  { thumbs: [0, 0], expected: [null, 0] },
  { thumbs: [100, 100], expected: [100, null] },
])("thumbs at $thumbs on a slider from 0 to 100 give $expected", ({ thumbs, expected }) => {
  expect(convertThumbsToBounds(thumbs, [0, 100])).toEqual(expected);
});

test("a range is widened to contain a bound outside it", () => {
  expect(extendRange([0, 100], [null, -5])).toEqual([-5, 100]);
});
