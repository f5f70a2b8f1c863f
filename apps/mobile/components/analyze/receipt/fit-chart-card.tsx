import type { AnalysisResult } from "@signal-caller/api-client/schema";
import { Card, formatCount, formatNumber, Heading, ScatterPlot, Text } from "@signal-caller/ui";

function describeDots({ fitted, n, rowUnit }: AnalysisResult): string {
  return fitted.length < n
    ? `The dots are ${formatNumber(fitted.length, 0)} of ${formatCount(n, rowUnit)}, evenly sampled.`
    : `Each dot is a ${rowUnit}.`;
}

export function FitChartCard({ result }: { result: AnalysisResult }) {
  const { fitted, residuals, responseLabel, isLogScale } = result;
  const convertToResponseScale = (value: number) => (isLogScale ? Math.exp(value) : value);
  const points = fitted.map((value, index) => ({
    x: convertToResponseScale(value),
    y: convertToResponseScale(value + (residuals[index] ?? 0)),
  }));
  return (
    <Card>
      <Heading>Fitted vs actual</Heading>
      <Text variant="caption" tone="muted">
        {`Actual ${responseLabel} (up) by fitted (across)`}
      </Text>
      <ScatterPlot
        points={points}
        referenceLine="identity"
        summary={`Fitted vs actual ${responseLabel}. ${result.fitNote}`}
      />
      <Text variant="caption" tone="muted">
        {`${describeDots(result)} The closer to the dashed line, the better the fit.`}
      </Text>
    </Card>
  );
}
