import { useColors } from "@signal-caller/ui";
import { Drawer, type DrawerContentComponentProps } from "expo-router/drawer";

import { DRAWER_WIDTH, DrawerMenu } from "../../../components/drawer/drawer-menu";

function renderDrawerMenu({ navigation }: DrawerContentComponentProps) {
  return <DrawerMenu onClose={() => navigation.closeDrawer()} />;
}

export default function DrawerLayout() {
  const colors = useColors();

  return (
    <Drawer
      drawerContent={renderDrawerMenu}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        drawerStyle: { width: DRAWER_WIDTH, backgroundColor: colors.card },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: "Close menu",
      }}
    >
      <Drawer.Screen name="index" />
      <Drawer.Screen name="saved" />
      <Drawer.Screen name="account" />
    </Drawer>
  );
}
