import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreApi } from "zustand";

/** Storage keys with this prefix belong to the device. Every other key is removed at sign-out. */
export const DEVICE_KEY_PREFIX = "device:";

const signOutCallbacks = new Set<() => void>();

/** Registers a callback that clears in-memory data of the signed-in user. */
export function onSignOut(callback: () => void): void {
  signOutCallbacks.add(callback);
}

export function resetOnSignOut<State>(store: StoreApi<State>): void {
  onSignOut(() => store.setState(store.getInitialState(), true));
}

export async function clearUserData(): Promise<void> {
  for (const callback of signOutCallbacks) {
    callback();
  }
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(DEVICE_KEY_PREFIX)));
}
