import { zodResolver } from "@hookform/resolvers/zod";
import type { Catalog, ScenarioSpec } from "@signal-caller/api-client/schema";
import { useEffect, useMemo } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import type { z } from "zod";

import { useIsElite } from "../session/session-store";
import { createEmptyDraft, type ScenarioDraft } from "./draft";
import { createDraftSchema } from "./draft-schema";
import { getScenarioDraft, saveScenarioDraft } from "./draft-store";

export type ScenarioFormMethods = UseFormReturn<ScenarioDraft, unknown, ScenarioSpec>;

interface ScenarioFormState {
  form: ScenarioFormMethods;
  draft: ScenarioDraft;
  /** Undefined until the draft is valid. */
  spec: ScenarioSpec | undefined;
  /** The first reason that the draft is not valid. */
  issue: z.core.$ZodIssue | undefined;
}

/** A form that starts from the stored draft and stores each change. */
export function useScenarioForm(catalog: Catalog): ScenarioFormState {
  const isElite = useIsElite();
  const schema = useMemo(() => createDraftSchema(catalog, isElite), [catalog, isElite]);
  const form = useForm<ScenarioDraft, unknown, ScenarioSpec>({
    defaultValues: getScenarioDraft() ?? createEmptyDraft(catalog),
    resolver: zodResolver(schema),
  });
  const { control, subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveScenarioDraft({ ...values }),
      }),
    [subscribe],
  );

  const draft = useWatch({ control, compute: (values: ScenarioDraft) => values });
  // `formState` lags one render behind the values, and only a valid spec may be previewed.
  const { data: spec, error } = useMemo(() => schema.safeParse(draft), [schema, draft]);

  return { form, draft, spec, issue: error?.issues[0] };
}
