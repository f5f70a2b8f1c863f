import type { Adapters } from "@signal-caller/mobile/lib/adapters/adapters";
import { deviceImageSharing } from "@signal-caller/mobile/lib/adapters/device-image-sharing";
import { secureTokenStore } from "@signal-caller/mobile/lib/adapters/secure-token-store";
import Constants from "expo-constants";

import { downloadImageSharing } from "./browser/download-image-sharing";
import { localStorageTokenStore } from "./browser/local-storage-token-store";
import { API_URL_KEY } from "./browser/storage-keys";

type PlatformAdapters = Omit<Adapters, "billing">;

/** A phone uses the real token store and share sheet. */
export function createPhoneAdapters(): PlatformAdapters {
  const bundlerUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
  return {
    apiUrl: buildApiUrl(bundlerUrl.hostname),
    tokenStore: secureTokenStore,
    imageSharing: deviceImageSharing,
  };
}

/** Stand-ins for the browser preview, which has no secure store and no share sheet. */
export function createBrowserAdapters(): PlatformAdapters {
  return {
    apiUrl: localStorage.getItem(API_URL_KEY) ?? buildApiUrl(location.hostname),
    tokenStore: localStorageTokenStore,
    imageSharing: downloadImageSharing,
  };
}

/** The dev API runs on the machine that serves the bundle, on the port that `npm run dev` sets. */
function buildApiUrl(bundlerHostname: string): string {
  return `http://${bundlerHostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
