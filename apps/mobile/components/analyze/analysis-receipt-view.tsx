import type { AnalysisResult, AnalysisSpec } from "@signal-caller/api-client/schema";
import { formatCount, formatSpan, joinDetails, Notice } from "@signal-caller/ui";

import { DataFreshness } from "../results/data-freshness";
import { ResultLayout, type ResultViewProps } from "../results/result-layout";
import { DiagnosticsSection } from "./receipt/diagnostics-section";
import { EffectsCard } from "./receipt/effects-card";
import { FitChartCard } from "./receipt/fit-chart-card";
import { FitSummary } from "./receipt/fit-summary";
import { ProgressSteps } from "./receipt/progress-steps";

interface AnalysisReceiptViewProps extends ResultViewProps {
  spec: AnalysisSpec;
  result: AnalysisResult;
}

export function AnalysisReceiptView({ spec, result, ...layoutProps }: AnalysisReceiptViewProps) {
  const { n, player, position, seasons, diagnostics } = result;
  const coefficientCount = result.coefficients.length;
  // A built-in link changes how the effects read, so it must not hide in a collapsed section.
  const formulaNotes = diagnostics.filter(({ kind }) => kind === "formula");
  const otherDiagnostics = diagnostics.filter(({ kind }) => kind !== "formula");
  const gameCount = formatCount(result.gameCount, player ? "game" : "player-game");

  return (
    <ResultLayout
      teamColor={player?.teamColor}
      eyebrow={joinDetails(position, player?.team, formatSpan(seasons), result.modelLabel)}
      headline={result.headline}
      filterLabels={result.filterLabels}
      title={result.title}
      {...layoutProps}
    >
      <ProgressSteps
        step={{ step: "modelFit", n, coefficientCount }}
        receivedCount={coefficientCount}
      />
      <FitSummary result={result} />
      {formulaNotes.length > 0 && (
        <Notice variant="warning" message={formulaNotes.map(({ message }) => message).join(" ")} />
      )}
      <EffectsCard result={result} />
      <FitChartCard result={result} />
      <DiagnosticsSection result={result} diagnostics={otherDiagnostics} />
      <DataFreshness
        scope={spec.includePlayoffs ? `${gameCount} with playoffs` : gameCount}
        freshness={result.freshness}
      />
    </ResultLayout>
  );
}
