import type { Catalog, ScenarioSpec } from "@signal-caller/api-client/schema";
import { useMemo } from "react";

import { type DraftForm, useDraftForm } from "../drafts/use-draft-form";
import { useIsElite } from "../session/session-store";
import { createEmptyDraft, type ScenarioDraft } from "./draft";
import { createDraftSchema } from "./draft-schema";
import { getScenarioDraft, saveScenarioDraft } from "./draft-store";

export type ScenarioForm = DraftForm<ScenarioDraft, ScenarioSpec>;

export function useScenarioForm(catalog: Catalog): ScenarioForm {
  const isElite = useIsElite();
  const schema = useMemo(() => createDraftSchema(catalog, isElite), [catalog, isElite]);
  return useDraftForm(schema, getScenarioDraft() ?? createEmptyDraft(catalog), saveScenarioDraft);
}
