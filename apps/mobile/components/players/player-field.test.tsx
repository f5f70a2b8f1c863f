import type { PlayerSummary } from "@signal-caller/api-client/schema";
import { fireEvent, screen } from "@testing-library/react-native";

import { addRecentPlayer } from "../../lib/players/recent-players-store";
import { renderControlled } from "../../test/controlled";
import { buildErrorBody, fakeApi } from "../../test/fake-api";
import { buildPlayer } from "../../test/fixtures/core";
import { pressControl } from "../../test/press";
import { advanceTime } from "../../test/render";
import { PlayerField } from "./player-field";

const WILSON = buildPlayer();

async function openPicker() {
  const onChange = await renderControlled<PlayerSummary | null>(null, (props) => (
    <PlayerField {...props} />
  ));
  await pressControl("button", "Pick a player");
  return onChange;
}

async function enterSearchText(text: string) {
  await fireEvent.changeText(screen.getByLabelText("Search players"), text);
}

function getSearchTexts() {
  return fakeApi.history.get.filter(({ url }) => url === "/players").map(({ params }) => params.q);
}

test.each(["w", " w ", "🏈"])("the single character %j sends no search", async (text) => {
  await openPicker();

  await enterSearchText(text);
  await advanceTime(1000);

  expect(screen.getByText("Type at least 2 letters of his name.")).toBeOnTheScreen();
  expect(getSearchTexts()).toEqual([]);
});

test("selecting a match returns the player and closes the picker", async () => {
  fakeApi.onGet("/players").reply(200, [WILSON]);
  const onChange = await openPicker();

  await enterSearchText("wi");
  await pressControl("button", "Michael Wilson, WR · ARI · 2023–2026");

  expect(onChange).toHaveBeenCalledWith(WILSON);
  expect(screen.queryByLabelText("Search players")).not.toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Player: Michael Wilson, WR · ARI" }),
  ).toBeOnTheScreen();
});

test("fast typing skips the intermediate searches", async () => {
  fakeApi.onGet("/players").reply(200, [WILSON]);
  await openPicker();

  await enterSearchText("wi");
  await enterSearchText("wil");
  await enterSearchText("wils");
  await advanceTime(1000);

  expect(getSearchTexts()).toEqual(["wi", "wils"]);
});

test("a search without matches says so", async () => {
  fakeApi.onGet("/players").reply(200, []);
  await openPicker();

  await enterSearchText("zzz");

  expect(await screen.findByText("No players found")).toBeOnTheScreen();
});

test("a failed search can be retried", async () => {
  fakeApi.onGet("/players").replyOnce(500, buildErrorBody("internal_error"));
  fakeApi.onGet("/players").reply(200, [WILSON]);
  await openPicker();

  await enterSearchText("wi");
  await pressControl("button", "Try again");

  expect(await screen.findByRole("button", { name: /^Michael Wilson/ })).toBeOnTheScreen();
});

test("recent players are listed once each, latest first", async () => {
  addRecentPlayer(WILSON);
  addRecentPlayer(buildPlayer({ id: "player-dortch", name: "Greg Dortch" }));
  await openPicker();

  await pressControl("button", /^Michael Wilson/);
  await pressControl("button", /^Player: /);

  const rows = screen.getAllByRole("button", { name: /2023–2026$/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveAccessibleName(/^Michael Wilson/);
});
