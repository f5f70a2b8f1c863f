import {
  formatCount,
  formatInterval,
  formatNumber,
  formatPValue,
  formatSigned,
  formatSpan,
  joinDetails,
} from "./format";

test.each([
  [8.46, 1, "8.5"],
  [-0.24, 1, "−0.2"],
  [-0.04, 1, "0.0"],
  [15234, 0, "15,234"],
])("formatNumber(%p, %p) is %p", (value, fractionDigits, expected) => {
  expect(formatNumber(value, fractionDigits)).toBe(expected);
});

test.each([null, undefined, NaN, Infinity])("formatNumber(%p) is a dash", (value) => {
  expect(formatNumber(value)).toBe("–");
});

test.each([
  [14.3, "+14.3"],
  [-7.1, "−7.1"],
  [0.04, "0.0"],
])("formatSigned(%p) is %p", (value, expected) => {
  expect(formatSigned(value)).toBe(expected);
});

test.each([
  [0.4, "p = 0.400"],
  [0.1, "p = 0.100"],
  [0.0998, "p < 0.100"],
  [0.001, "p = 0.001"],
  [0.0009, "p < 0.001"],
  [null, "p = –"],
])("formatPValue(%p) is %p", (pValue, expected) => {
  expect(formatPValue(pValue)).toBe(expected);
});

test("formatInterval applies the formatter to both bounds", () => {
  expect(formatInterval(-7.1, 7.8, formatSigned)).toBe("−7.1 to +7.8");
});

test("formatInterval is a dash when a bound is missing", () => {
  expect(formatInterval(null, 2)).toBe("–");
});

test.each([
  [0, "0 games"],
  [1, "1 game"],
  [1200, "1,200 games"],
])("formatCount(%p) is %p", (count, expected) => {
  expect(formatCount(count, "game")).toBe(expected);
});

test.each([
  [[2024, 2026], "2024–2026"],
  [[2026, 2026], "2026"],
])("formatSpan(%p) is %p", (span, expected) => {
  expect(formatSpan(span)).toBe(expected);
});

test("joinDetails skips empty details", () => {
  expect(joinDetails("WR", null, "", false, "ARI")).toBe("WR · ARI");
});
