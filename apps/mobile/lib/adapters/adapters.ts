import { type ComponentRef, createContext, use } from "react";
import type { View } from "react-native";

import type { Billing } from "../billing/billing";

export interface TokenStore {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface ImageSharing {
  /** Captures `view` as an image and opens the share sheet. */
  shareView: (view: ComponentRef<typeof View>, dialogTitle: string) => Promise<void>;
}

/** Everything that differs between the production app, the dev entry and tests. */
export interface Adapters {
  apiUrl: string;
  billing: Billing;
  tokenStore: TokenStore;
  imageSharing: ImageSharing;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) {
    throw new Error("useAdapters requires an AdaptersContext provider");
  }
  return adapters;
}
