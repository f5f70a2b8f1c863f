import { create } from "zustand";

import { resetOnSignOut } from "../session/user-data";
import { createDraftFromSpec, type ScenarioDraft, type ScenarioDraftSource } from "./draft";

interface DraftState {
  draft: ScenarioDraft | null;
  /** Increases when the draft is replaced from outside the form, which then starts again. */
  revision: number;
}

const useDraftStore = create<DraftState>(() => ({ draft: null, revision: 0 }));

resetOnSignOut(useDraftStore);

export function getScenarioDraft(): ScenarioDraft | null {
  return useDraftStore.getState().draft;
}

export function useHasScenarioDraft(): boolean {
  return useDraftStore((state) => state.draft !== null);
}

export function useScenarioDraftRevision(): number {
  return useDraftStore((state) => state.revision);
}

/** Stores the form's values, so that they survive navigation. */
export function saveScenarioDraft(draft: ScenarioDraft): void {
  useDraftStore.setState({ draft });
}

function replaceDraft(draft: ScenarioDraft | null): void {
  useDraftStore.setState(({ revision }) => ({ draft, revision: revision + 1 }));
}

/** Prefills the builder from a spec, also when the builder is already mounted. */
export function loadScenarioDraft(source: ScenarioDraftSource): void {
  replaceDraft(createDraftFromSpec(source));
}

export function clearScenarioDraft(): void {
  replaceDraft(null);
}
