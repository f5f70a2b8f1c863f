import type { AnalysisResult, Diagnostic } from "@signal-caller/api-client/schema";
import {
  CircleCheckIcon,
  Divider,
  formatCount,
  formatInterval,
  formatSigned,
  InfoIcon,
  ScatterPlot,
  Text,
  TriangleAlertIcon,
  XStack,
} from "@signal-caller/ui";
import { Fragment } from "react";

import { ResultSection } from "../../results/result-section";

export const DIAGNOSTICS_SECTION_ID = "diagnostics";

const SEVERITIES = {
  ok: { Icon: CircleCheckIcon, color: "$accent", label: "Passed" },
  info: { Icon: InfoIcon, color: "$muted", label: "Note" },
  warning: { Icon: TriangleAlertIcon, color: "$warning", label: "Warning" },
} as const;

function DiagnosticRow({ severity, message }: Diagnostic) {
  const { Icon, color, label } = SEVERITIES[severity];
  return (
    <XStack accessible role="note" aria-label={`${label}: ${message}`} gap="$sm">
      <Icon size={17} color={color} />
      <Text variant="caption" flex={1}>
        {message}
      </Text>
    </XStack>
  );
}

interface DiagnosticsSectionProps {
  result: AnalysisResult;
  diagnostics: Diagnostic[];
}

export function DiagnosticsSection({ result, diagnostics }: DiagnosticsSectionProps) {
  const { fitted, residuals, responseLabel, isLogScale } = result;
  const warningCount = diagnostics.filter(({ severity }) => severity === "warning").length;
  const range = formatInterval(Math.min(...residuals), Math.max(...residuals), formatSigned);
  return (
    <ResultSection
      id={DIAGNOSTICS_SECTION_ID}
      title="Diagnostics"
      badge={
        warningCount > 0
          ? { variant: "warning", label: formatCount(warningCount, "warning") }
          : undefined
      }
    >
      <Text variant="caption" tone="muted">
        {`Residual by fitted ${responseLabel}${isLogScale ? ", on the log scale" : ""}`}
      </Text>
      <ScatterPlot
        points={fitted.map((x, index) => ({ x, y: residuals[index] ?? 0 }))}
        referenceLine="zero"
        summary={`Residual plot. The model’s misses run from ${range}.`}
      />
      {diagnostics.map((diagnostic) => (
        <Fragment key={diagnostic.message}>
          <Divider />
          <DiagnosticRow {...diagnostic} />
        </Fragment>
      ))}
    </ResultSection>
  );
}
