import { useTeammates } from "@signal-caller/api-client/players";
import type { PlayerSummary } from "@signal-caller/api-client/schema";
import { IconCircle, ListCard, ListRow, UserPlusIcon } from "@signal-caller/ui";
import { useState } from "react";

import { type GameSelection, getPlayerScope } from "../../../lib/filters/game-selection";
import { hasGamesOnBothSides } from "../../../lib/players/teammates";
import { formatPlayerDetails, PlayerRow } from "../../players/player-row";
import { TeammatePicker } from "../../players/teammate-picker";
import { Suggestions } from "./suggestions";

interface TeammateFieldProps<Player> {
  player: Player;
  games: GameSelection;
  value: PlayerSummary | null;
  onChange: (teammate: PlayerSummary) => void;
}

function EmptyTeammateRow({ subtitle, onPress }: { subtitle: string; onPress?: () => void }) {
  const isEnabled = onPress !== undefined;
  return (
    <ListRow
      leading={<IconCircle icon={UserPlusIcon} variant={isEnabled ? "accent" : "neutral"} />}
      title="Pick a teammate"
      subtitle={subtitle}
      isDisabled={!isEnabled}
      onPress={onPress}
    />
  );
}

function TeammateSelect({ player, games, value, onChange }: TeammateFieldProps<PlayerSummary>) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const scope = getPlayerScope(player, games);
  const { data: teammates = [] } = useTeammates(scope);
  const openPicker = () => setIsPickerOpen(true);

  return (
    <>
      {value ? (
        <PlayerRow
          player={value}
          accessibleName={`Teammate: ${value.name}, ${formatPlayerDetails(value)}`}
          onPress={openPicker}
        />
      ) : (
        <>
          <EmptyTeammateRow subtitle="With him vs without" onPress={openPicker} />
          <Suggestions
            label="Suggested teammates"
            items={teammates.filter(hasGamesOnBothSides)}
            getLabel={(teammate) => `Without ${teammate.shortName}`}
            onSelect={onChange}
          />
        </>
      )}
      <TeammatePicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        player={player}
        scope={scope}
        onSelect={onChange}
      />
    </>
  );
}

export function TeammateField({ player, ...props }: TeammateFieldProps<PlayerSummary | null>) {
  return (
    <ListCard>
      {player ? (
        <TeammateSelect player={player} {...props} />
      ) : (
        <EmptyTeammateRow subtitle="After you pick a player" />
      )}
    </ListCard>
  );
}
