import type { ScenarioResult, ScenarioSpec } from "@signal-caller/api-client/schema";
import { getTeamBackground, LogoMark, Text, XStack, YStack } from "@signal-caller/ui";

import { formatEyebrow, formatSeasonType } from "../../../lib/scenario/result-wording";
import { DATA_CREDIT } from "../../results/data-credit";
import { DataFreshness } from "../../results/data-freshness";
import { ResultHero } from "../../results/result-hero";
import { DifferenceCard } from "./difference-card";
import { SideCards } from "./side-cards";

interface ShareCardProps {
  spec: ScenarioSpec;
  result: ScenarioResult;
}

/** The shared image. It states its filters and sources, because it is read outside the app. */
export function ShareCard({ spec, result }: ShareCardProps) {
  const { teamColor } = result.player;
  return (
    <YStack backgroundColor="$background">
      <XStack
        alignItems="center"
        gap="$sm"
        paddingHorizontal="$lg"
        paddingVertical="$md"
        backgroundColor={getTeamBackground(teamColor)}
      >
        <LogoMark size={26} />
        <Text variant="button" tone="onTeam">
          Signal Caller
        </Text>
      </XStack>
      <ResultHero
        teamColor={teamColor}
        eyebrow={formatEyebrow(spec, result)}
        headline={result.headline}
        filterLabels={result.filterLabels}
      />
      <YStack gap="$md" padding="$md">
        <SideCards result={result} variant="brief" />
        <DifferenceCard result={result} />
        <YStack gap="$xxs">
          <Text variant="captionStrong" textAlign="center">
            {formatSeasonType(spec)}
          </Text>
          <DataFreshness freshness={result.freshness} />
          <Text
            variant="footnote"
            tone="muted"
            textAlign="center"
            alignSelf="center"
            maxWidth={240}
          >
            {DATA_CREDIT}
          </Text>
        </YStack>
      </YStack>
    </YStack>
  );
}
