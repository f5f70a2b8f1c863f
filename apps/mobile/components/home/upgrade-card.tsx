import {
  ChevronRightIcon,
  CrownIcon,
  IconCircle,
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
        <IconCircle icon={CrownIcon} variant="gold" />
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
