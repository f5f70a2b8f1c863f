import AsyncStorage from "@react-native-async-storage/async-storage";
import type { PlayerSummary } from "@signal-caller/api-client/schema";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { resetOnSignOut } from "../session/user-data";

const MAX_RECENT_PLAYER_COUNT = 8;

interface RecentPlayersState {
  /** Most recently picked first. */
  players: PlayerSummary[];
}

const useRecentPlayersStore = create<RecentPlayersState>()(
  persist((): RecentPlayersState => ({ players: [] }), {
    name: "recent-players",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

resetOnSignOut(useRecentPlayersStore);

export function useRecentPlayers(): PlayerSummary[] {
  return useRecentPlayersStore((state) => state.players);
}

export function addRecentPlayer(player: PlayerSummary): void {
  useRecentPlayersStore.setState(({ players }) => {
    const otherPlayers = players.filter(({ id }) => id !== player.id);
    return { players: [player, ...otherPlayers].slice(0, MAX_RECENT_PLAYER_COUNT) };
  });
}
