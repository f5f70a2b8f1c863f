import type { ScenarioGame } from "@signal-caller/api-client/schema";
import { formatNumber, Text, type Tone, XStack, YStack } from "@signal-caller/ui";
import { View } from "react-native";

import { WarningLine } from "./warning-line";

interface GameRowProps {
  game: ScenarioGame;
  decimalPlaces: number;
  valueTone?: Tone;
}

export function GameRow({ game, decimalPlaces, valueTone = "default" }: GameRowProps) {
  // No-break spaces keep each number on the same line as its unit.
  const statLine = game.statLine.replace(/([\d%]) /g, "$1\u00a0");
  return (
    <View accessible>
      <YStack paddingVertical="$md">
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
          {statLine}
        </Text>
        {game.lowSnapNote !== null && (
          <YStack paddingTop="$xxs">
            <WarningLine message={game.lowSnapNote} />
          </YStack>
        )}
      </YStack>
    </View>
  );
}
