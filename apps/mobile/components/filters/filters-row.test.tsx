import type { Account, Catalog, FilterItem } from "@signal-caller/api-client/schema";
import { screen } from "@testing-library/react-native";

import { renderControlled } from "../../test/controlled";
import { fakeApi } from "../../test/fake-api";
import {
  buildGameSelection,
  getCatalogField,
  HOME_FILTER,
  QUARTERBACK_LEVELS,
  WIND_FILTER,
} from "../../test/fixtures/builder";
import { buildPlayer, CATALOG } from "../../test/fixtures/core";
import { pressControl } from "../../test/press";
import { getCurrentHref } from "../../test/render";
import { FiltersRow } from "./filters-row";

interface Options {
  items?: FilterItem[];
  statId?: string;
  catalog?: Catalog;
}

function renderRow(plan: Account["plan"], options: Options) {
  const { items = [], statId = "fpPpr", catalog = CATALOG } = options;
  return renderControlled(
    buildGameSelection(...items),
    (props) => (
      <FiltersRow
        catalog={catalog}
        player={buildPlayer()}
        position="WR"
        statId={statId}
        {...props}
      />
    ),
    { plan },
  );
}

async function openSheet(plan: Account["plan"], options: Options = {}) {
  const onChange = await renderRow(plan, options);
  await pressControl("button", /^Filters, /);
  return onChange;
}

describe("Free", () => {
  test("venue and surface filters are counted and applied", async () => {
    const onChange = await openSheet("free");

    await pressControl("checkbox", "Home");
    await pressControl("checkbox", "Grass");
    await pressControl("button", "Apply 2 filters");

    expect(onChange).toHaveBeenCalledWith(
      buildGameSelection(HOME_FILTER, { field: "surface", op: "in", values: ["grass"] }),
    );
  });

  test("every other group is locked", async () => {
    await openSheet("free");

    expect(screen.getAllByRole("button", { name: /, Elite, locked$/ })).toHaveLength(8);
  });

  test("a locked group opens the Paywall and keeps the choices made so far", async () => {
    const onChange = await openSheet("free");

    await pressControl("checkbox", "Home");
    await pressControl("button", "Weather, Elite, locked");

    expect(getCurrentHref()).toBe("/paywall?reason=filters&feature=Weather");
    expect(onChange).toHaveBeenCalledWith(buildGameSelection(HOME_FILTER));
  });

  test("a locked filter can be removed", async () => {
    const onChange = await renderRow("free", { items: [HOME_FILTER, WIND_FILTER] });

    await pressControl("button", "Remove locked filter: Wind: 15 mph or more");

    expect(onChange).toHaveBeenCalledWith(buildGameSelection(HOME_FILTER));
  });

  test("closing the sheet discards its changes", async () => {
    const onChange = await openSheet("free");

    await pressControl("checkbox", "Home");
    await pressControl("button", "Close");
    await pressControl("button", "Filters, None");

    expect(onChange).not.toHaveBeenCalled();
    expect(screen.getByRole("checkbox", { name: "Home" })).not.toBeChecked();
  });
});

describe("Elite", () => {
  test("a thumb left at its end is an open end", async () => {
    const onChange = await openSheet("elite");

    await pressControl("button", "Weather");
    await pressControl("button", "Decrease Temperature to");
    await pressControl("button", "Apply 1 filter");

    expect(onChange).toHaveBeenCalledWith(
      buildGameSelection({ field: "tempF", op: "between", values: [null, 99] }),
    );
  });

  test("a group with an active filter starts expanded", async () => {
    await openSheet("elite", { items: [WIND_FILTER] });

    expect(screen.getByRole("button", { name: "Weather, 1 on" })).toBeExpanded();
    expect(screen.getByRole("button", { name: "Opponent" })).toBeCollapsed();
  });

  test("Reset removes every filter", async () => {
    const onChange = await openSheet("elite", { items: [HOME_FILTER, WIND_FILTER] });

    await pressControl("button", "Reset");
    await pressControl("button", "Apply");

    expect(onChange).toHaveBeenCalledWith(buildGameSelection());
  });

  test("the quarterbacks are those of the player's games", async () => {
    fakeApi.onGet("/players/player-wilson/levels/quarterback").reply(200, QUARTERBACK_LEVELS);
    const onChange = await openSheet("elite");

    await pressControl("button", "Team and quarterback");
    await pressControl("checkbox", "Kyler Murray · 1 game");
    await pressControl("button", "Apply 1 filter");

    expect(onChange).toHaveBeenCalledWith(
      buildGameSelection({ field: "quarterback", op: "in", values: ["qb-murray"] }),
    );
  });

  test("a level beyond the first chips is chosen from the full list", async () => {
    const levels = [..."ABCDEFGHI"].map((id) => ({
      value: id,
      label: `Passer ${id}`,
      gameCount: 2,
    }));
    fakeApi.onGet("/players/player-wilson/levels/quarterback").reply(200, levels);
    await openSheet("elite");

    await pressControl("button", "Team and quarterback");
    await pressControl("button", "Quarterback: all 9");
    await pressControl("checkbox", "Passer I, 2 games");
    await pressControl("button", "Done");

    expect(screen.getByRole("checkbox", { name: "Passer I · 2 games" })).toBeChecked();
    expect(screen.queryByRole("checkbox", { name: "Passer H · 2 games" })).not.toBeOnTheScreen();
  });

  test("a range can be added for any stat of the position", async () => {
    await openSheet("elite");

    await pressControl("button", "Stat ranges");
    await pressControl("button", "Add a range for Catches");
    await pressControl("button", "Increase Catches from");

    expect(screen.getByText("1 or more")).toBeOnTheScreen();
    expect(screen.queryByText("Pass attempts")).not.toBeOnTheScreen();
  });

  test("a game-only stat replaces the play-level controls with the reason", async () => {
    await openSheet("elite", { statId: "snaps" });

    await pressControl("button", "Quarter and down");

    expect(screen.getAllByText("We only have snaps for whole games")).toHaveLength(2);
    expect(screen.queryByRole("checkbox", { name: "Q1" })).not.toBeOnTheScreen();
  });

  test("a 31st filter cannot be applied", async () => {
    const fields = Array.from({ length: 30 }, (_, index) => ({
      ...getCatalogField("roof"),
      id: `roof${index}`,
    }));
    await openSheet("elite", {
      catalog: { ...CATALOG, fields: [...CATALOG.fields, ...fields] },
      items: fields.map(({ id }) => ({ field: id, op: "in", values: ["dome"] })),
    });

    await pressControl("checkbox", "Home");

    expect(screen.getByText("Use at most 30 filters.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Apply 31 filters" })).toBeDisabled();
  });
});
