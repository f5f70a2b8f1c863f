import { Square } from "tamagui";

import type { IconComponent } from "../create-icon";
import { getToneColor, type Tone } from "../text";
import { SIZE } from "../theme/sizes";
import { Touchable } from "./touchable";

const ICON_SIZES = { regular: 24, small: 18 } as const;

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  tone = "default",
  size = "regular",
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled}>
      <Square size={SIZE.target} opacity={isDisabled ? 0.35 : 1}>
        <Icon size={ICON_SIZES[size]} color={getToneColor(tone)} />
      </Square>
    </Touchable>
  );
}
