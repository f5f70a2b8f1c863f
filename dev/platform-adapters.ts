import type { Adapters } from "@signal-caller/mobile/lib/adapters/adapters";
import { deviceImageSharing } from "@signal-caller/mobile/lib/adapters/device-image-sharing";
import { secureTokenStore } from "@signal-caller/mobile/lib/adapters/secure-token-store";
import Constants from "expo-constants";

import { buildApiUrl } from "./api-url";

const bundlerUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);

/** A phone uses the real token store and share sheet. */
export const platformAdapters: Omit<Adapters, "billing"> = {
  apiUrl: buildApiUrl(bundlerUrl.hostname),
  tokenStore: secureTokenStore,
  imageSharing: deviceImageSharing,
};
