import type { PlayerSummary } from "@signal-caller/api-client/schema";
import { IconCircle, ListCard, ListRow, SearchIcon } from "@signal-caller/ui";
import { useState } from "react";

import { PlayerPicker } from "./player-picker";
import { formatPlayerDetails, PlayerRow } from "./player-row";

interface PlayerFieldProps {
  value: PlayerSummary | null;
  onChange: (player: PlayerSummary) => void;
}

export function PlayerField({ value, onChange }: PlayerFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  return (
    <>
      <ListCard>
        {value ? (
          <PlayerRow
            player={value}
            accessibleName={`Player: ${value.name}, ${formatPlayerDetails(value)}`}
            onPress={openPicker}
          />
        ) : (
          <ListRow
            leading={<IconCircle icon={SearchIcon} variant="accent" />}
            title="Pick a player"
            onPress={openPicker}
          />
        )}
      </ListCard>
      <PlayerPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={onChange}
      />
    </>
  );
}
