import { Text, TriangleAlertIcon, XStack, YStack } from "@signal-caller/ui";

export function WarningLine({ message }: { message: string }) {
  return (
    <XStack gap="$sm">
      <YStack paddingTop="$xxs">
        <TriangleAlertIcon size={13} color="$warning" />
      </YStack>
      <Text variant="caption" tone="warning" flex={1}>
        {message}
      </Text>
    </XStack>
  );
}
