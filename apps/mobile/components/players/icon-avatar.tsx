import { Circle, type IconComponent, SIZE } from "@signal-caller/ui";

interface IconAvatarProps {
  icon: IconComponent;
  /** Marks the choice that the user has to make next. */
  isHighlighted: boolean;
}

/** An icon at the size of a player's avatar, for the rows of a builder. */
export function IconAvatar({ icon: Icon, isHighlighted }: IconAvatarProps) {
  return (
    <Circle size={SIZE.target} backgroundColor={isHighlighted ? "$accentTint" : "$raised"}>
      <Icon color={isHighlighted ? "$accent" : "$muted"} />
    </Circle>
  );
}
