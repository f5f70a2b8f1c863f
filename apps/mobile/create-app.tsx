import { ExpoRoot } from "expo-router";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { type ComponentType, useEffect } from "react";

import { AppProviders } from "./components/shell/app-providers";
import type { Adapters } from "./lib/adapters/adapters";
import { useStartup } from "./lib/startup/use-startup";

const routeContext = require.context("./app", true, /\.tsx$/);

/** Builds the root component. Each entry point passes its own adapters. */
export function createApp(adapters: Adapters): ComponentType {
  void preventAutoHideAsync();

  return function App() {
    const isReady = useStartup(adapters);

    useEffect(() => {
      if (isReady) {
        hide();
      }
    }, [isReady]);

    return isReady ? (
      <AppProviders adapters={adapters}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    ) : null;
  };
}
