import {
  Button,
  ChartScatterIcon,
  GitCompareArrowsIcon,
  Heading,
  type IconComponent,
  MessageCircleQuestionMarkIcon,
  PressableCard,
  Text,
  TurfCard,
  XStack,
  YStack,
} from "@signal-caller/ui";
import { type Href, router } from "expo-router";

interface ToolCardProps {
  href: Href;
  icon: IconComponent;
  title: string;
  caption: string;
}

function ToolCard({ href, icon: Icon, title, caption }: ToolCardProps) {
  return (
    <PressableCard fill label={`${title}, ${caption}`} onPress={() => router.navigate(href)}>
      <Icon size={22} color="$accent" />
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
    </PressableCard>
  );
}

export function ToolCards() {
  return (
    <>
      <TurfCard>
        <YStack gap="$xs" paddingBottom="$sm">
          <Heading variant="headline" tone="onTeam">
            Is that split real?
          </Heading>
          <Text tone="onTeam">Test it before you set your lineup.</Text>
        </YStack>
        <Button
          variant="turf"
          icon={GitCompareArrowsIcon}
          label="New Scenario"
          onPress={() => router.navigate("/scenario/new")}
        />
      </TurfCard>
      <XStack gap="$md">
        <ToolCard
          href="/ask"
          icon={MessageCircleQuestionMarkIcon}
          title="Ask in plain English"
          caption="Free until you run it"
        />
        <ToolCard
          href="/analyze/new"
          icon={ChartScatterIcon}
          title="New Analysis"
          caption="What drives a stat"
        />
      </XStack>
    </>
  );
}
