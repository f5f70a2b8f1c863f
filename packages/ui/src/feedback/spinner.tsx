import { ActivityIndicator } from "react-native";

import { useColors } from "../theme/use-colors";

export function Spinner({ label }: { label: string }) {
  const colors = useColors();
  return (
    <ActivityIndicator accessible role="progressbar" aria-label={label} color={colors.accent} />
  );
}
