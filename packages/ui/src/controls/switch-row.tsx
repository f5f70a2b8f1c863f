import { Switch } from "react-native";

import { ListRow } from "../lists/list-row";
import { SPACE } from "../theme/sizes";
import { useColors } from "../theme/use-colors";

interface SwitchRowProps {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      action={
        <Switch
          // React Native does not translate `aria-label` on a Switch.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          hitSlop={SPACE.sm}
          trackColor={{ false: colors.muted, true: colors.accent }}
          thumbColor={colors.onTeam}
        />
      }
    />
  );
}
