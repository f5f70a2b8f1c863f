import { View, XStack } from "tamagui";

import { useAnnouncement } from "../feedback/use-announcement";
import { CircleAlertIcon } from "../icons";
import { Text } from "../text";

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <XStack gap={6}>
      <View paddingTop="$xxs">
        <CircleAlertIcon size={16} color="$error" />
      </View>
      <Text role="alert" tone="error">
        {message}
      </Text>
    </XStack>
  );
}
