import { Glow, Heading, LogoMark, Screen, Text, YStack } from "@signal-caller/ui";
import type { ReactNode } from "react";

import { OfflineBanner } from "../shell/offline-banner";

interface SignInLayoutProps {
  title: string;
  description: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInLayout({ title, description, footer, children }: SignInLayoutProps) {
  return (
    <Screen backdrop={<Glow tone="accent" />} banner={<OfflineBanner />} footer={footer}>
      <YStack flexGrow={1} />
      <YStack gap="$xl">
        <LogoMark />
        <YStack gap="$sm">
          <Heading variant="display" aria-level={1}>
            {title}
          </Heading>
          <Text tone="muted">{description}</Text>
        </YStack>
        {children}
      </YStack>
      <YStack flexGrow={2} />
    </Screen>
  );
}
