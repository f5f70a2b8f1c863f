import { refreshSubscription } from "@signal-caller/api-client/billing";
import { focusManager } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { setAccount, useSessionStore } from "../session/session-store";
import { refreshUsage } from "../usage/usage-store";

/** Picks up a change that the user made in the store's settings. */
export async function syncSubscription(): Promise<void> {
  try {
    setAccount(await refreshSubscription());
    await refreshUsage();
  } catch {
    // The last known state stays on screen until the server's next scheduled check.
  }
}

/** Syncs a subscriber's account whenever the calling screen comes into view. */
export function useSubscriptionSync(): void {
  useFocusEffect(
    useCallback(() => {
      handleVisibilityChange(true);
      return focusManager.subscribe(handleVisibilityChange);
    }, []),
  );
}

function handleVisibilityChange(isVisible: boolean): void {
  if (isVisible && useSessionStore.getState().account?.store) {
    void syncSubscription();
  }
}
