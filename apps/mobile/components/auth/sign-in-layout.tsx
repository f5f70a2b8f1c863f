import {
  Glow,
  Heading,
  LogoMark,
  Screen,
  SPACE,
  Text,
  useIsShortWindow,
  XStack,
  YStack,
} from "@signal-caller/ui";
import type { ReactNode } from "react";

import { LegalLinks } from "../shell/legal-links";
import { OfflineBanner } from "../shell/offline-banner";

interface SignInLayoutProps {
  title: string;
  description: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInLayout({ title, description, footer, children }: SignInLayoutProps) {
  const isShort = useIsShortWindow();

  return (
    <Screen backdrop={<Glow tone="accent" />} banner={<OfflineBanner />} footer={footer}>
      <YStack gap={isShort ? "$md" : "$xl"} paddingTop={isShort ? SPACE.sm : 2 * SPACE.xxl}>
        <XStack alignItems="center" justifyContent="space-between">
          <LogoMark />
          <LegalLinks />
        </XStack>
        <YStack gap="$sm">
          <Heading variant={isShort ? "headline" : "display"} aria-level={1}>
            {title}
          </Heading>
          <Text tone="muted">{description}</Text>
        </YStack>
        {children}
      </YStack>
    </Screen>
  );
}
