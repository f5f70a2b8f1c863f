import { render, type RenderResult } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { UiProvider } from "../src/provider";

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <UiProvider colorScheme="dark">{children}</UiProvider>
    </SafeAreaProvider>
  );
}

export function renderWithTheme(element: ReactElement): Promise<RenderResult> {
  return render(element, { wrapper: Providers });
}
