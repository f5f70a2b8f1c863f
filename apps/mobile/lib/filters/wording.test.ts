import { getCatalogField } from "../../test/fixtures/builder";
import { formatFilter } from "./wording";

test.each([
  ["location", ["home"], "Home"],
  ["location", ["neutral", "home"], "Home or Neutral"],
  ["precip", [false], "Dry"],
  ["down", [3, 4], "3rd or 4th down"],
  ["quarter", [1, 2, 3], "Q1, Q2 or Q3"],
  ["quarter", [1, 2, 3, 4], "Q1 and 3 more"],
  ["quarterback", ["qb-murray"], "Quarterback: Kyler Murray"],
  ["windMph", [15, null], "Wind: 15 mph or more"],
  ["tempF", [null, -5], "Temperature: −5°F or less"],
  ["targets", [null, 0], "Targets: 0 or less"],
  ["fpPpr", [12.5, 20], "PPR points: 12.5 to 20"],
  ["scoreMargin", [-7, 3], "Score margin: Down 7 to up 3"],
  ["scoreMargin", [null, -7], "Score margin: Down 7 or more"],
  ["scoreMargin", [-7, null], "Score margin: Down 7 or better"],
  ["scoreMargin", [null, 0], "Score margin: Tied or worse"],
  ["week", [10, null], "Week 10 or later"],
  ["week", [7, 7], "Week 7"],
  ["season", [null, 2024], "2024 or earlier"],
])("a filter on %s with %j reads %s", (fieldId, values, expected) => {
  expect(formatFilter(getCatalogField(fieldId), values)).toBe(expected);
});
