import type { Store } from "./billing";

/** `name` reads inside a sentence. */
export const STORES: Record<Store, { name: string; subscriptionsUrl: string }> = {
  apple: {
    name: "the App Store",
    subscriptionsUrl: "https://apps.apple.com/account/subscriptions",
  },
  google: {
    name: "Google Play",
    subscriptionsUrl: "https://play.google.com/store/account/subscriptions",
  },
};
