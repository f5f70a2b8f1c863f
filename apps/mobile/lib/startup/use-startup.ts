import { configureApiClient } from "@signal-caller/api-client/client";
import { FONT_ASSETS } from "@signal-caller/ui";
import { focusManager } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import type { Adapters } from "../adapters/adapters";
import { restoreScoringPreference } from "../filters/scoring-store";
import { subscribeToNetwork } from "../network/network-store";
import { expireSession, getSessionToken, restoreSession } from "../session/session-store";
import { restoreThemePreference } from "../theme/theme-store";

function subscribeToAppState(): () => void {
  const subscription = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  return () => subscription.remove();
}

/** Returns true once the session, preferences and fonts are loaded. None of them needs the network. */
export function useStartup({ apiUrl, tokenStore }: Adapters): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => subscribeToNetwork(), []);
  useEffect(() => subscribeToAppState(), []);
  useEffect(() => {
    configureApiClient({
      baseUrl: apiUrl,
      getToken: getSessionToken,
      onUnauthorized: expireSession,
    });
    void Promise.allSettled([
      restoreSession(tokenStore),
      restoreThemePreference(),
      restoreScoringPreference(),
      loadAsync(FONT_ASSETS),
    ]).then(() => setIsReady(true));
  }, [apiUrl, tokenStore]);

  return isReady;
}
