import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import type { TokenStore } from "./adapters";

const TOKEN_KEY = "session-token";

/** Keeps the session token in the iOS Keychain or the Android Keystore. */
export const secureTokenStore: TokenStore = {
  getToken: () => getItemAsync(TOKEN_KEY),
  setToken: (token) => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
