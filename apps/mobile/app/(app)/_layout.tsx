import { useCatalog } from "@signal-caller/api-client/catalog";
import { Stack } from "expo-router";

import { usePurchaseDelivery } from "../../lib/billing/use-purchase-delivery";
import { useSavedSync } from "../../lib/saved/use-saved-sync";
import { useSessionRefresh } from "../../lib/session/use-session-refresh";

// A screen that a link opens gets Home beneath it, so that Android's back button stays in the app.
export const unstable_settings = { anchor: "(drawer)" };

export default function SignedInLayout() {
  useSessionRefresh();
  usePurchaseDelivery();
  useSavedSync();
  // Loaded before a builder needs it, so that the builders also open offline.
  useCatalog();

  // From iOS 26, a swipe anywhere goes back by default, which would take over the sliders' drags.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}
