import { Button, EmptyState, Screen, SearchXIcon, YStack } from "@signal-caller/ui";
import { router } from "expo-router";

export function NotFoundScreen() {
  return (
    <Screen footer={<Button label="Go to Home" onPress={() => router.replace("/")} />}>
      <YStack flexGrow={1} justifyContent="center">
        <EmptyState
          icon={SearchXIcon}
          title="Out of bounds"
          message="That link doesn’t lead anywhere."
        />
      </YStack>
    </Screen>
  );
}
