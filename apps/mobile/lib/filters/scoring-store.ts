import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { resetOnSignOut } from "../session/user-data";

interface ScoringState {
  /** The fantasy-points stat that the user chose last: PPR, half-PPR or standard. */
  statId: string;
}

const useScoringStore = create<ScoringState>()(
  persist((): ScoringState => ({ statId: "fpPpr" }), {
    name: "scoring",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

resetOnSignOut(useScoringStore);

export async function restoreScoringPreference(): Promise<void> {
  await useScoringStore.persist.rehydrate();
}

export function useScoringStatId(): string {
  return useScoringStore((state) => state.statId);
}

export function getScoringStatId(): string {
  return useScoringStore.getState().statId;
}

export function setScoringStatId(statId: string): void {
  useScoringStore.setState({ statId });
}
