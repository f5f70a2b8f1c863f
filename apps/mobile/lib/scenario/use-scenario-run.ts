import { hasErrorCode } from "@signal-caller/api-client/errors";
import { runScenario, scenarioKeys } from "@signal-caller/api-client/scenario";
import type { ScenarioSpec } from "@signal-caller/api-client/schema";
import { useToast } from "@signal-caller/ui";
import { hashKey, useIsMutating, useMutation, useQueryClient } from "@tanstack/react-query";
import { useNavigation } from "expo-router";

import { getErrorMessage } from "../api/error-message";
import { useSessionStore } from "../session/session-store";
import { createIdempotencyKey, trackRun } from "../usage/runs";
import type { ScenarioDraft } from "./draft";
import { getScenarioDraft } from "./draft-store";
import { openScenarioResult, setUnopenedScenarioRun } from "./result-store";

interface RunRequest {
  draft: ScenarioDraft | null;
  spec: ScenarioSpec;
  idempotencyKey: string;
}

interface ScenarioRunState {
  /** Runs `spec` and opens its result. After `retryableError` it reuses the idempotency key. */
  startRun: (spec: ScenarioSpec) => void;
  isRunning: boolean;
  /** The failure of the last run, while `currentSpec` equals that run's spec. */
  retryableError: Error | null;
}

export function useScenarioRun(currentSpec: ScenarioSpec | undefined): ScenarioRunState {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  // Includes a run that an earlier visit to the builder started.
  const isRunning = useIsMutating({ mutationKey: scenarioKeys.run }) > 0;
  const { mutate, error, variables } = useMutation({
    mutationKey: scenarioKeys.run,
    mutationFn: ({ spec, idempotencyKey }: RunRequest) =>
      trackRun(runScenario(spec, idempotencyKey)),
    // This also runs after the builder has unmounted, so a counted run always keeps its result.
    onSuccess: (result, { draft, spec }) => {
      if (navigation.isFocused()) {
        openScenarioResult({ draft, spec, result });
      } else if (useSessionStore.getState().account) {
        setUnopenedScenarioRun({ draft, spec, result });
        showToast("Your result is ready in New Scenario");
      }
    },
    onError: (runError) => {
      if (hasErrorCode(runError, "limit_reached")) {
        showToast(getErrorMessage(runError), "error");
      }
    },
  });

  const isRetryable =
    error !== null &&
    !hasErrorCode(error, "limit_reached", "elite_required") &&
    hashKey([variables.spec]) === hashKey([currentSpec]);

  function startRun(spec: ScenarioSpec) {
    // The second tap of a double tap arrives during the run or the transition to its result.
    if (queryClient.isMutating({ mutationKey: scenarioKeys.run }) || !navigation.isFocused()) {
      return;
    }
    const idempotencyKey = isRetryable ? variables.idempotencyKey : createIdempotencyKey();
    mutate({ draft: getScenarioDraft(), spec, idempotencyKey });
  }

  return { startRun, isRunning, retryableError: isRetryable ? error : null };
}
