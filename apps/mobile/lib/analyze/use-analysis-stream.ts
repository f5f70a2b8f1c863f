import {
  type AnalysisProgress,
  INITIAL_PROGRESS,
  streamAnalysis,
} from "@signal-caller/api-client/analyze";
import type { AnalysisResult } from "@signal-caller/api-client/schema";
import { playResultHaptic } from "@signal-caller/ui";
import { useEffect, useState } from "react";

import { trackRun } from "../usage/runs";
import { type AnalysisRequest, completeAnalysisRequest } from "./request-store";

type StreamState =
  | { status: "streaming"; progress: AnalysisProgress }
  | { status: "done"; result: AnalysisResult }
  | { status: "failed"; error: unknown };

/** Streams the request while the component is mounted. Unmounting closes the stream. */
export function useAnalysisStream({ spec, idempotencyKey }: AnalysisRequest): StreamState {
  const [state, setState] = useState<StreamState>({
    status: "streaming",
    progress: INITIAL_PROGRESS,
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: AnalysisProgress) => setState({ status: "streaming", progress });

    async function runAnalysis() {
      try {
        const result = await trackRun(streamAnalysis(spec, { idempotencyKey, signal, onProgress }));
        completeAnalysisRequest();
        setState({ status: "done", result });
        playResultHaptic();
      } catch (error) {
        if (!signal.aborted) setState({ status: "failed", error });
      }
    }

    void runAnalysis();
    return () => controller.abort();
  }, [spec, idempotencyKey]);

  return state;
}
