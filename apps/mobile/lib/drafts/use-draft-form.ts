import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useMemo } from "react";
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useWatch,
} from "react-hook-form";
import type { z } from "zod";

export interface DraftForm<Draft extends FieldValues, Spec> {
  form: UseFormReturn<Draft, unknown, Spec>;
  draft: Draft;
  /** Undefined until the draft is valid. */
  spec: Spec | undefined;
  /** The reasons that the draft is not valid. */
  issues: z.core.$ZodIssue[];
}

/** A builder's form, which starts from `initialDraft` and passes each change to `saveDraft`. */
export function useDraftForm<Draft extends FieldValues, Spec>(
  schema: z.ZodType<Spec, Draft>,
  initialDraft: DefaultValues<Draft>,
  saveDraft: (draft: Draft) => void,
): DraftForm<Draft, Spec> {
  const form = useForm<Draft, unknown, Spec>({
    defaultValues: initialDraft,
    resolver: zodResolver(schema),
  });
  const { control, subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft({ ...values }),
      }),
    [subscribe, saveDraft],
  );

  const draft = useWatch({ control, compute: (values: Draft) => values });
  // `formState` lags one render behind the values, and Run must never be enabled for a bad draft.
  const { data: spec, error } = useMemo(() => schema.safeParse(draft), [schema, draft]);

  return { form, draft, spec, issues: error?.issues ?? [] };
}
