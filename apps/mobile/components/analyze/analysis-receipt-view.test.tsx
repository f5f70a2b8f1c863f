import type { AnalysisResult } from "@signal-caller/api-client/schema";
import { screen } from "@testing-library/react-native";

import {
  buildAnalysisResult,
  buildAnalysisSpec,
  buildCoefficient,
} from "../../test/fixtures/analyze";
import { pressControl } from "../../test/press";
import { renderScreen } from "../../test/render";
import { AnalysisReceiptView } from "./analysis-receipt-view";

function renderReceipt(overrides: Partial<AnalysisResult> = {}) {
  const result = buildAnalysisResult(overrides);
  return renderScreen(
    <AnalysisReceiptView spec={buildAnalysisSpec()} result={result} actions={null} />,
  );
}

function getRow(name: string | RegExp) {
  return screen.getByRole("listitem", { name });
}

test("shows each coefficient with its estimate, interval, p-value and effect size", async () => {
  await renderReceipt();

  expect(
    getRow("Q2 vs Q1 (baseline), +0.66, 95%: −0.27 to +1.60, p = 0.164 · β +0.11"),
  ).toBeOnTheScreen();
  expect(
    getRow("Score margin per point, +0.05, 95%: +0.02 to +0.08, p = 0.005 · β +0.18"),
  ).toBeOnTheScreen();
});

test.each(["R²: 0.06", "Adj. R²: 0.04", "RMSE: 2.62", "Quarters: 251"])(
  "shows %s",
  async (name) => {
    await renderReceipt();

    expect(screen.getByRole("group", { name })).toBeOnTheScreen();
  },
);

test("shows the fitted-vs-actual chart", async () => {
  await renderReceipt();

  expect(screen.getByRole("img", { name: /^Fitted vs actual carries/ })).toBeOnTheScreen();
});

test("shows the last-updated week", async () => {
  await renderReceipt();

  expect(screen.getByText(/^62 games · Data through 2026 Week/)).toBeOnTheScreen();
});

test("names the filters in force", async () => {
  await renderReceipt({ filterLabels: ["Home", "Grass"] });

  expect(screen.getByText("Home · Grass")).toBeOnTheScreen();
});

test("opens the diagnostics, which count their warnings", async () => {
  await renderReceipt();

  await pressControl("button", "Diagnostics, 1 warning");

  expect(screen.getByRole("img", { name: /^Residual plot.*−1.5 to \+3.0/ })).toBeOnTheScreen();
  expect(
    screen.getByRole("note", { name: "Warning: Residuals are not bell-shaped." }),
  ).toBeOnTheScreen();
});

test("shows a formula note while the diagnostics are collapsed", async () => {
  const message = "The formula for PPR points includes catches.";
  await renderReceipt({ diagnostics: [{ kind: "formula", severity: "warning", message }] });

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([true, false])("labels bootstrap intervals: %p", async (isBootstrap) => {
  await renderReceipt({ isBootstrap });

  expect(screen.queryAllByText("Bootstrap ranges and p-values")).toHaveLength(Number(isBootstrap));
});

test("marks a zeroed term", async () => {
  await renderReceipt({ coefficients: [buildCoefficient({ est: 0, isZeroed: true })] });

  expect(getRow(/^Q2 vs Q1.*zeroed$/)).toHaveTextContent(/Zeroed/);
});

test("says that a rare level has no interval", async () => {
  const missing = { lo95: null, hi95: null, p: null };
  await renderReceipt({ coefficients: [buildCoefficient(missing)] });

  expect(getRow("Q2 vs Q1 (baseline), +0.66, No range or p-value, β +0.11")).toBeOnTheScreen();
});

test("reads an exponential coefficient as a percent change too", async () => {
  await renderReceipt({
    isLogScale: true,
    coefficients: [buildCoefficient({ percentChange: 93.5 })],
  });

  expect(getRow(/^Q2 vs Q1/)).toHaveTextContent(/\+93\.5%.*Log scale: \+0\.66/);
});

test("explains its numbers in a sheet", async () => {
  await renderReceipt();

  await pressControl("button", "Explain these numbers");

  expect(screen.getByRole("heading", { name: "95% range" })).toBeOnTheScreen();
});
