import { buildCoefficient } from "../../test/fixtures/analyze";
import { formatCoefficient, formatQuestion } from "./wording";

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

test.each([
  ["Saquon Barkley", "Carries", "What explains Saquon Barkley’s carries?"],
  ["wide receivers", "PPR points", "What explains wide receivers’ PPR points?"],
])("words the question for %s", (subjectName, statLabel, expected) => {
  expect(formatQuestion(subjectName, statLabel)).toBe(expected);
});
