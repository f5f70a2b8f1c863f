import type { SaveRequest } from "@signal-caller/api-client/saved";

import { AnalysisReceiptView } from "../analyze/analysis-receipt-view";
import type { ResultViewProps } from "../results/result-layout";
import { ScenarioResultView } from "../scenario/result/scenario-result-view";

export function ResultView({ content, ...props }: ResultViewProps & { content: SaveRequest }) {
  return content.type === "scenario" ? (
    <ScenarioResultView spec={content.spec} result={content.result} {...props} />
  ) : (
    <AnalysisReceiptView spec={content.spec} result={content.result} {...props} />
  );
}
