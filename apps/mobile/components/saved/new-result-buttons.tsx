import { Button, XStack } from "@signal-caller/ui";
import { router } from "expo-router";

const BUILDER_LINKS = [
  { label: "New Scenario", href: "/scenario/new" },
  { label: "New Analysis", href: "/analyze/new" },
];

export function NewResultButtons() {
  return (
    <XStack gap="$sm">
      {BUILDER_LINKS.map(({ label, href }) => (
        <Button
          key={href}
          fill
          variant="secondary"
          size="compact"
          label={label}
          onPress={() => router.navigate(href)}
        />
      ))}
    </XStack>
  );
}
