import { hasErrorCode } from "@signal-caller/api-client/errors";
import { runScenario, scenarioKeys } from "@signal-caller/api-client/scenario";
import type { ScenarioSpec } from "@signal-caller/api-client/schema";
import { useToast } from "@signal-caller/ui";
import { hashKey, useMutation, useQueryClient } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";

import { getErrorMessage } from "../api/error-message";
import { createIdempotencyKey, trackRun } from "../usage/runs";
import { setLatestScenarioRun } from "./result-store";

interface RunRequest {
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
  const { mutate, isPending, error, variables } = useMutation({
    mutationKey: scenarioKeys.run,
    mutationFn: ({ spec, idempotencyKey }: RunRequest) =>
      trackRun(runScenario(spec, idempotencyKey)),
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
    mutate(
      { spec, idempotencyKey },
      {
        // A callback of `mutate` is skipped once the user has left the builder.
        onSuccess: (result) => {
          setLatestScenarioRun({ spec, result });
          router.push("/scenario/result");
        },
      },
    );
  }

  return { startRun, isRunning: isPending, retryableError: isRetryable ? error : null };
}
