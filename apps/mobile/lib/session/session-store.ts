import AsyncStorage from "@react-native-async-storage/async-storage";
import { getAccount } from "@signal-caller/api-client/account";
import type { Account } from "@signal-caller/api-client/schema";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { TokenStore } from "../adapters/adapters";
import { clearUserData } from "./user-data";

interface SessionState {
  token: string | null;
  account: Account | null;
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
}

const SIGNED_OUT: SessionState = { token: null, account: null, hasExpired: false };

/** The account is persisted for an offline start. The token is written only to the token store. */
export const useSessionStore = create<SessionState>()(
  persist(() => SIGNED_OUT, {
    name: "session",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ account }) => ({ account }),
    skipHydration: true,
  }),
);

let tokenStore: TokenStore | undefined;

export function useAccount(): Account | null {
  return useSessionStore((state) => state.account);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null && state.account !== null);
}

export function useIsElite(): boolean {
  return useSessionStore((state) => state.account?.plan === "elite");
}

export function getSessionToken(): string | null {
  return useSessionStore.getState().token;
}

/** Restores the last session from the device alone, so that it also works offline. */
export async function restoreSession(store: TokenStore): Promise<void> {
  tokenStore = store;
  const [token] = await Promise.all([
    // Android cannot decrypt a token that was restored from another device's backup.
    store.getToken().catch(() => null),
    useSessionStore.persist.rehydrate(),
  ]);
  if (token && useSessionStore.getState().account) {
    useSessionStore.setState({ token });
  } else {
    // Either half can outlive the other: the iOS Keychain survives a reinstall.
    await signOut();
  }
}

export async function signIn(token: string): Promise<void> {
  useSessionStore.setState({ token });
  try {
    const account = await getAccount();
    await tokenStore?.setToken(token);
    useSessionStore.setState({ account, hasExpired: false });
  } catch (error) {
    useSessionStore.setState({ token: null });
    throw error;
  }
}

/** Removes the token, and the user's caches and drafts, from the device. */
export async function signOut(): Promise<void> {
  useSessionStore.setState(SIGNED_OUT);
  await Promise.allSettled([tokenStore?.deleteToken(), clearUserData()]);
}

export function expireSession(): void {
  void signOut();
  useSessionStore.setState({ hasExpired: true });
}

/** Ignores an account that is not the signed-in user's, such as a response after sign-out. */
export function setAccount(account: Account): void {
  if (useSessionStore.getState().account?.id === account.id) {
    useSessionStore.setState({ account });
  }
}

export async function refreshAccount(): Promise<void> {
  try {
    setAccount(await getAccount());
  } catch {
    // The last known plan stays on screen; the server enforces the real one.
  }
}
