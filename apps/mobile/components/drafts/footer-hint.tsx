import { SPACE, Text, TextLink, XStack, YStack } from "@signal-caller/ui";

interface FooterHintProps {
  message: string;
  tone?: "muted" | "warning";
  action?: { label: string; onPress: () => void };
}

export function FooterHint({ message, tone = "muted", action }: FooterHintProps) {
  return (
    <XStack alignItems="center" gap="$md">
      <Text
        variant="caption"
        tone={tone}
        flex={1}
        textAlign={action ? "left" : "center"}
        aria-live="polite"
      >
        {message}
      </Text>
      {action && (
        // The negative margin fits the link's 44-point target into the height of the hint.
        <YStack marginVertical={-SPACE.md}>
          <TextLink size="small" {...action} />
        </YStack>
      )}
    </XStack>
  );
}
