import {
  CrownIcon,
  Glow,
  Heading,
  IconButton,
  Screen,
  ScreenHeader,
  Text,
  XIcon,
  YStack,
} from "@signal-caller/ui";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { goBack } from "../../lib/navigation/go-back";
import { OfflineBanner } from "../shell/offline-banner";

/** Below this window height, the heading shrinks so that the plans show without scrolling. */
const COMPACT_HEIGHT = 720;

interface PaywallLayoutProps {
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({ title, subtitle, footer, children }: PaywallLayoutProps) {
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;

  return (
    <Screen
      backdrop={<Glow tone="warning" />}
      header={<ScreenHeader leading={<IconButton icon={XIcon} label="Close" onPress={goBack} />} />}
      banner={<OfflineBanner />}
      footer={footer}
    >
      <YStack alignItems="center" gap="$sm" paddingBottom={isCompact ? 0 : "$sm"}>
        {!isCompact && <CrownIcon size={56} color="$warning" strokeWidth={1.6} />}
        <Heading
          aria-level={1}
          variant={isCompact ? "headline" : "display"}
          maxWidth={320}
          textAlign="center"
        >
          {title}
        </Heading>
        <Text tone="muted" textAlign="center">
          {subtitle}
        </Text>
      </YStack>
      {children}
    </Screen>
  );
}
