import { Glow, Heading, LogoMark, Screen, SPACE, Text, XStack, YStack } from "@signal-caller/ui";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { OfflineBanner } from "../shell/offline-banner";
import { LegalLinks } from "./legal-links";

const MIN_TALL_SCREEN_HEIGHT = 780;

interface SignInLayoutProps {
  title: string;
  description: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInLayout({ title, description, footer, children }: SignInLayoutProps) {
  const isTall = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;

  return (
    <Screen backdrop={<Glow tone="accent" />} banner={<OfflineBanner />} footer={footer}>
      <YStack gap={isTall ? "$xl" : "$md"} paddingTop={isTall ? 2 * SPACE.xxl : SPACE.sm}>
        <XStack alignItems="center" justifyContent="space-between">
          <LogoMark />
          <LegalLinks />
        </XStack>
        <YStack gap="$sm">
          <Heading variant="display" aria-level={1}>
            {title}
          </Heading>
          <Text tone="muted">{description}</Text>
        </YStack>
        {children}
      </YStack>
    </Screen>
  );
}
