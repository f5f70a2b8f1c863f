import type { ScenarioSpec } from "@signal-caller/api-client/schema";
import { act, screen } from "@testing-library/react-native";

import { setScoringStatId } from "../../../lib/filters/scoring-store";
import { addRecentPlayer } from "../../../lib/players/recent-players-store";
import type { ScenarioDraft } from "../../../lib/scenario/draft";
import { loadScenarioDraft, saveScenarioDraft } from "../../../lib/scenario/draft-store";
import { buildErrorBody, fakeApi } from "../../../test/fake-api";
import {
  buildDraft,
  buildPreview,
  buildTeammate,
  WIND_FILTER,
} from "../../../test/fixtures/builder";
import { buildPlayer, CATALOG } from "../../../test/fixtures/core";
import { pressControl } from "../../../test/press";
import { advanceTime, renderScreen } from "../../../test/render";
import { ScenarioBuilderScreen } from "./scenario-builder-screen";

const DOME_SPEC: ScenarioSpec = {
  playerId: "player-wilson",
  stat: "targets",
  mode: "split",
  splitField: "roof",
  splitValue: "dome",
  seasons: [2025, 2026],
  filters: { items: [] },
};

beforeEach(() => {
  fakeApi.onGet("/players/player-wilson/teammates").reply(200, [buildTeammate()]);
  fakeApi.onPost("/scenario/preview").reply(200, buildPreview(32, 6));
});

function renderBuilder(draft?: Partial<ScenarioDraft>) {
  if (draft) {
    saveScenarioDraft(buildDraft(draft));
  }
  return renderScreen(<ScenarioBuilderScreen />);
}

function getRunButton() {
  return screen.getByRole("button", { name: "Run Scenario" });
}

async function getPreviewedSpec() {
  await advanceTime(1000);
  await advanceTime(0);
  return JSON.parse(fakeApi.history.post.at(-1)?.data);
}

describe("with/without", () => {
  test("an empty builder asks for a player and disables Run", async () => {
    await renderBuilder();

    expect(await screen.findByText("Pick a player to start.")).toBeOnTheScreen();
    expect(getRunButton()).toBeDisabled();
  });

  test("an empty builder starts with the remembered scoring", async () => {
    setScoringStatId("fpStandard");
    await renderBuilder();

    expect(await screen.findByRole("radio", { name: "Standard points" })).toBeChecked();
  });

  test("a player without a teammate disables Run and previews nothing", async () => {
    await renderBuilder({ teammate: null });

    expect(await screen.findByText("Pick a teammate to set both sides.")).toBeOnTheScreen();
    expect(getRunButton()).toBeDisabled();
    expect(fakeApi.history.post).toHaveLength(0);
  });

  test("a suggested teammate defines both sides and shows their game counts", async () => {
    await renderBuilder({ teammate: null });

    await pressControl("button", "Without Harrison");

    expect(await screen.findByText("32 games with")).toBeOnTheScreen();
    expect(screen.getByText("6 games without")).toBeOnTheScreen();
    expect(getRunButton()).toBeEnabled();
  });

  test("a side under 4 games shows a hint and keeps Run enabled", async () => {
    fakeApi.onPost("/scenario/preview").reply(200, buildPreview(41, 3));
    await renderBuilder({});

    expect(await screen.findByText(/A verdict needs 4 games/)).toBeOnTheScreen();
    expect(getRunButton()).toBeEnabled();
  });

  test("a side of exactly 4 games shows no hint", async () => {
    fakeApi.onPost("/scenario/preview").reply(200, buildPreview(41, 4));
    await renderBuilder({});

    expect(await screen.findByText("4 games without")).toBeOnTheScreen();
    expect(screen.queryByText(/A verdict needs/)).not.toBeOnTheScreen();
  });

  test("a failed preview keeps Run enabled", async () => {
    fakeApi.onPost("/scenario/preview").reply(500, buildErrorBody("internal_error"));
    await renderBuilder({});

    expect(await screen.findByRole("button", { name: "Count again" })).toBeOnTheScreen();
    expect(getRunButton()).toBeEnabled();
  });
});

