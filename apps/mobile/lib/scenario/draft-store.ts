import { createDraftStore } from "../drafts/draft-store";
import { createDraftFromSpec, type ScenarioDraft, type ScenarioDraftSource } from "./draft";

export const {
  getDraft: getScenarioDraft,
  saveDraft: saveScenarioDraft,
  replaceDraft: replaceScenarioDraft,
  useHasDraft: useHasScenarioDraft,
  useRevision: useScenarioDraftRevision,
} = createDraftStore<ScenarioDraft>();

/** Prefills the builder from a spec, also when the builder is already mounted. */
export function loadScenarioDraft(source: ScenarioDraftSource): void {
  replaceScenarioDraft(createDraftFromSpec(source));
}

export function clearScenarioDraft(): void {
  replaceScenarioDraft(null);
}
