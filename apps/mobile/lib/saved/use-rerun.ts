import { hasErrorCode } from "@signal-caller/api-client/errors";
import type { SavedItem } from "@signal-caller/api-client/saved";
import { playResultHaptic } from "@signal-caller/ui";
import { useMutation } from "@tanstack/react-query";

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
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: async () => describeChanges(item, await rerunItem(userId, item)),
    onSuccess: () => playResultHaptic(),
    onError: handleEliteRequired,
  });
  const isRetry = error !== null && !hasErrorCode(error, "limit_reached");
  return { startRerun: () => mutate(), isRunning: isPending, changes: data, error, isRetry };
}