describe("split", () => {
  test("one tap in the picker defines both sides", async () => {
    await renderBuilder({ mode: "split" });
    await pressControl("button", /^Pick a split/);

    await pressControl("radio", "Wind, 15 mph or more vs under 15 mph");

    expect(await getPreviewedSpec()).toMatchObject({
      splitField: "windMph",
      splitValue: [15, null],
    });
  });

  test("the threshold and its direction can be changed", async () => {
    await renderBuilder({ mode: "split", split: { fieldId: "tempF", values: [null, 40] } });

    await pressControl("button", "Increase Temperature");
    await pressControl("radio", "At least");

    expect((await getPreviewedSpec()).splitValue).toEqual([41, null]);
  });

  test("a two-level split swaps its sides and does not offer neutral sites", async () => {
    await renderBuilder({ mode: "split", split: { fieldId: "location", values: ["home"] } });

    await pressControl("radio", "Away");

    expect((await getPreviewedSpec()).splitValue).toEqual(["away"]);
    expect(screen.queryByText("Neutral")).not.toBeOnTheScreen();
  });
});

describe("draft", () => {
  test("survives leaving the screen", async () => {
    addRecentPlayer(buildPlayer());
    const { unmount } = await renderBuilder();
    await pressControl("button", "Pick a player");
    await pressControl("button", /^Michael Wilson/);
    await unmount();

    await renderBuilder();

    expect(
      await screen.findByRole("button", { name: /^Player: Michael Wilson/ }),
    ).toBeOnTheScreen();
  });

  test("keeps the teammate across a change of mode", async () => {
    await renderBuilder({});

    await pressControl("radio", "Split");
    await pressControl("radio", "With / without");

    expect(screen.getByRole("button", { name: /^Teammate: Marvin Harrison/ })).toBeOnTheScreen();
  });

  test("loses its teammate when the player changes", async () => {
    addRecentPlayer(buildPlayer({ id: "player-goff", name: "Jared Goff", position: "QB" }));
    await renderBuilder({});

    await pressControl("button", /^Player: /);
    await pressControl("button", /^Jared Goff/);

    expect(screen.getByRole("button", { name: /^Pick a teammate/ })).toBeOnTheScreen();
    expect(getRunButton()).toBeDisabled();
  });

  test("is emptied by Clear", async () => {
    await renderBuilder({});

    await pressControl("button", "Clear");

    expect(screen.getByRole("button", { name: "Pick a player" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Clear" })).not.toBeOnTheScreen();
  });

  test("is replaced by a question while the builder is mounted", async () => {
    const question = "Wilson targets in domes since 2025";
    await renderBuilder({});

    await act(() => loadScenarioDraft({ spec: DOME_SPEC, player: buildPlayer(), question }));

    expect(await screen.findByText(question)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Targets" })).toBeChecked();
    expect(screen.getByRole("radio", { name: "Dome" })).toBeChecked();
    expect(screen.getByRole("button", { name: "Seasons, 2025–2026" })).toBeOnTheScreen();
  });

  test("runs for a Free user once its Elite filter is removed", async () => {
    const spec = { ...DOME_SPEC, filters: { items: [WIND_FILTER] } };
    loadScenarioDraft({ spec, player: buildPlayer() });
    await renderBuilder();
    expect(await screen.findByText("The Wind filter needs Elite.")).toBeOnTheScreen();
    expect(getRunButton()).toBeDisabled();

    await pressControl("button", "Remove it");

    expect(getRunButton()).toBeEnabled();
  });
});

test("a failed catalog request can be retried", async () => {
  fakeApi.onGet("/catalog").reply(500, buildErrorBody("internal_error"));
  await renderBuilder();
  fakeApi.onGet("/catalog").reply(200, CATALOG);

  await pressControl("button", "Try again");

  expect(await screen.findByRole("button", { name: "Pick a player" })).toBeOnTheScreen();
});
