import { Circle } from "tamagui";

import { Text } from "../text";
import { getTeamBackground } from "../theme/team-color";

const SIZES = {
  regular: { diameter: 44, fontSize: 15 },
  large: { diameter: 56, fontSize: 19 },
} as const;

const NAME_SUFFIX = /^(jr|sr|ii|iii|iv|v)\.?$/i;

/** Returns the first letters of the first and last name, ignoring a suffix such as "Jr.". */
export function getInitials(name: string): string {
  const [firstName = "", ...otherNames] = name.trim().split(/\s+/);
  const lastName = otherNames.findLast((word) => !NAME_SUFFIX.test(word)) ?? "";
  return [firstName, lastName].map(([initial = ""]) => initial.toUpperCase()).join("");
}

interface AvatarProps {
  name: string;
  /** The team's color. */
  color?: string | null;
  initials?: string;
  size?: keyof typeof SIZES;
}

export function Avatar({
  name,
  color,
  initials = getInitials(name),
  size = "regular",
}: AvatarProps) {
  const { diameter, fontSize } = SIZES[size];
  return (
    <Circle aria-hidden size={diameter} backgroundColor={getTeamBackground(color)}>
      <Text variant="header" tone="onTeam" fontSize={fontSize} allowFontScaling={false}>
        {initials}
      </Text>
    </Circle>
  );
}
