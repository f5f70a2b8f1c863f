import {
  CrownIcon,
  Glow,
  Heading,
  IconButton,
  Screen,
  ScreenHeader,
  Text,
  useIsShortWindow,
  XIcon,
  YStack,
} from "@signal-caller/ui";
import type { ReactNode } from "react";

import { goBack } from "../../lib/navigation/go-back";
import { OfflineBanner } from "../shell/offline-banner";

interface PaywallLayoutProps {
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({ title, subtitle, footer, children }: PaywallLayoutProps) {
  const isShort = useIsShortWindow();

  return (
    <Screen
      backdrop={<Glow tone="warning" />}
      header={<ScreenHeader leading={<IconButton icon={XIcon} label="Close" onPress={goBack} />} />}
      banner={<OfflineBanner />}
      footer={footer}
    >
      <YStack flexGrow={1} justifyContent="center" gap="$md" paddingBottom={isShort ? 0 : "$xl"}>
        <YStack alignItems="center" gap="$sm" paddingBottom={isShort ? 0 : "$sm"}>
          {!isShort && <CrownIcon size={56} color="$warning" strokeWidth={1.6} />}
          <Heading
            aria-level={1}
            variant={isShort ? "headline" : "display"}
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
      </YStack>
    </Screen>
  );
}
