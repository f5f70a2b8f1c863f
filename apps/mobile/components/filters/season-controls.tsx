import type { Catalog, PlayerSummary } from "@signal-caller/api-client/schema";
import { Chip, ChipGroup, formatSpan, RangeSlider, SwitchRow, Text } from "@signal-caller/ui";

import { extendRange } from "../../lib/filters/bounds";
import {
  type GameSelection,
  getAvailableSeasons,
  getSeasonPresets,
} from "../../lib/filters/game-selection";

export interface GameSelectionProps {
  catalog: Catalog;
  /** Null for a position group, or before a player is picked. */
  player: PlayerSummary | null;
  value: GameSelection;
  onChange: (value: GameSelection) => void;
}

function SeasonRangeControls({ catalog, player, value, onChange }: GameSelectionProps) {
  const availableSeasons = getAvailableSeasons(catalog, player);
  const [min, max] = extendRange(availableSeasons, value.seasons);
  const selectedSpan = formatSpan(value.seasons);

  if (min === max) {
    return <Text tone="muted">{min} is the only season with games.</Text>;
  }
  return (
    <>
      <ChipGroup role="radiogroup" label="Season range">
        {getSeasonPresets(availableSeasons).map(({ label, seasons }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={formatSpan(seasons) === selectedSpan}
            onPress={() => onChange({ ...value, seasons })}
          />
        ))}
      </ChipGroup>
      <RangeSlider
        label="Seasons"
        min={min}
        max={max}
        value={value.seasons}
        valueText={selectedSpan}
        onChange={(seasons) => onChange({ ...value, seasons })}
      />
    </>
  );
}

export function SeasonControls(props: GameSelectionProps) {
  const { value, onChange } = props;
  return (
    <>
      <SeasonRangeControls {...props} />
      <SwitchRow
        title="Include playoffs"
        value={value.includePlayoffs}
        onChange={(includePlayoffs) => onChange({ ...value, includePlayoffs })}
      />
    </>
  );
}
