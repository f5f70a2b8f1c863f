import type { PlayerLevel } from "@signal-caller/api-client/schema";
import { screen, waitFor } from "@testing-library/react-native";

import type { ScenarioDraft } from "../../../lib/scenario/draft";
import type { Split } from "../../../lib/scenario/split";
import { renderControlled } from "../../../test/controlled";
import { fakeApi } from "../../../test/fake-api";
import { buildDraft, QUARTERBACK_LEVELS } from "../../../test/fixtures/builder";
import { buildPlayer, CATALOG } from "../../../test/fixtures/core";
import { pressControl } from "../../../test/press";
import { advanceTime } from "../../../test/render";
import { SplitField } from "./split-field";

const LEVELS_DELAY_MS = 5000;

function renderField(initialSplit: Split | null, overrides: Partial<ScenarioDraft> = {}) {
  return renderControlled(initialSplit, ({ value: split, ...props }) => (
    <SplitField
      catalog={CATALOG}
      draft={buildDraft({ mode: "split", split, ...overrides })}
      {...props}
    />
  ));
}

async function openPicker(overrides?: Partial<ScenarioDraft>) {
  const onChange = await renderField(null, overrides);
  await pressControl("button", /^Pick a split/);
  return onChange;
}

async function pressQuarterbackWhileLoading(levels: PlayerLevel[]) {
  fakeApi
    .onGet("/players/player-wilson/levels/quarterback")
    .reply(() => new Promise((resolve) => setTimeout(resolve, LEVELS_DELAY_MS, [200, levels])));
  const onChange = await openPicker();
  await pressControl("radio", /^Quarterback, /);
  return onChange;
}

describe("a tap before the player's levels have loaded", () => {
  test("selects his most frequent level once they have", async () => {
    const onChange = await pressQuarterbackWhileLoading(QUARTERBACK_LEVELS);

    await advanceTime(LEVELS_DELAY_MS);

    const expectedSplit = { fieldId: "quarterback", values: ["qb-brissett"] };
    await waitFor(() => expect(onChange.mock.calls).toEqual([[expectedSplit]]));
  });

  test("is cancelled by a tap on another split", async () => {
    const onChange = await pressQuarterbackWhileLoading(QUARTERBACK_LEVELS);
    await pressControl("radio", /^Wind, /);

    await advanceTime(LEVELS_DELAY_MS);
    await pressControl("button", /^Split: Wind/);

    expect(onChange.mock.calls).toEqual([[{ fieldId: "windMph", values: [15, null] }]]);
  });

  test("shows the reason instead of selecting a field with one level", async () => {
    const onChange = await pressQuarterbackWhileLoading(QUARTERBACK_LEVELS.slice(0, 1));

    await advanceTime(LEVELS_DELAY_MS);

    const name = "Quarterback, Jacoby Brissett only in 2024–2026";
    expect(await screen.findByRole("radio", { name })).toBeDisabled();
    expect(onChange).not.toHaveBeenCalled();
  });
});

test("a quarterback split needs a player", async () => {
  await openPicker({ player: null });

  expect(screen.getByRole("radio", { name: /^Quarterback, After you pick/ })).toBeDisabled();
});

test("a kicker has no play-level splits", async () => {
  await openPicker({ player: buildPlayer({ position: "K" }) });

  expect(screen.getByRole("radio", { name: /^Down, Kickers are only/ })).toBeDisabled();
  expect(screen.getByRole("radio", { name: /^Wind, / })).toBeEnabled();
});

test("a game-only stat has no play-level splits", async () => {
  await openPicker({ stat: "snaps" });

  expect(screen.getByRole("radio", { name: /^Down, We only have snaps/ })).toBeDisabled();
});

describe("a field with many levels", () => {
  const thursdaySplit = { fieldId: "dayOfWeek", values: ["Thursday"] };

  test("changes its side with one tap", async () => {
    const onChange = await renderField(thursdaySplit);

    await pressControl("radio", "Monday");

    expect(onChange).toHaveBeenCalledWith({ fieldId: "dayOfWeek", values: ["Monday"] });
  });

  test("combines levels after Pick several", async () => {
    const onChange = await renderField(thursdaySplit);

    await pressControl("button", "Pick several");
    await pressControl("checkbox", "Monday");

    expect(onChange).toHaveBeenCalledWith({ fieldId: "dayOfWeek", values: ["Thursday", "Monday"] });
  });

  test("keeps its first level after Pick just one", async () => {
    const onChange = await renderField({ fieldId: "down", values: [3, 4] });

    await pressControl("button", "Pick just one");

    expect(onChange).toHaveBeenCalledWith({ fieldId: "down", values: [3] });
  });
});
