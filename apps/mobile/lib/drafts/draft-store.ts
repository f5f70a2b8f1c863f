import { create } from "zustand";

import { resetOnSignOut } from "../session/user-data";

interface DraftState<Draft> {
  draft: Draft | null;
  revision: number;
}

export interface DraftStore<Draft> {
  getDraft: () => Draft | null;
  /** Stores the form's values, so that they survive navigation. */
  saveDraft: (draft: Draft) => void;
  /** Sets the draft from outside the form, also while the form is mounted. */
  replaceDraft: (draft: Draft | null) => void;
  useHasDraft: () => boolean;
  /** Increases with each `replaceDraft`. As the form's `key`, it makes the form start again. */
  useRevision: () => number;
}

export function createDraftStore<Draft>(): DraftStore<Draft> {
  const useStore = create<DraftState<Draft>>(() => ({ draft: null, revision: 0 }));
  resetOnSignOut(useStore);
  return {
    getDraft: () => useStore.getState().draft,
    saveDraft: (draft) => useStore.setState({ draft }),
    replaceDraft: (draft) =>
      useStore.setState(({ revision }) => ({ draft, revision: revision + 1 })),
    useHasDraft: () => useStore((state) => state.draft !== null),
    useRevision: () => useStore((state) => state.revision),
  };
}
