import { fireEvent, screen } from "@testing-library/react-native";

import { createGameSelection } from "../../lib/filters/game-selection";
import { renderControlled } from "../../test/controlled";
import { buildPlayer, CATALOG } from "../../test/fixtures/core";
import { pressControl } from "../../test/press";
import { SeasonsRow } from "./seasons-row";

async function openSheet(player = buildPlayer()) {
  await renderControlled(createGameSelection(CATALOG, player), (props) => (
    <SeasonsRow catalog={CATALOG} player={player} {...props} />
  ));
  await pressControl("button", /^Seasons, /);
}

test("the All preset selects the player's career", async () => {
  await openSheet();

  await pressControl("radio", "All");
  await pressControl("button", "Done");

  expect(screen.getByRole("button", { name: "Seasons, 2023–2026" })).toBeOnTheScreen();
});

test("the slider narrows the range", async () => {
  await openSheet();

  await pressControl("button", "Decrease Seasons to");
  await pressControl("button", "Done");

  expect(screen.getByRole("button", { name: "Seasons, 2024–2025" })).toBeOnTheScreen();
});

test("the row says when playoffs are included", async () => {
  await openSheet();

  await fireEvent(screen.getByLabelText("Include playoffs"), "valueChange", true);
  await pressControl("button", "Done");

  expect(
    screen.getByRole("button", { name: "Seasons, With playoffs, 2024–2026" }),
  ).toBeOnTheScreen();
});

test("a rookie has no range to choose", async () => {
  await openSheet(buildPlayer({ firstSeason: 2026, defaultSeasons: [2026, 2026] }));

  expect(screen.getByText("2026 is the only season with games.")).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).not.toBeOnTheScreen();
});
