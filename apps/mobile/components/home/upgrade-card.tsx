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

const TITLE = "Upgrade to Elite";
const CAPTION = "More runs, every filter, saved results";

export function UpgradeCard() {
  return (
    <PressableCard
      variant="warning"
      label={`${TITLE}, ${CAPTION}`}
      onPress={() => openPaywall("upgrade")}
    >
      <XStack alignItems="center" gap="$md">
        <Circle size={40} backgroundColor="$warning">
          <CrownIcon size={20} color="$onWarning" />
        </Circle>
        <YStack flex={1} gap="$xxs">
          <Text variant="title" tone="warning">
            {TITLE}
          </Text>
          <Text variant="caption">{CAPTION}</Text>
        </YStack>
        <ChevronRightIcon size={20} color="$warning" />
      </XStack>
    </PressableCard>
  );
}
