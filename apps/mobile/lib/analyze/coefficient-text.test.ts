import { buildCoefficient } from "../../test/fixtures/analyze";
import { formatCoefficient } from "./coefficient-text";

test.each([
  [0.664, -0.273, 1.6, "+0.66", "95%: −0.27 to +1.60"],
  [0.048, 0.003, 0.093, "+0.048", "95%: +0.003 to +0.093"],
  [0.0012, -0.0009, 0.0033, "+0.0012", "95%: −0.0009 to +0.0033"],
  [-118.24, -242.6, 6.13, "−118.2", "95%: −242.6 to +6.1"],
  [2e-7, -1.5e-7, 5.5e-7, "+2.0e−7", "95%: −1.5e−7 to +5.5e−7"],
  [0, 0, 0, "0.00", "95%: 0.00 to 0.00"],
])("formats the estimate %p with enough digits", (est, lo95, hi95, estimate, interval) => {
  const coefficient = buildCoefficient({ est, lo95, hi95, excludesZero: lo95 > 0 });

  expect(formatCoefficient(coefficient)).toMatchObject({ estimate, interval });
});

test("gives a percent change its interval in percent", () => {
  const logEstimate = { est: Math.log(1.2), lo95: Math.log(0.9), hi95: Math.log(1.6) };

  expect(formatCoefficient(buildCoefficient({ ...logEstimate, percentChange: 20 }))).toMatchObject({
    estimate: "+20.0%",
    interval: "95%: −10.0% to +60.0%",
    logEstimate: "+0.18",
  });
});

test("stays on the log scale when a bound would overflow as a percentage", () => {
  const coefficient = buildCoefficient({ est: 0, lo95: -800, hi95: 800, percentChange: 0 });

  expect(formatCoefficient(coefficient).interval).toBe("95%: −800.0 to +800.0");
});
