import { Text } from "@signal-caller/ui";

export function HelpText({ children }: { children: string }) {
  return (
    <Text variant="caption" tone="muted">
      {children}
    </Text>
  );
}
