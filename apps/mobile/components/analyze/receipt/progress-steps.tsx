import type { AnalysisStep } from "@signal-caller/api-client/schema";
import { CircleCheckIcon, CircleDashedIcon, formatCount, Text, XStack } from "@signal-caller/ui";

function Step({ label, isDone }: { label: string; isDone: boolean }) {
  const Icon = isDone ? CircleCheckIcon : CircleDashedIcon;
  return (
    <XStack
      accessible
      role="listitem"
      aria-label={`${label}, ${isDone ? "done" : "waiting"}`}
      alignItems="center"
      gap="$xs"
    >
      <Icon size={15} color={isDone ? "$accent" : "$muted"} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </XStack>
  );
}

interface ProgressStepsProps {
  /** The last completed step. */
  step: AnalysisStep | null;
  receivedCount: number;
}

export function ProgressSteps({ step, receivedCount }: ProgressStepsProps) {
  const effectsLabel = step
    ? `${receivedCount} of ${formatCount(step.coefficientCount, "effect")}`
    : "Effects";
  return (
    <XStack role="list" aria-label="Progress" flexWrap="wrap" columnGap="$md" rowGap="$xs">
      <Step label="Data loaded" isDone={step !== null} />
      <Step label="Model fit" isDone={step?.step === "modelFit"} />
      <Step label={effectsLabel} isDone={receivedCount === step?.coefficientCount} />
    </XStack>
  );
}
