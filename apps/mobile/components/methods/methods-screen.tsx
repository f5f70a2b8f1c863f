import { useCatalog } from "@signal-caller/api-client/catalog";
import {
  CalendarIcon,
  ChartScatterIcon,
  Collapsible,
  formatSigned,
  GitCompareArrowsIcon,
  Heading,
  type IconComponent,
  ListCard,
  Notice,
  Section,
  Text,
  TrophyIcon,
  XStack,
  YStack,
} from "@signal-caller/ui";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { DATA_CREDIT } from "../results/data-credit";
import { VerdictLegend } from "../results/verdict-legend";
import { AppScreen } from "../shell/app-screen";
import {
  ANALYZE_DEFINITIONS,
  type Definition,
  SAMPLE_DEFINITIONS,
  SCENARIO_DEFINITIONS,
  SCORING_RULES,
} from "./methods-content";
import { RangeExamples } from "./range-examples";

function Topic(props: { title: string; icon: IconComponent; children: ReactNode }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Collapsible
      {...props}
      variant="row"
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}
    />
  );
}

function DefinitionList({ definitions }: { definitions: Definition[] }) {
  return definitions.map(({ term, meaning }) => (
    <YStack key={term} gap="$xxs">
      <Text variant="bodyStrong">{term}</Text>
      <Text tone="muted">{meaning}</Text>
    </YStack>
  ));
}

function ScoringTable() {
  return SCORING_RULES.map(({ event, points }) => (
    <View key={event} accessible role="group" aria-label={`${event}: ${points}`}>
      <XStack gap="$lg">
        <Text flex={1} tone="muted">
          {event}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {formatSigned(points, Number.isInteger(points) ? 0 : 1)}
        </Text>
      </XStack>
    </View>
  ));
}

export function MethodsScreen() {
  const freshness = useCatalog().data?.freshness;

  return (
    <AppScreen title="How the numbers work" navigation="back">
      <YStack gap="$xs">
        <Heading variant="headline">Signal or noise?</Heading>
        <Text tone="muted">
          Split any player’s games in two and the averages will differ. We check whether the gap is
          bigger than luck usually makes it.
        </Text>
      </YStack>
      <RangeExamples />
      <Section label="The four verdicts">
        <VerdictLegend />
      </Section>
      <Notice
        title="A pattern, not a prediction"
        message="A verdict describes past games and doesn’t say why. Try ten splits that don’t matter, and about one will still look like an effect."
      />
      <Section label="In detail">
        <ListCard>
          <Topic title="Reading a Scenario" icon={GitCompareArrowsIcon}>
            <DefinitionList definitions={SCENARIO_DEFINITIONS} />
          </Topic>
          <Topic title="Reading an analysis" icon={ChartScatterIcon}>
            <DefinitionList definitions={ANALYZE_DEFINITIONS} />
          </Topic>
          <Topic title="Which games count" icon={CalendarIcon}>
            <DefinitionList definitions={SAMPLE_DEFINITIONS} />
          </Topic>
          <Topic title="Fantasy scoring" icon={TrophyIcon}>
            <ScoringTable />
          </Topic>
        </ListCard>
      </Section>
      <YStack gap="$xxs" paddingTop="$xs">
        {freshness && (
          <Text variant="captionStrong" tone="muted" textAlign="center">
            {freshness.label}
          </Text>
        )}
        <Text variant="caption" tone="muted" textAlign="center">
          {DATA_CREDIT}
        </Text>
      </YStack>
    </AppScreen>
  );
}
