import { Switch } from "react-native";

import type { IconComponent } from "../create-icon";
import { ListRow } from "../lists/list-row";
import { SPACE } from "../theme/sizes";
import { useColors } from "../theme/use-colors";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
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
