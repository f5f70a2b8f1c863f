import type { PlayerSummary } from "@signal-caller/api-client/schema";
import { formatSpan, joinDetails, ListCard, playSelectionHaptic } from "@signal-caller/ui";

import { formatPlayerDetails, PlayerRow } from "../players/player-row";

interface PlayerChoiceProps {
  candidates: PlayerSummary[];
  onChoose: (playerId: string) => void;
}

export function PlayerChoice({ candidates, onChoose }: PlayerChoiceProps) {
  function handlePress(playerId: string) {
    playSelectionHaptic();
    onChoose(playerId);
  }

  return (
    <ListCard>
      {candidates.map((player) => (
        <PlayerRow
          key={player.id}
          player={player}
          subtitle={joinDetails(
            formatPlayerDetails(player),
            formatSpan([player.firstSeason, player.lastSeason]),
          )}
          onPress={() => handlePress(player.id)}
        />
      ))}
    </ListCard>
  );
}
