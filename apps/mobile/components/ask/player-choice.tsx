import type { PlayerSummary } from "@signal-caller/api-client/schema";
import { ListCard, playSelectionHaptic } from "@signal-caller/ui";

import { formatCareerDetails, PlayerRow } from "../players/player-row";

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
          subtitle={formatCareerDetails(player)}
          onPress={() => handlePress(player.id)}
        />
      ))}
    </ListCard>
  );
}
