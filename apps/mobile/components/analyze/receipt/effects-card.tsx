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

import { DefinitionsButton } from "../../results/definitions-button";
import { CoefficientList } from "./coefficient-list";
import { DEFINITIONS } from "./definitions";

export function EffectsCard({ result }: { result: AnalysisResult }) {
  return (
    <Card gap={0}>
      <YStack gap="$sm">
        <XStack alignItems="center" justifyContent="space-between" gap="$lg">
          <Heading>{`Effect on ${result.responseLabel} per ${result.rowUnit}`}</Heading>
          <YStack margin={-SPACE.md}>
            <DefinitionsButton title="Reading this receipt" definitions={DEFINITIONS} />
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
