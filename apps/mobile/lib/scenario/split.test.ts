import { getCatalogField, QUARTERBACK_LEVELS } from "../../test/fixtures/builder";
import { buildPlayer, CATALOG } from "../../test/fixtures/core";
import { createDefaultSplit, getSplitGroups, type SplitContext } from "./split";
import { formatSplit } from "./split-wording";

const CONTEXT: SplitContext = { player: buildPlayer(), seasons: [2023, 2025] };

test.each([
  ["location", ["home"], "Home vs Away"],
  ["precip", [true], "Rain or snow vs Dry"],
  ["gameState", ["trailing"], "Trailing vs Leading"],
  ["dayOfWeek", ["Thursday"], "Thursday vs the rest"],
  ["down", [3, 4], "3rd or 4th down vs the rest"],
  ["quarter", [4, 5], "Q4 or OT vs the rest"],
  ["tempF", [null, 40], "40°F or less vs over 40°F"],
  ["windMph", [15, null], "15 mph or more vs under 15 mph"],
  ["week", [10, null], "Week 10 or later vs before Week 10"],
  ["scoreMargin", [null, -7], "Down 7 or more vs other scores"],
  ["season", [2025, 2025], "2025 vs the rest"],
])("the default split by %s is %j: %s", (fieldId, expectedValues, expectedText) => {
  const field = getCatalogField(fieldId);

  const { values } = createDefaultSplit(field, CONTEXT);

  expect(values).toEqual(expectedValues);
  expect(formatSplit(field, values)).toBe(expectedText);
});

test("the default quarterback is the player's most frequent one", () => {
  const context = { ...CONTEXT, playerLevels: QUARTERBACK_LEVELS };

  expect(createDefaultSplit(getCatalogField("quarterback"), context).values).toEqual([
    "qb-brissett",
  ]);
});

test("the default team is the player's current one, even with fewer games", () => {
  const teamField = { ...getCatalogField("opponent"), id: "team", group: "team" as const };
  const playerLevels = [
    { value: "DET", label: "Lions", gameCount: 34 },
    { value: "ARI", label: "Cardinals", gameCount: 9 },
  ];

  expect(createDefaultSplit(teamField, { ...CONTEXT, playerLevels }).values).toEqual(["ARI"]);
});

test("a field added to the catalog is offered as a split", () => {
  const newField = { ...getCatalogField("precip"), id: "fog" };
  const catalog = { ...CATALOG, fields: [...CATALOG.fields, newField] };

  const weatherGroup = getSplitGroups(catalog).find(({ id }) => id === "weather");

  expect(weatherGroup?.fields.map(({ id }) => id)).toEqual(["tempF", "windMph", "precip", "fog"]);
});
