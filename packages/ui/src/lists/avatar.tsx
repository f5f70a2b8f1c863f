import { Circle } from "tamagui";

import { Text } from "../text";
import { SIZE } from "../theme/sizes";
import { getTeamBackground } from "../theme/team-color";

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
}

export function Avatar({ name, color, initials = getInitials(name) }: AvatarProps) {
  return (
    <Circle aria-hidden size={SIZE.target} backgroundColor={getTeamBackground(color)}>
      <Text variant="header" tone="onTeam" fontSize={15} allowFontScaling={false}>
        {initials}
      </Text>
    </Circle>
  );
}
