import { UiProvider } from "@signal-caller/ui";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { type Adapters, AdaptersContext } from "../../lib/adapters/adapters";
import { persistOptions, queryClient } from "../../lib/api/query-client";
import { useAppColorScheme } from "../../lib/theme/theme-store";

interface AppProvidersProps {
  adapters: Adapters;
  children: ReactNode;
}

export function AppProviders({ adapters, children }: AppProvidersProps) {
  const colorScheme = useAppColorScheme();

  return (
    <AdaptersContext value={adapters}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <UiProvider colorScheme={colorScheme}>{children}</UiProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PersistQueryClientProvider>
    </AdaptersContext>
  );
}
