import AsyncStorage from "@react-native-async-storage/async-storage";
import { useColorScheme } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { DEVICE_KEY_PREFIX } from "../session/user-data";

export type ThemePreference = "system" | "light" | "dark";

interface ThemeState {
  preference: ThemePreference;
}

const useThemeStore = create<ThemeState>()(
  persist((): ThemeState => ({ preference: "system" }), {
    name: `${DEVICE_KEY_PREFIX}theme`,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function restoreThemePreference(): Promise<void> {
  await useThemeStore.persist.rehydrate();
}

export function useThemePreference(): ThemePreference {
  return useThemeStore((state) => state.preference);
}

export function setThemePreference(preference: ThemePreference): void {
  useThemeStore.setState({ preference });
}

export function useAppColorScheme(): "light" | "dark" {
  const preference = useThemePreference();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return preference === "system" ? systemScheme : preference;
}
