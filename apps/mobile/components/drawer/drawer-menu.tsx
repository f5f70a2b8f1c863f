import {
  BookmarkIcon,
  BookOpenIcon,
  Button,
  ChartScatterIcon,
  CircleUserIcon,
  CrownIcon,
  Divider,
  GitCompareArrowsIcon,
  HouseIcon,
  LogoMark,
  MessageCircleQuestionMarkIcon,
  SPACE,
  Text,
  XStack,
  YStack,
} from "@signal-caller/ui";
import { router, usePathname } from "expo-router";
import { useDrawerStatus } from "expo-router/drawer";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { openPaywall } from "../../lib/navigation/open-paywall";
import { useIsElite } from "../../lib/session/session-store";
import { DrawerLink } from "./drawer-link";

// Leaves a 44-point strip of the overlay to tap on a 320-point screen.
export const DRAWER_WIDTH = 276;

const SCREEN_LINKS = [
  { href: "/", label: "Home", icon: HouseIcon },
  { href: "/saved", label: "Saved", icon: BookmarkIcon },
  { href: "/account", label: "Account", icon: CircleUserIcon },
];

const TOOL_LINKS = [
  { href: "/scenario/new", label: "New Scenario", icon: GitCompareArrowsIcon },
  { href: "/ask", label: "Ask in plain English", icon: MessageCircleQuestionMarkIcon },
  { href: "/analyze/new", label: "New Analysis", icon: ChartScatterIcon },
  { href: "/methods", label: "How the numbers work", icon: BookOpenIcon },
];

export function DrawerMenu({ onClose }: { onClose: () => void }) {
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const isElite = useIsElite();
  const isClosed = useDrawerStatus() === "closed";

  function handleUpgrade() {
    onClose();
    openPaywall("upgrade");
  }

  function renderLink({ href, ...link }: (typeof SCREEN_LINKS)[number]) {
    function handlePress() {
      onClose();
      router.navigate(href);
    }
    return <DrawerLink key={href} {...link} isCurrent={pathname === href} onPress={handlePress} />;
  }

  return (
    <YStack flex={1} role="navigation" aria-label="Menu" aria-hidden={isClosed}>
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          gap: SPACE.md,
          paddingHorizontal: SPACE.sm,
          paddingTop: insets.top + SPACE.sm,
          paddingBottom: insets.bottom + SPACE.lg,
        }}
      >
        <XStack alignItems="center" gap="$md" padding="$md">
          <LogoMark size={44} />
          <YStack flex={1}>
            <Text variant="header">Signal Caller</Text>
            <Text variant="captionStrong" tone={isElite ? "warning" : "muted"}>
              {isElite ? "Elite plan" : "Free plan"}
            </Text>
          </YStack>
        </XStack>
        <YStack>{SCREEN_LINKS.map(renderLink)}</YStack>
        <Divider marginHorizontal="$lg" />
        <YStack flexGrow={1}>{TOOL_LINKS.map(renderLink)}</YStack>
        {!isElite && (
          <YStack paddingHorizontal="$sm">
            <Button variant="elite" icon={CrownIcon} label="Get Elite" onPress={handleUpgrade} />
          </YStack>
        )}
      </ScrollView>
    </YStack>
  );
}
