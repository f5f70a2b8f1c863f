import { catalogKeys } from "@signal-caller/api-client/catalog";
import type { Account, Usage } from "@signal-caller/api-client/schema";
import { act, renderRouter } from "expo-router/testing-library";
import type { ReactElement, ReactNode } from "react";

import { AppProviders } from "../components/shell/app-providers";
import type { Adapters } from "../lib/adapters/adapters";
import { queryClient } from "../lib/api/query-client";
import { setIsOnline } from "../lib/network/network-store";
import { restoreSession, useSessionStore } from "../lib/session/session-store";
import { useUsageStore } from "../lib/usage/usage-store";
import { createTestAdapters } from "./adapters";
import { buildAccount, buildUsage, CATALOG, SESSION_TOKEN } from "./fixtures/core";

interface RenderOptions {
  /** The signed-in user's plan. Null renders signed out. */
  plan?: Account["plan"] | null;
  account?: Account;
  /** Null renders before usage has loaded. */
  usage?: Usage | null;
  isOnline?: boolean;
  adapters?: Partial<Adapters>;
}

interface RenderResult {
  adapters: Adapters;
  unmount: () => Promise<void>;
}

type Routes = Parameters<typeof renderRouter>[0];

let routerResult: Awaited<ReturnType<typeof renderRouter>> | undefined;

/** Renders `element` in the app's providers and a router whose other routes are empty. */
export function renderScreen(
  element: ReactElement,
  { params, ...options }: RenderOptions & { params?: Record<string, string> } = {},
): Promise<RenderResult> {
  const routes = { screen: () => element, index: () => null, "[...segments]": () => null };
  const href = params ? `/screen?${new URLSearchParams(params)}` : "/screen";
  return renderRoutes(routes, href, options);
}

/** Renders the app's real routes and layouts at `href`. */
export function renderApp(href: string, options: RenderOptions = {}): Promise<RenderResult> {
  return renderRoutes("apps/mobile/app", href, options);
}

export function getCurrentHref(): string | undefined {
  return routerResult?.getPathnameWithParams();
}

/** Advances the fake timers that rendering installs, and flushes the resulting updates. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderRoutes(routes: Routes, href: string, options: RenderOptions) {
  const { plan = "free", account, usage, isOnline = true } = options;
  const adapters = createTestAdapters(options.adapters);

  if (plan) {
    await adapters.tokenStore.setToken(SESSION_TOKEN);
    useSessionStore.setState({ account: account ?? buildAccount({ plan }) });
    useUsageStore.setState({ usage: usage === undefined ? buildUsage({ plan }) : usage });
  }
  await restoreSession(adapters.tokenStore);
  setIsOnline(isOnline);
  if (!isOnline) {
    // An offline phone has the catalog that it persisted while online.
    queryClient.setQueryData(catalogKeys.all, CATALOG);
  }

  function Providers({ children }: { children: ReactNode }) {
    return <AppProviders adapters={adapters}>{children}</AppProviders>;
  }
  routerResult = await renderRouter(routes, { initialUrl: href, wrapper: Providers });
  await advanceTime(0);
  return { adapters, unmount: routerResult.unmount };
}
