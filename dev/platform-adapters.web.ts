import type { Adapters } from "@signal-caller/mobile/lib/adapters/adapters";

import { buildApiUrl } from "./api-url";
import { downloadImageSharing } from "./browser/download-image-sharing";
import { localStorageTokenStore } from "./browser/local-storage-token-store";
import { API_URL_KEY } from "./browser/storage-keys";

/** Stand-ins for the browser preview, which has no secure store and no share sheet. */
export const platformAdapters: Omit<Adapters, "billing"> = {
  apiUrl: localStorage.getItem(API_URL_KEY) ?? buildApiUrl(location.hostname),
  tokenStore: localStorageTokenStore,
  imageSharing: downloadImageSharing,
};
