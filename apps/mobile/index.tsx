import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { createApp } from "./create-app";
import { deviceImageSharing } from "./lib/adapters/device-image-sharing";
import { secureTokenStore } from "./lib/adapters/secure-token-store";
import { storeBilling } from "./lib/billing/store-billing";

registerRootComponent(
  createApp({
    // app.config.ts validates this value at build time.
    apiUrl: Constants.expoConfig?.extra?.apiUrl,
    billing: storeBilling,
    tokenStore: secureTokenStore,
    imageSharing: deviceImageSharing,
  }),
);
