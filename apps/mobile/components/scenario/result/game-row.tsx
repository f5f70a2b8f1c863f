import type { ScenarioGame } from "@signal-caller/api-client/schema";
import {
  formatNumber,
  Text,
  type Tone,
  TriangleAlertIcon,
  XStack,
  YStack,
} from "@signal-caller/ui";
import { View } from "react-native";

interface GameRowProps {
  game: ScenarioGame;
  decimalPlaces: number;
  valueTone?: Tone;
}

export function GameRow({ game, decimalPlaces, valueTone = "default" }: GameRowProps) {
  return (
    <View accessible>
      <YStack paddingVertical={10}>
        <XStack alignItems="baseline" gap="$md">
          <Text variant="bodyStrong" flex={1}>
            {game.matchup}{" "}
            <Text variant="caption" tone="muted">
              {game.weekLabel}
            </Text>
          </Text>
          <Text variant="value" tone={valueTone}>
            {formatNumber(game.value, decimalPlaces)}
          </Text>
        </XStack>
        <Text variant="caption" tone="muted">
          {game.statLine}
        </Text>
        {game.lowSnapNote !== null && (
          <XStack alignItems="center" gap={6} paddingTop="$xxs">
            <TriangleAlertIcon size={13} color="$warning" />
            <Text variant="caption" tone="warning">
              {game.lowSnapNote}
            </Text>
          </XStack>
        )}
      </YStack>
    </View>
  );
}
