import type { ReactNode } from "react";
import { TamaguiProvider } from "tamagui";

import { ToastProvider } from "./overlays/toast";
import type { ColorScheme } from "./theme/colors";
import { tamaguiConfig } from "./theme/config";

interface UiProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Provides the theme and the toast host. Requires a `SafeAreaProvider` ancestor. */
export function UiProvider({ colorScheme, children }: UiProviderProps) {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={colorScheme}>
      <ToastProvider>{children}</ToastProvider>
    </TamaguiProvider>
  );
}
