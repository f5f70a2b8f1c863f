import { screen } from "@testing-library/react-native";

import type { Position } from "../../lib/filters/catalog";
import { getScoringStatId } from "../../lib/filters/scoring-store";
import { renderControlled } from "../../test/controlled";
import { CATALOG } from "../../test/fixtures/core";
import { pressControl } from "../../test/press";
import { StatPicker } from "./stat-picker";

async function openSheet(position: Position, isPlayLevel = false) {
  await renderControlled("fpPpr", (props) => (
    <StatPicker
      catalog={CATALOG}
      label="Stat"
      position={position}
      isPlayLevel={isPlayLevel}
      {...props}
    />
  ));
  await pressControl("button", "More stats");
}

test("only the stats of the position are offered", async () => {
  await openSheet("QB");

  expect(screen.getByRole("radio", { name: "Carries" })).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: "Targets" })).not.toBeOnTheScreen();
});

test("a stat from the sheet becomes the selected chip", async () => {
  await openSheet("WR");

  await pressControl("radio", "Catches");

  expect(screen.queryByText("Pick a stat")).not.toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Catches" })).toBeChecked();
});

test("the scoring choice is remembered after another stat is selected", async () => {
  await openSheet("WR");

  await pressControl("radio", "Half-PPR points");
  await pressControl("radio", "Targets");

  expect(getScoringStatId()).toBe("fpHalfPpr");
  expect(screen.getByRole("radio", { name: "Half-PPR points" })).not.toBeChecked();
});

test("a play-level question disables the game-only stats", async () => {
  await openSheet("WR", true);

  expect(screen.getByRole("radio", { name: "Snaps" })).toBeDisabled();
  expect(screen.getByRole("radio", { name: "Catches" })).toBeEnabled();
});
