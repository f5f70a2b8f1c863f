import {
  ChevronRightIcon,
  Circle,
  CrownIcon,
  PressableCard,
  Text,
  XStack,
  YStack,
} from "@signal-caller/ui";

import { openPaywall } from "../../lib/navigation/open-paywall";

export function UpgradeCard() {
  return (
    <PressableCard
      variant="warning"
      label="Upgrade to Elite"
      onPress={() => openPaywall("upgrade")}
    >
      <XStack alignItems="center" gap="$md">
        <Circle size={40} backgroundColor="$warning">
          <CrownIcon size={20} color="$onWarning" />
        </Circle>
        <YStack flex={1} gap="$xxs">
          <Text variant="title" tone="warning">
            Upgrade to Elite
          </Text>
          <Text variant="caption">More runs, every filter and saved results.</Text>
        </YStack>
        <ChevronRightIcon size={20} color="$warning" />
      </XStack>
    </PressableCard>
  );
}
