import type { ReactNode } from "react";
import { View, XStack, YStack } from "tamagui";

import { TeamGradient } from "./team-gradient";

const MARK_COUNT = 39;
const MARKS_PER_YARD_LINE = 5;
const HASH_MARK_HEIGHT = 8;

function FieldMarkings() {
  return (
    <XStack aria-hidden position="absolute" inset={0} justifyContent="space-evenly">
      {Array.from({ length: MARK_COUNT }, (_, index) =>
        (index + 1) % MARKS_PER_YARD_LINE === 0 ? (
          <View key={index} width={2} opacity={0.09} backgroundColor="$onTeam" />
        ) : (
          <View
            key={index}
            width={1.5}
            opacity={0.18}
            borderColor="$onTeam"
            borderTopWidth={HASH_MARK_HEIGHT}
            borderBottomWidth={HASH_MARK_HEIGHT}
          />
        ),
      )}
    </XStack>
  );
}

/** A card drawn as a football field. Its text uses the `onTeam` tone. */
export function TurfCard({ children }: { children: ReactNode }) {
  return (
    <YStack overflow="hidden" borderRadius={22} backgroundColor="$turf">
      <TeamGradient />
      <FieldMarkings />
      <YStack gap="$lg" paddingHorizontal={20} paddingVertical={22}>
        {children}
      </YStack>
    </YStack>
  );
}
