import { createDraftStore } from "../drafts/draft-store";
import { type AnalysisDraft, type AnalysisDraftSource, createDraftFromSpec } from "./draft";

export const analysisDraftStore = createDraftStore<AnalysisDraft>();

/** Prefills the builder from a spec, also when the builder is already mounted. */
export function loadAnalysisDraft(source: AnalysisDraftSource): void {
  analysisDraftStore.replaceDraft(createDraftFromSpec(source));
}
