import { formatQuestion } from "./wording";

test.each([
  ["Saquon Barkley", "Carries", "What explains Saquon Barkley’s carries?"],
  ["wide receivers", "PPR points", "What explains wide receivers’ PPR points?"],
])("words the question for %s", (subjectName, statLabel, expected) => {
  expect(formatQuestion(subjectName, statLabel)).toBe(expected);
});
