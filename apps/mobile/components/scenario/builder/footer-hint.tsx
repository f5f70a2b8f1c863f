import { Text } from "@signal-caller/ui";

interface FooterHintProps {
  message: string;
  tone?: "muted" | "warning";
}

export function FooterHint({ message, tone = "muted" }: FooterHintProps) {
  return (
    <Text variant="caption" tone={tone} textAlign="center" aria-live="polite">
      {message}
    </Text>
  );
}
