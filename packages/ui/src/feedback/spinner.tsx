import { ActivityIndicator } from "react-native";

import { useColors } from "../theme/use-colors";

export function Spinner({ label }: { label: string }) {
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      accessibilityLabel={label}
      color={colors.accent}
    />
  );
}
