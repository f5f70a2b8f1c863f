import { ChevronLeftIcon, IconButton, MenuIcon, Screen, ScreenHeader } from "@signal-caller/ui";
import { useNavigation } from "expo-router";
import type { DrawerNavigationProp } from "expo-router/drawer";
import { type ReactNode, useState } from "react";

import { goBack } from "../../lib/navigation/go-back";
import { OfflineBanner } from "./offline-banner";

interface AppScreenProps {
  title?: string;
  navigation: "back" | "menu";
  headerRight?: ReactNode;
  /** The main action, which stays at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls itself. */
  scroll?: boolean;
  /** Enables pull to refresh. The indicator shows until the returned promise settles. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

function MenuButton() {
  const navigation = useNavigation<DrawerNavigationProp<Record<string, undefined>>>();
  return <IconButton icon={MenuIcon} label="Open menu" onPress={() => navigation.openDrawer()} />;
}

export function AppScreen({
  title,
  navigation,
  headerRight,
  footer,
  scroll = true,
  onRefresh,
  children,
}: AppScreenProps) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const leading =
    navigation === "menu" ? (
      <MenuButton />
    ) : (
      <IconButton icon={ChevronLeftIcon} label="Back" onPress={goBack} />
    );

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <Screen
      header={<ScreenHeader title={title} leading={leading} trailing={headerRight} />}
      banner={<OfflineBanner />}
      footer={footer}
      scrollable={scroll}
      onRefresh={onRefresh && handleRefresh}
      isRefreshing={isRefreshing}
    >
      {children}
    </Screen>
  );
}
