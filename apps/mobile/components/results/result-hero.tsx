import { Heading, TeamGradient, Text, YStack } from "@signal-caller/ui";

export interface ResultHeroProps {
  /** Defaults to the turf color, for a result that has no single team. */
  teamColor?: string | null;
  eyebrow: string;
  headline: string;
}

/** The one-sentence answer on the team's color. */
export function ResultHero({ teamColor, eyebrow, headline }: ResultHeroProps) {
  return (
    <YStack>
      <TeamGradient color={teamColor} variant="vertical" />
      <YStack gap={6} paddingHorizontal={20} paddingTop="$xxs" paddingBottom={20}>
        <Text variant="label" tone="onTeam">
          {eyebrow}
        </Text>
        <Heading variant="headline" tone="onTeam" aria-level={1}>
          {headline}
        </Heading>
      </YStack>
    </YStack>
  );
}
