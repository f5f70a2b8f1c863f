import type { Usage } from "@signal-caller/api-client/schema";
import { getUsage } from "@signal-caller/api-client/usage";
import { create } from "zustand";

import { resetOnSignOut } from "../session/user-data";

export type RunKind = "scenario" | "analyze";

interface UsageState {
  usage: Usage | null;
  hasFailed: boolean;
  /** Only this request may update the store; an earlier one holds older counts. */
  latestRequest: Promise<Usage> | null;
}

export const useUsageStore = create<UsageState>(() => ({
  usage: null,
  hasFailed: false,
  latestRequest: null,
}));

resetOnSignOut(useUsageStore);

export function useUsage(): Usage | null {
  return useUsageStore((state) => state.usage);
}

/** A failure keeps the last known usage and sets `hasFailed`. */
export async function refreshUsage(): Promise<void> {
  const request = getUsage();
  useUsageStore.setState({ latestRequest: request, hasFailed: false });
  const update = await request.then(
    (usage) => ({ usage }),
    () => ({ hasFailed: true }),
  );
  if (useUsageStore.getState().latestRequest === request) {
    useUsageStore.setState(update);
  }
}
