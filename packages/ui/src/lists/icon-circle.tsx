import { Circle } from "tamagui";

import type { IconComponent } from "../create-icon";

const VARIANTS = {
  neutral: { background: "$raised", iconColor: "$muted" },
  accent: { background: "$accentTint", iconColor: "$accent" },
  elite: { background: "$warningTint", iconColor: "$warning" },
  gold: { background: "$gold", iconColor: "$onGold" },
  error: { background: "$errorTint", iconColor: "$error" },
} as const;

const SIZES = {
  regular: { diameter: 44, iconSize: 20 },
  large: { diameter: 64, iconSize: 28 },
} as const;

export interface IconCircleProps {
  icon: IconComponent;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
}

/** An icon on a tinted disc. The regular size matches an `Avatar`. */
export function IconCircle({ icon: Icon, variant = "neutral", size = "regular" }: IconCircleProps) {
  const { background, iconColor } = VARIANTS[variant];
  const { diameter, iconSize } = SIZES[size];
  return (
    <Circle size={diameter} backgroundColor={background}>
      <Icon size={iconSize} color={iconColor} />
    </Circle>
  );
}
