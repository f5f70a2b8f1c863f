import type { TokenStore } from "@signal-caller/mobile/lib/adapters/adapters";

import { TOKEN_KEY } from "./storage-keys";

export const localStorageTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
