import type { ScenarioResult, ScenarioSpec } from "@signal-caller/api-client/schema";
import { router } from "expo-router";
import { create } from "zustand";

import { resetOnSignOut } from "../session/user-data";
import type { ScenarioDraft } from "./draft";

interface ScenarioRun {
  /** The builder's values at the time of the run. */
  draft: ScenarioDraft | null;
  spec: ScenarioSpec;
  result: ScenarioResult;
}

interface ResultState {
  /** The run that the result screen shows. */
  openedRun: ScenarioRun | null;
  /** A run that finished while the builder was not focused. */
  unopenedRun: ScenarioRun | null;
}

const useResultStore = create<ResultState>(() => ({ openedRun: null, unopenedRun: null }));

resetOnSignOut(useResultStore);

export function useOpenedScenarioRun(): ScenarioRun | null {
  return useResultStore((state) => state.openedRun);
}

export function useUnopenedScenarioRun(): ScenarioRun | null {
  return useResultStore((state) => state.unopenedRun);
}

export function setUnopenedScenarioRun(unopenedRun: ScenarioRun): void {
  useResultStore.setState({ unopenedRun });
}

export function openScenarioResult(run: ScenarioRun): void {
  useResultStore.setState(({ unopenedRun }) => ({
    openedRun: run,
    unopenedRun: unopenedRun === run ? null : unopenedRun,
  }));
  router.navigate("/scenario/result");
}
