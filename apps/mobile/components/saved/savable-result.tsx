import type { SaveRequest } from "@signal-caller/api-client/saved";
import type { ViewState } from "@signal-caller/api-client/schema";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useRef, useState } from "react";

import { useUserId } from "../../lib/saved/current-user";
import { recordView } from "../../lib/saved/pending-views";
import { ResultView } from "./result-view";
import { SaveButton } from "./save-button";

interface SavableResultProps {
  content: SaveRequest;
  editButton: ReactNode;
  initialViewState?: ViewState;
}

/** A fresh result with a Save button. Once saved, it reopens as the user leaves it here. */
export function SavableResult({ content, editButton, initialViewState }: SavableResultProps) {
  const userId = useUserId();
  // Chosen before the request, so that saving again after a lost response creates no duplicate.
  const [itemId] = useState(() => randomUUID());
  const viewStateRef = useRef(initialViewState);

  function handleViewStateChange(viewState: ViewState) {
    viewStateRef.current = viewState;
    recordView(userId, itemId, viewState);
  }

  function buildRequest(): SaveRequest {
    return { ...content, id: itemId, viewState: viewStateRef.current };
  }

  return (
    <ResultView
      content={content}
      initialViewState={initialViewState}
      onViewStateChange={handleViewStateChange}
      actions={
        <>
          {editButton}
          <SaveButton itemId={itemId} buildRequest={buildRequest} />
        </>
      }
    />
  );
}
