import { addEventListener, configure } from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { create } from "zustand";

const useNetworkStore = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useNetworkStore((state) => state.isOnline);
}

export function setIsOnline(isOnline: boolean): void {
  useNetworkStore.setState({ isOnline });
  onlineManager.setOnline(isOnline);
}

/** Follows the device's connectivity until the returned function is called. */
export function subscribeToNetwork(): () => void {
  // NetInfo's reachability check would poll a Google address.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener((state) => setIsOnline(state.isConnected !== false));
}
