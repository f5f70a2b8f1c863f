import type { ScenarioResult, ScenarioSpec } from "@signal-caller/api-client/schema";
import { create } from "zustand";

import { resetOnSignOut } from "../session/user-data";

export interface ScenarioRun {
  spec: ScenarioSpec;
  result: ScenarioResult;
}

const useResultStore = create<{ latestRun: ScenarioRun | null }>(() => ({ latestRun: null }));

resetOnSignOut(useResultStore);

export function useLatestScenarioRun(): ScenarioRun | null {
  return useResultStore((state) => state.latestRun);
}

export function setLatestScenarioRun(latestRun: ScenarioRun): void {
  useResultStore.setState({ latestRun });
}
