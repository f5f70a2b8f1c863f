import { type PlayerScope, usePlayerLevels } from "@signal-caller/api-client/players";
import type { CatalogCategoricalField } from "@signal-caller/api-client/schema";
import { formatCount, ListCard, ListRow, Sheet, VirtualList } from "@signal-caller/ui";
import { useState } from "react";

import { hasPlayerLevels, type LevelOption, MAX_CHIP_COUNT } from "../../../lib/filters/levels";
import { isNameMatch } from "../../../lib/players/name-match";
import { SearchModal } from "../../players/search-modal";
import { HelpText } from "./help-text";

interface BaselineOption {
  /** Null leaves the choice to the server. */
  baseline: string | null;
  label: string;
  subtitle?: string;
}

const DEFAULT_OPTION: BaselineOption = { baseline: null, label: "Most common" };
const TITLE = "Pick a baseline";

function createOption({ value, label, gameCount }: LevelOption): BaselineOption {
  const subtitle = gameCount === undefined ? undefined : formatCount(gameCount, "game");
  return { baseline: String(value), label, subtitle };
}

interface BaselineRowProps {
  field: CatalogCategoricalField;
  /** Narrows teams and quarterbacks to those in one player's games. */
  scope: PlayerScope | null;
  value: string | null;
  onChange: (baseline: string | null) => void;
}

export function BaselineRow({ field, scope, value, onChange }: BaselineRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { data: playerLevels } = usePlayerLevels(hasPlayerLevels(field) ? scope : null, field.id);
  const options = (playerLevels ?? field.levels).map(createOption);
  const level = field.levels.find((item) => String(item.value) === value);
  const modalProps = { isOpen, title: TITLE, onClose: () => setIsOpen(false) };
  const help = <HelpText>The others are compared with this one.</HelpText>;

  function selectBaseline(baseline: string | null) {
    onChange(baseline);
    setIsOpen(false);
  }

  function renderOption({ baseline, label, subtitle }: BaselineOption) {
    return (
      <ListRow
        key={baseline ?? ""}
        role="radio"
        title={label}
        subtitle={subtitle}
        isSelected={baseline === value}
        onPress={() => selectBaseline(baseline)}
      />
    );
  }

  function renderMatches(searchText: string) {
    const matches = options.filter(({ label }) => isNameMatch(label, searchText));
    matches.sort((first, second) => first.label.localeCompare(second.label));
    return (
      <VirtualList
        header={help}
        sections={[{ data: [DEFAULT_OPTION, ...matches] }]}
        getKey={({ baseline }) => baseline ?? ""}
        renderItem={renderOption}
      />
    );
  }

  return (
    <>
      <ListRow
        variant="plain"
        title={`${field.label} baseline`}
        value={value === null ? DEFAULT_OPTION.label : (level?.label ?? "No longer available")}
        onPress={() => setIsOpen(true)}
      />
      {field.levels.length > MAX_CHIP_COUNT ? (
        <SearchModal searchLabel="Search by name" {...modalProps}>
          {renderMatches}
        </SearchModal>
      ) : (
        <Sheet {...modalProps}>
          {help}
          <ListCard>{[DEFAULT_OPTION, ...options].map(renderOption)}</ListCard>
        </Sheet>
      )}
    </>
  );
}
