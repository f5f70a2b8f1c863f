import type { AnalysisProgress } from "@signal-caller/api-client/analyze";
import { Card, formatCount, Skeleton, Spinner, Text, XStack, YStack } from "@signal-caller/ui";

import { CoefficientList } from "./coefficient-list";
import { ProgressSteps } from "./progress-steps";

const DEFAULT_PLACEHOLDER_COUNT = 3;
const MAX_PLACEHOLDER_COUNT = 6;
const MEASURE_COUNT = 4;

function describeActivity({ step }: AnalysisProgress): string {
  if (step === null) return "Loading games…";
  return step.step === "dataLoaded" ? `Fitting ${formatCount(step.n, "row")}…` : "Reading effects…";
}

function SummaryPlaceholder() {
  return (
    <Card gap="$md">
      <XStack gap="$xl" paddingBottom="$md">
        {Array.from({ length: MEASURE_COUNT }, (_, index) => (
          <YStack key={index} flex={1} gap="$sm">
            <Skeleton variant="line" height={22} />
            <Skeleton variant="line" height={10} width="60%" />
          </YStack>
        ))}
      </XStack>
      <Skeleton variant="line" height={10} />
      <Skeleton variant="line" height={10} width="70%" />
    </Card>
  );
}

function CoefficientPlaceholder() {
  return (
    <XStack gap="$md" paddingVertical="$md">
      <YStack flex={1} gap="$sm">
        <Skeleton variant="line" height={14} width="70%" />
        <Skeleton variant="line" height={10} width="52%" />
        <Skeleton variant="line" height={10} width="44%" />
      </YStack>
      <Skeleton variant="line" height={16} width={52} />
    </XStack>
  );
}

/** The receipt's outline, which fills as events arrive. */
export function StreamingReceipt({ progress }: { progress: AnalysisProgress }) {
  const { step, coefficients } = progress;
  const pendingCount = (step?.coefficientCount ?? DEFAULT_PLACEHOLDER_COUNT) - coefficients.length;
  const activity = describeActivity(progress);
  return (
    <>
      <ProgressSteps step={step} receivedCount={coefficients.length} />
      <SummaryPlaceholder />
      <Card gap={0}>
        <XStack alignItems="center" justifyContent="space-between" gap="$sm">
          <Text variant="title" aria-live="polite">
            {activity}
          </Text>
          <Spinner label="Running analysis" />
        </XStack>
        {coefficients.length > 0 && <CoefficientList coefficients={coefficients} />}
        {Array.from({ length: Math.min(pendingCount, MAX_PLACEHOLDER_COUNT) }, (_, index) => (
          <CoefficientPlaceholder key={index} />
        ))}
      </Card>
    </>
  );
}
