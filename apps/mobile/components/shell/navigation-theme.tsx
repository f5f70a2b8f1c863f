import { useColors } from "@signal-caller/ui";
import { DefaultTheme, type Theme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";

import { useAppColorScheme } from "../../lib/theme/theme-store";

/** Applies the theme to what lies behind the screens: navigators, root view and status bar. */
export function NavigationTheme({ children }: { children: ReactNode }) {
  const isDark = useAppColorScheme() === "dark";
  const { accent, background, border, card, error, text } = useColors();
  const theme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary: accent, notification: error, background, border, card, text },
  };

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeProvider>
  );
}
