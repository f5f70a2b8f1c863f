import type { ScenarioResult } from "@signal-caller/api-client/schema";
import {
  formatInterval,
  formatNumber,
  formatPValue,
  formatSigned,
  Heading,
  IconButton,
  InfoIcon,
  ListCard,
  Section,
  Sheet,
  Text,
  XStack,
  YStack,
} from "@signal-caller/ui";
import { useState } from "react";

import { VerdictLegend } from "../../results/verdict-legend";

interface DefinitionProps {
  term: string;
  value: string;
  children: string;
}

function Definition({ term, value, children }: DefinitionProps) {
  return (
    <YStack gap="$xs" paddingVertical={14}>
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap="$md">
        <Heading>{term}</Heading>
        <Text variant="value">{value}</Text>
      </XStack>
      <Text tone="muted">{children}</Text>
    </YStack>
  );
}

/** Opens a sheet that explains the range, the p-value and Cohen's d with this result's values. */
export function HelpButton({ result }: { result: ScenarioResult }) {
  const [isOpen, setIsOpen] = useState(false);
  const { diffLo, diffHi, pValue, cohensD, decimalPlaces } = result;
  const range = formatInterval(diffLo, diffHi, (value) => formatSigned(value, decimalPlaces));
  return (
    <>
      <IconButton
        icon={InfoIcon}
        size="small"
        tone="muted"
        label="Explain these numbers"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Reading this result">
        <ListCard>
          <Definition term="90% range" value={range}>
            The gaps that fit these games. Fewer games make it wider. If it crosses “No change”, the
            real gap could go either way.
          </Definition>
          <Definition term="p-value" value={formatPValue(pValue)}>
            How often luck alone would make a gap at least this big if the two sides were really
            alike. The smaller it is, the stronger the evidence.
          </Definition>
          <Definition term="Cohen’s d" value={formatNumber(cohensD, 2)}>
            The gap measured against his usual game-to-game swing. About 0.2 is small, 0.5 medium
            and 0.8 large.
          </Definition>
        </ListCard>
        <Section label="The verdicts">
          <VerdictLegend />
        </Section>
        <Text variant="caption" tone="muted" textAlign="center">
          A split describes past games. It doesn’t show a cause or predict the next one.
        </Text>
      </Sheet>
    </>
  );
}
