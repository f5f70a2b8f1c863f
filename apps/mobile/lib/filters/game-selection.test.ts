import { CATALOG } from "../../test/fixtures/core";
import { createGameSelection, getSeasonPresets } from "./game-selection";

test("without a player, the selection is the dataset's last three seasons", () => {
  expect(createGameSelection(CATALOG, null).seasons).toEqual([2024, 2026]);
});

test("the default selection stays inside a dataset of two seasons", () => {
  const { seasons } = createGameSelection({ ...CATALOG, seasons: [2025, 2026] }, null);

  expect(seasons).toEqual([2025, 2026]);
});

test("a long career has every preset", () => {
  expect(getSeasonPresets([2016, 2022])).toEqual([
    { label: "2022", seasons: [2022, 2022] },
    { label: "Last 3", seasons: [2020, 2022] },
    { label: "Last 5", seasons: [2018, 2022] },
    { label: "All", seasons: [2016, 2022] },
  ]);
});

test("a preset that equals the whole career is omitted", () => {
  expect(getSeasonPresets([2024, 2026]).map(({ label }) => label)).toEqual(["2026", "All"]);
});
