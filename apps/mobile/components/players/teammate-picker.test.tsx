import type { Teammate } from "@signal-caller/api-client/schema";
import { fireEvent, screen } from "@testing-library/react-native";

import { fakeApi } from "../../test/fake-api";
import { buildTeammate } from "../../test/fixtures/builder";
import { buildPlayer } from "../../test/fixtures/core";
import { pressControl } from "../../test/press";
import { renderScreen } from "../../test/render";
import { TeammatePicker } from "./teammate-picker";

const HARRISON = buildTeammate();
const CHASE = buildTeammate({ id: "player-chase", name: "Ja'Marr Chase", gamesWithout: 0 });

async function renderPicker(teammates: Teammate[]) {
  const params = { firstSeason: 2024, lastSeason: 2026, includePlayoffs: true };
  fakeApi.onGet("/players/player-wilson/teammates", { params }).reply(200, teammates);
  const onSelect = jest.fn();
  await renderScreen(
    <TeammatePicker
      isOpen
      onClose={jest.fn()}
      player={buildPlayer()}
      scope={{ playerId: "player-wilson", seasons: [2024, 2026], includePlayoffs: true }}
      onSelect={onSelect}
    />,
  );
  return onSelect;
}

test("a teammate is offered with his games with and without", async () => {
  const onSelect = await renderPicker([HARRISON, CHASE]);

  await pressControl("button", "Marvin Harrison Jr., WR · ARI, 6 without, 32 with");

  expect(onSelect).toHaveBeenCalledWith(HARRISON);
});

test("teammates who missed games come before those who did not", async () => {
  await renderPicker([CHASE, HARRISON]);

  const rows = await screen.findAllByRole("button", { name: /without/ });

  expect(rows[0]).toHaveAccessibleName(/^Marvin Harrison/);
  expect(screen.queryByText("Nobody missed a game")).not.toBeOnTheScreen();
});

test("a notice appears when nobody missed a game", async () => {
  await renderPicker([CHASE]);

  expect(await screen.findByText("Nobody missed a game")).toBeOnTheScreen();
});

test("the search ignores case and punctuation", async () => {
  await renderPicker([HARRISON, CHASE]);

  await fireEvent.changeText(screen.getByLabelText(/^Search .*teammates$/), "jamarr");

  expect(await screen.findByText("Ja'Marr Chase")).toBeOnTheScreen();
  expect(screen.queryByText("Marvin Harrison Jr.")).not.toBeOnTheScreen();
});

test("a search without matches says so", async () => {
  await renderPicker([HARRISON]);

  await fireEvent.changeText(screen.getByLabelText(/^Search .*teammates$/), "zzz");

  expect(await screen.findByText("No teammates found")).toBeOnTheScreen();
});
