import type { ReactNode } from "react";
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from "react-native";

interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** Takes an equal share of a row. */
  fill?: boolean;
  style?: ViewProps["style"];
  children: ReactNode;
}

/** The base of every control: a role, a name and a pressed state. */
export function Touchable({
  label,
  onPress,
  role = "button",
  fill,
  style,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [fill && styles.fill, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pressed: { opacity: 0.6 },
});
