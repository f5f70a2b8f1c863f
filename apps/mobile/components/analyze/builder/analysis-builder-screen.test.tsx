import type { AnalysisSpec } from "@signal-caller/api-client/schema";
import { fireEvent, renderHook, screen } from "@testing-library/react-native";

import { loadAnalysisDraft } from "../../../lib/analyze/draft-store";
import { useAnalysisRequest } from "../../../lib/analyze/request-store";
import { buildAnalysisSpec, RUNNING_BACK } from "../../../test/fixtures/analyze";
import { buildRunUsage, buildUsage } from "../../../test/fixtures/core";
import { pressControl } from "../../../test/press";
import { getCurrentHref, renderScreen } from "../../../test/render";
import { AnalysisBuilderScreen } from "./analysis-builder-screen";

type RenderOptions = Parameters<typeof renderScreen>[1];

function renderBuilder(overrides: Partial<AnalysisSpec> = {}, options?: RenderOptions) {
  loadAnalysisDraft({
    spec: buildAnalysisSpec(overrides),
    player: RUNNING_BACK,
    seasons: [2024, 2026],
  });
  return renderScreen(<AnalysisBuilderScreen />, options);
}

function buildNumericPredictors(...fieldIds: string[]) {
  return fieldIds.map((field) => ({ field, kind: "numeric" as const }));
}

function getRunButton() {
  return screen.getByRole("button", { name: "Run Analysis" });
}

async function submitSpec() {
  await pressControl("button", "Run Analysis");
  expect(getCurrentHref()).toBe("/analyze/result");
  const { result } = await renderHook(useAnalysisRequest);
  return result.current?.spec;
}

test("asks for a player first", async () => {
  await renderScreen(<AnalysisBuilderScreen />);

  expect(await screen.findByText("Pick a player to start.")).toBeOnTheScreen();
  expect(getRunButton()).toBeDisabled();
});

test("asks for a predictor once there is a subject", async () => {
  await renderBuilder({ predictors: [] });

  expect(screen.getByText("Add a predictor, or pick a quick start.")).toBeOnTheScreen();
  expect(getRunButton()).toBeDisabled();
});

test("a quick start fills the form for a position group", async () => {
  await renderScreen(<AnalysisBuilderScreen />);
  await pressControl("radio", "Position group");
  await pressControl("radio", "RB");

  await pressControl("button", /^Does game flow matter/);

  expect(await submitSpec()).toEqual(buildAnalysisSpec({ subject: "RB" }));
});

test("sends the chosen predictors, baseline and degree", async () => {
  await renderBuilder();

  await pressControl("button", "Remove predictor: Score margin");
  await pressControl("button", "Add predictors");
  await pressControl("checkbox", "Week");
  await pressControl("button", "Done");
  await pressControl("button", "Quarter baseline, Most common");
  await pressControl("radio", "Q4");
  await pressControl("radio", "Polynomial");
  await pressControl("radio", "Degree 3");

  expect(await submitSpec()).toMatchObject({
    predictors: [{ field: "quarter", baseline: "4" }, { field: "week" }],
    model: "polynomial",
    degree: 3,
  });
});

test.each([
  ["Strength (λ)", "0", "λ must be greater than 0"],
  ["Strength (λ)", "-1", "λ must be greater than 0"],
  ["Strength (λ)", "", "Enter a number, like 0.1"],
  ["Strength (λ)", "1.2.3", "Enter a number, like 0.1"],
  ["Strength (λ)", "1e999", "λ can be at most 1,000,000"],
  ["Mix (α)", "1,5", "α must be from 0 to 1"],
  ["Mix (α)", "-0.1", "α must be from 0 to 1"],
])("%s of %p shows an error and disables Run", async (label, text, message) => {
  await renderBuilder({ reg: "elasticnet" });

  await fireEvent.changeText(screen.getByLabelText(label), text);

  expect(screen.getByRole("alert")).toHaveTextContent(message);
  expect(getRunButton()).toBeDisabled();
});

test("accepts a decimal comma", async () => {
  await renderBuilder({ reg: "elasticnet" });

  await fireEvent.changeText(screen.getByLabelText("Strength (λ)"), "0,25");
  await fireEvent.changeText(screen.getByLabelText("Mix (α)"), ",7");

  expect(await submitSpec()).toMatchObject({ lambda: 0.25, alpha: 0.7 });
});

test("ignores the value of a hidden field", async () => {
  await renderBuilder({ reg: "lasso", lambda: 0, alpha: 7, degree: 3 });

  await pressControl("radio", "None");

  expect(await submitSpec()).toEqual(buildAnalysisSpec());
});

test("removes a predictor that becomes the response", async () => {
  await renderBuilder({ predictors: buildNumericPredictors("fpPpr", "week") });

  await pressControl("radio", "PPR points");

  expect(await submitSpec()).toMatchObject({ response: "fpPpr", predictors: [{ field: "week" }] });
});

test("drops the stats that a new position does not record", async () => {
  await renderBuilder({ predictors: buildNumericPredictors("targets", "week") });

  await pressControl("radio", "Position group");
  await pressControl("radio", "K");

  expect(await submitSpec()).toMatchObject({ response: "fpPpr", predictors: [{ field: "week" }] });
});

test("does not offer the response as a predictor", async () => {
  await renderBuilder();

  await pressControl("button", "Add predictors");

  expect(screen.queryByRole("checkbox", { name: "Carries" })).not.toBeOnTheScreen();
});

test("disables a game-only stat beside a play-level predictor", async () => {
  await renderBuilder();

  await pressControl("button", "Add predictors");

  expect(screen.getByRole("checkbox", { name: "Snaps" })).toBeDisabled();
});

test("allows eight predictors at most", async () => {
  const fieldIds = ["tempF", "windMph", "week", "season", "targets", "rec", "recYds", "fpPpr"];
  await renderBuilder({ predictors: buildNumericPredictors(...fieldIds) });

  await pressControl("button", "Add predictors");

  expect(screen.getByRole("checkbox", { name: "Opponent" })).toBeDisabled();
  expect(screen.getByRole("checkbox", { name: "Week" })).toBeEnabled();
});

test.each<[Partial<AnalysisSpec>, RegExp]>([
  [
    { model: "polynomial", predictors: [{ field: "roof", kind: "categorical" }] },
    /^A polynomial needs/,
  ],
  [{ response: "snaps" }, /^We only have snaps for whole games/],
  [
    { filters: { items: [{ field: "windMph", op: "between", values: [15, null] }] } },
    /^The Wind.* filter needs Elite/,
  ],
])("explains why %j cannot run", async (overrides, message) => {
  await renderBuilder(overrides);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getRunButton()).toBeDisabled();
});

test("keeps the draft after the screen closes", async () => {
  const { unmount } = await renderBuilder();
  await pressControl("radio", "Ridge");
  await unmount();

  await renderScreen(<AnalysisBuilderScreen />);

  expect(await screen.findByRole("radio", { name: "Ridge" })).toBeChecked();
});

test("disables Run offline", async () => {
  await renderBuilder({}, { isOnline: false });

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(getRunButton()).toBeDisabled();
});

test("shows the limit in place of Run", async () => {
  await renderBuilder({}, { usage: buildUsage({ analyze: buildRunUsage(0) }) });

  expect(screen.getByRole("button", { name: /^Limit reached — resets in/ })).toBeDisabled();
});
