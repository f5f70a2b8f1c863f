import { hasErrorCode } from "@signal-caller/api-client/errors";
import type { SavedItem } from "@signal-caller/api-client/saved";
import { playResultHaptic } from "@signal-caller/ui";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { createIdempotencyKey } from "../usage/runs";
import { useUserId } from "./current-user";
import { handleEliteRequired } from "./elite-required";
import { rerunItem } from "./mutations";
import { describeChanges } from "./wording";

export interface RerunState {
  startRerun: () => void;
  isRunning: boolean;
  /** What the last rerun changed, in the user's words. */
  changes: string | undefined;
  error: Error | null;
  /** Whether the next attempt repeats one that may already have been counted. */
  isRetry: boolean;
}

export function useRerun(item: SavedItem): RerunState {
  const userId = useUserId();
  // The key lasts until the result is stored, so neither a double tap nor a retry costs a run.
  const [idempotencyKey, setIdempotencyKey] = useState(createIdempotencyKey);
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: async () => describeChanges(item, await rerunItem(userId, item, idempotencyKey)),
    onSuccess: () => {
      setIdempotencyKey(createIdempotencyKey());
      playResultHaptic();
    },
    onError: handleEliteRequired,
  });
  const isRetry = error !== null && !hasErrorCode(error, "limit_reached");
  return { startRerun: () => mutate(), isRunning: isPending, changes: data, error, isRetry };
}
