import type { ScenarioResult } from "@signal-caller/api-client/schema";
import { act, screen, userEvent, within } from "@testing-library/react-native";

import {
  buildLowSnapGame,
  buildScenarioGames,
  buildScenarioResult,
  buildScenarioSide,
  SCENARIO_SPEC,
} from "../../../test/fixtures/scenario-result";
import { renderScreen } from "../../../test/render";
import { ScenarioResultView } from "./scenario-result-view";

const EMPTY_SIDE_RESULT: Partial<ScenarioResult> = {
  sideB: buildScenarioSide({ games: [], mean: null, median: null, lo90: null, hi90: null }),
  diff: null,
  diffLo: null,
  diffHi: null,
  pValue: null,
  cohensD: null,
  direction: "flat",
  verdict: "Not enough data",
  relatedStats: [{ stat: "targets", label: "Targets", meanA: 5.4, meanB: null, diff: null }],
};

function renderResult(overrides: Partial<ScenarioResult> = {}) {
  return renderScreen(
    <ScenarioResultView
      spec={SCENARIO_SPEC}
      result={buildScenarioResult(overrides)}
      actions={null}
    />,
  );
}

/** Taps the left end of side A's lane, where a value of zero is drawn. */
function tapZeroOfSideA() {
  const { onResponderRelease } = screen.getByTestId("estimation-plot-touch-area").props;
  return act(() => onResponderRelease({ nativeEvent: { locationX: 20, locationY: 40 } }));
}

test("leads with the answer and its context", async () => {
  await renderResult();

  expect(screen.getByRole("heading", { name: /averaged 12.0 more points/ })).toBeOnTheScreen();
  expect(screen.getByText("WR · ARI · 2024–2026 · PPR points")).toBeOnTheScreen();
});

test("shows a side's mean, game count, median and interval", async () => {
  await renderResult();

  expect(screen.getByLabelText("With Cole")).toHaveTextContent(
    ["With Cole", "8.5", "5 games", "Median 8.0", "90%: 4.9 to 12.3"].join(""),
  );
});

test("shows the difference with its interval, p-value and effect size", async () => {
  await renderResult();

  expect(
    screen.getByRole("img", { name: "Difference +12.0, 90% range +6.2 to +17.8" }),
  ).toBeOnTheScreen();
  expect(screen.getByText("p = 0.009 · Cohen’s d 2.64 · 90% range")).toBeOnTheScreen();
});

test.each([
  ["Clear effect", "down"],
  ["Likely effect", "up"],
  ["Probably noise", "flat"],
  ["Not enough data", "flat"],
] as const)("shows the verdict %p with the direction %p", async (verdict, direction) => {
  await renderResult({ verdict, direction });

  expect(screen.getByText(verdict)).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: `Direction: ${direction}` })).toBeOnTheScreen();
});

test("shows both game counts when a side is empty", async () => {
  await renderResult(EMPTY_SIDE_RESULT);

  expect(screen.getByText("5 games")).toBeOnTheScreen();
  expect(screen.getByText("0 games")).toBeOnTheScreen();
});

test("omits the statistics that an empty side leaves undefined", async () => {
  await renderResult(EMPTY_SIDE_RESULT);

  expect(screen.queryByText(/p =|Cohen|NaN|null|What else changed/)).not.toBeOnTheScreen();
});

test("names the unit of a play-level split", async () => {
  await renderResult({ isRate: true, unitLabel: "per 10 team plays" });

  expect(
    within(screen.getByLabelText("With Cole")).getByText("per 10 team plays"),
  ).toBeOnTheScreen();
});

test("gives the chart a spoken summary", async () => {
  await renderResult();

  expect(
    screen.getByRole("img", { name: /With Cole: 5 games from 3.5 to 14.0, average 8.5/ }),
  ).toBeOnTheScreen();
});

describe("a dot", () => {
  const sideA = buildScenarioSide({ label: "With Cole", games: buildScenarioGames([20, 0], 2024) });

  test("names its game when tapped", async () => {
    await renderResult({ sideA });

    await tapZeroOfSideA();

    expect(screen.getByLabelText("Selected game")).toHaveTextContent(/vs SEA 2024 Week 2/);
  });

  test("is deselected by a second tap", async () => {
    await renderResult({ sideA });
    await tapZeroOfSideA();

    await tapZeroOfSideA();

    expect(screen.queryByLabelText("Selected game")).not.toBeOnTheScreen();
  });
});

test("compares the position's other stats", async () => {
  await renderResult();

  expect(screen.getByLabelText("What else changed")).toHaveTextContent(/Targets5\.412\.5\+7\.1/);
});

test("lists the games of the chosen side", async () => {
  await renderResult();

  await userEvent.press(screen.getByRole("radio", { name: "With · 5" }));

  expect(screen.getAllByText(/^2025 Week/)).toHaveLength(5);
});

test("opens the rest of a long game list in a sheet", async () => {
  await renderResult({
    sideB: buildScenarioSide({ games: buildScenarioGames([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]) }),
  });
  expect(screen.queryByText("2026 Week 7")).not.toBeOnTheScreen();

  await userEvent.press(screen.getByRole("button", { name: "See all 11 games" }));

  expect(screen.getByText("2026 Week 7")).toBeOnTheScreen();
});

test("marks a game with a low snap share", async () => {
  await renderResult({ sideB: buildScenarioSide({ games: [buildLowSnapGame(0)] }) });

  expect(screen.getByText("Reed played 19% of snaps, usually 82%")).toBeOnTheScreen();
});

test("warns beside the verdict when a low-snap game shifts the difference", async () => {
  const games = [...buildScenarioGames([16, 20]), buildLowSnapGame(0)];

  await renderResult({ sideB: buildScenarioSide({ games }), diff: 3.5 });

  expect(screen.getByLabelText("Difference")).toHaveTextContent(
    /Leave out 1 game with under half the usual snaps, and the gap is \+9\.5\./,
  );
});

test("states the filters in force under the answer", async () => {
  await renderResult({ filterLabels: ["Outdoors", "On grass"] });

  expect(screen.getByText("Outdoors · On grass")).toBeOnTheScreen();
});

test("states why games were left out", async () => {
  await renderResult({ exclusions: [{ gameCount: 1, reason: "temperature unknown" }] });

  expect(screen.getByText("1 game left out: temperature unknown")).toBeOnTheScreen();
});

test("states the data week", async () => {
  await renderResult();

  expect(screen.getByText("Regular season · Data through 2026 Week 17")).toBeOnTheScreen();
});

test("explains the range, the p-value and Cohen's d", async () => {
  await renderResult();

  await userEvent.press(screen.getByRole("button", { name: "Explain these numbers" }));

  expect(screen.getAllByRole("heading", { name: /^(90% range|p-value|Cohen’s d)$/ })).toHaveLength(
    3,
  );
});
