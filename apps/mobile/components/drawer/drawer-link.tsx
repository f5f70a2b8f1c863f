import { type IconComponent, Text, Touchable, XStack } from "@signal-caller/ui";

interface DrawerLinkProps {
  label: string;
  icon: IconComponent;
  isCurrent: boolean;
  onPress: () => void;
}

export function DrawerLink({ label, icon: Icon, isCurrent, onPress }: DrawerLinkProps) {
  return (
    <Touchable
      role="link"
      label={label}
      accessibilityState={{ selected: isCurrent }}
      onPress={onPress}
    >
      <XStack
        minHeight="$target"
        alignItems="center"
        gap="$md"
        paddingHorizontal="$lg"
        paddingVertical="$md"
        borderRadius="$pill"
        backgroundColor={isCurrent ? "$accentTint" : "transparent"}
      >
        <Icon size={20} color={isCurrent ? "$accent" : "$muted"} />
        <Text variant="title" tone={isCurrent ? "accent" : "default"}>
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
