import { formatSpan, joinDetails, YStack } from "@signal-caller/ui";
import { Redirect, router } from "expo-router";
import { useState } from "react";

import { describeFailure, type Failure } from "../../lib/analyze/failure";
import { type AnalysisRequest, useAnalysisRequest } from "../../lib/analyze/request-store";
import { useAnalysisStream } from "../../lib/analyze/use-analysis-stream";
import { EditButton } from "../results/edit-button";
import { ResultLayout } from "../results/result-layout";
import { SavableResult } from "../saved/savable-result";
import { RunButton } from "../shell/run-button";
import { AnalysisFailure } from "./analysis-failure";
import { DIAGNOSTICS_SECTION_ID } from "./receipt/diagnostics-section";
import { StreamingReceipt } from "./receipt/streaming-receipt";

const INITIAL_VIEW_STATE = { section: DIAGNOSTICS_SECTION_ID, scrollY: 0 };

/** Returns to the builder, whose draft still holds the request. */
function openBuilder(): void {
  router.dismissTo("/analyze/new");
}

function FailureActions({ kind, onRetry }: Pick<Failure, "kind"> & { onRetry: () => void }) {
  if (kind === "model" || kind === "elite")
    return <EditButton variant="primary" onPress={openBuilder} />;
  const isAtLimit = kind === "limit";
  return (
    <>
      {!isAtLimit && <EditButton onPress={openBuilder} />}
      <YStack flexGrow={1} maxWidth="100%">
        <RunButton kind="analyze" label="Try again" isRetry={!isAtLimit} onPress={onRetry} />
      </YStack>
    </>
  );
}

function AnalysisAttempt({ request, onRetry }: { request: AnalysisRequest; onRetry: () => void }) {
  const { spec, player, question } = request;
  const state = useAnalysisStream(request);

  if (state.status === "done") {
    return (
      <SavableResult
        content={{ type: "analysis", spec, result: state.result }}
        initialViewState={INITIAL_VIEW_STATE}
        editButton={<EditButton onPress={openBuilder} />}
      />
    );
  }

  const failure = state.status === "failed" ? describeFailure(state.error) : null;
  const seasons = spec.seasons && formatSpan(spec.seasons);
  return (
    <ResultLayout
      teamColor={player?.teamColor}
      eyebrow={joinDetails(player?.position ?? spec.subject, player?.team, seasons)}
      headline={question}
      actions={failure && <FailureActions kind={failure.kind} onRetry={onRetry} />}
    >
      {state.status === "streaming" && <StreamingReceipt progress={state.progress} />}
      {failure && <AnalysisFailure {...failure} />}
    </ResultLayout>
  );
}

export function AnalysisResultScreen() {
  const request = useAnalysisRequest();
  const [attemptIndex, setAttemptIndex] = useState(0);

  if (!request) return <Redirect href="/analyze/new" />;
  return (
    <AnalysisAttempt
      key={`${request.idempotencyKey}:${attemptIndex}`}
      request={request}
      onRetry={() => setAttemptIndex(attemptIndex + 1)}
    />
  );
}
