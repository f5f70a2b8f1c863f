import {
  Heading,
  joinDetails,
  SlidersHorizontalIcon,
  TeamGradient,
  Text,
  XStack,
  YStack,
} from "@signal-caller/ui";

export interface ResultHeroProps {
  /** Defaults to the turf color, for a result that has no single team. */
  teamColor?: string | null;
  eyebrow: string;
  headline: string;
  /** The filters that qualify the headline. */
  filterLabels?: readonly string[];
}

/** The one-sentence answer on the team's color. */
export function ResultHero({ teamColor, eyebrow, headline, filterLabels = [] }: ResultHeroProps) {
  return (
    <YStack>
      <TeamGradient color={teamColor} variant="vertical" />
      <YStack gap="$sm" paddingHorizontal="$lg" paddingTop="$xxs" paddingBottom="$lg">
        <Text variant="label" tone="onTeam">
          {eyebrow}
        </Text>
        <Heading variant="headline" tone="onTeam" aria-level={1}>
          {headline}
        </Heading>
        {filterLabels.length > 0 && (
          <XStack alignItems="center" gap="$sm">
            <SlidersHorizontalIcon size={14} color="$onTeam" />
            <Text variant="choice" tone="onTeam" flex={1}>
              {joinDetails(...filterLabels)}
            </Text>
          </XStack>
        )}
      </YStack>
    </YStack>
  );
}
