import { ErrorState, Screen, YStack } from "@signal-caller/ui";
import type { ErrorBoundaryProps } from "expo-router";

/** Replaces the app when a screen throws while rendering. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <YStack flexGrow={1} justifyContent="center">
        <ErrorState
          title="Something went wrong"
          message="This screen couldn’t be shown. Your account and saved items are safe."
          onRetry={() => void retry()}
        />
      </YStack>
    </Screen>
  );
}
