import { focusManager } from "@tanstack/react-query";
import { isBefore } from "date-fns/isBefore";
import { useEffect } from "react";

import { useIsOnline } from "../network/network-store";
import { refreshUsage, useUsageStore } from "../usage/usage-store";
import { useCurrentMinute } from "../usage/use-current-minute";
import { refreshAccount } from "./session-store";

export async function refreshSession(): Promise<void> {
  await Promise.all([refreshAccount(), refreshUsage()]);
}

/** Refreshes the plan and usage on mount, on reconnect, on foreground and at the daily reset. */
export function useSessionRefresh(): void {
  const isOnline = useIsOnline();
  const now = useCurrentMinute();

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    void refreshSession();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) {
        void refreshSession();
      }
    });
  }, [isOnline]);

  // Repeats each minute until the server reports the new day, in case the device clock is ahead.
  useEffect(() => {
    const { usage } = useUsageStore.getState();
    if (usage && !isBefore(now, usage.resetsAt)) {
      void refreshSession();
    }
  }, [now]);
}
