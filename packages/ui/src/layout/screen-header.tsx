import type { ReactNode } from "react";
import { View, XStack } from "tamagui";

import { Heading } from "../text";

interface ScreenHeaderProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps) {
  return (
    <XStack
      minHeight={56}
      alignItems="center"
      gap="$xs"
      paddingLeft={leading ? 6 : "$lg"}
      paddingRight="$lg"
    >
      {leading}
      <View flex={1}>
        {title ? (
          <Heading variant="header" aria-level={1} numberOfLines={2}>
            {title}
          </Heading>
        ) : null}
      </View>
      {trailing}
    </XStack>
  );
}
