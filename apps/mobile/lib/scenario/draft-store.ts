import { createDraftStore } from "../drafts/draft-store";
import { createDraftFromSpec, type ScenarioDraft, type ScenarioDraftSource } from "./draft";

const draftStore = createDraftStore<ScenarioDraft>();

export const {
  getDraft: getScenarioDraft,
  saveDraft: saveScenarioDraft,
  useHasDraft: useHasScenarioDraft,
  useRevision: useScenarioDraftRevision,
} = draftStore;

/** Prefills the builder from a spec, also when the builder is already mounted. */
export function loadScenarioDraft(source: ScenarioDraftSource): void {
  draftStore.replaceDraft(createDraftFromSpec(source));
}

export function clearScenarioDraft(): void {
  draftStore.replaceDraft(null);
}
