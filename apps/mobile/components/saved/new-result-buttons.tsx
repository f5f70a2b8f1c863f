import { Button, XStack } from "@signal-caller/ui";
import { router } from "expo-router";

export function NewResultButtons({ isMainAction = false }: { isMainAction?: boolean }) {
  return (
    <XStack gap="$sm">
      <Button
        fill
        variant={isMainAction ? "primary" : "secondary"}
        size="compact"
        label="New Scenario"
        onPress={() => router.navigate("/scenario/new")}
      />
      <Button
        fill
        variant="secondary"
        size="compact"
        label="New Analysis"
        onPress={() => router.navigate("/analyze/new")}
      />
    </XStack>
  );
}
