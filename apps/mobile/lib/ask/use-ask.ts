import { askQuestion } from "@signal-caller/api-client/ask";
import type { AskRequest, ParseReply } from "@signal-caller/api-client/schema";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { addRecentPlayer } from "../players/recent-players-store";
import { loadScenarioDraft } from "../scenario/draft-store";

export interface AskState {
  isPending: boolean;
  error: Error | null;
  /** The latest reply, unless it was supported. */
  decline: ParseReply | null;
  sendRequest: (request: AskRequest) => void;
  /** Repeats the latest request with one of its reply's candidates. */
  choosePlayer: (playerId: string) => void;
  /** Discards the latest reply, and any that is still pending. */
  clearReply: () => void;
}

function openBuilder({ spec, player, teammate }: ParseReply, { question }: AskRequest): void {
  if (spec && player) {
    addRecentPlayer(player);
    loadScenarioDraft({ spec, player, teammate, question });
    router.navigate("/scenario/new");
  }
}

export function useAsk(): AskState {
  const { mutate, reset, data, variables, error, isPending } = useMutation({
    mutationFn: askQuestion,
  });

  function sendRequest(request: AskRequest): void {
    // A callback of `mutate` is skipped after an unmount or a reset, so a late reply opens nothing.
    mutate(request, { onSuccess: openBuilder });
  }

  function choosePlayer(playerId: string): void {
    if (variables) {
      sendRequest({ ...variables, playerIds: [...(variables.playerIds ?? []), playerId] });
    }
  }

  const decline = data && !data.supported ? data : null;
  return { isPending, error, decline, sendRequest, choosePlayer, clearReply: reset };
}
