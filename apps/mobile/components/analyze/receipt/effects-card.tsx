import type { AnalysisResult } from "@signal-caller/api-client/schema";
import {
  Badge,
  Card,
  Divider,
  Heading,
  RefreshCwIcon,
  SPACE,
  Text,
  XStack,
  YStack,
} from "@signal-caller/ui";

import { CoefficientList } from "./coefficient-list";
import { GlossaryButton } from "./glossary-button";

export function EffectsCard({ result }: { result: AnalysisResult }) {
  return (
    <Card gap={0}>
      <YStack gap="$sm">
        <XStack alignItems="center" justifyContent="space-between" gap="$lg">
          <Heading>{`Effect on ${result.responseLabel} per ${result.rowUnit}`}</Heading>
          <YStack margin={-SPACE.md}>
            <GlossaryButton />
          </YStack>
        </XStack>
        {result.isBootstrap && <Badge icon={RefreshCwIcon} label="Bootstrap ranges and p-values" />}
      </YStack>
      <CoefficientList coefficients={result.coefficients} />
      <Divider />
      <Text variant="caption" tone="muted" paddingTop="$md">
        {result.methodNote}
      </Text>
    </Card>
  );
}
