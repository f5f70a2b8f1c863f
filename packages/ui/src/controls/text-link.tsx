import { View } from "tamagui";

import { Text } from "../text";
import { Touchable } from "./touchable";

const TEXT_VARIANTS = { regular: "bodyStrong", small: "captionStrong" } as const;

interface TextLinkProps {
  label: string;
  onPress: () => void;
  tone?: "accent" | "muted";
  size?: keyof typeof TEXT_VARIANTS;
  role?: "button" | "link";
  isDisabled?: boolean;
}

export function TextLink({
  label,
  onPress,
  tone = "accent",
  size = "regular",
  role,
  isDisabled = false,
}: TextLinkProps) {
  return (
    <Touchable label={label} role={role} onPress={onPress} disabled={isDisabled}>
      <View minHeight="$target" minWidth="$target" justifyContent="center">
        <Text variant={TEXT_VARIANTS[size]} tone={isDisabled ? "muted" : tone} textAlign="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
