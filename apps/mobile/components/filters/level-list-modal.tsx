import {
  Button,
  EmptyState,
  formatCount,
  ListRow,
  SearchXIcon,
  VirtualList,
} from "@signal-caller/ui";

import type { FieldValue } from "../../lib/filters/catalog";
import type { LevelOption } from "../../lib/filters/levels";
import { isNameMatch } from "../../lib/players/name-match";
import { SearchModal } from "../players/search-modal";

export type OptionRole = "radio" | "checkbox";

interface LevelListModalProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  optionRole: OptionRole;
  options: LevelOption[];
  values: FieldValue[];
  onSelect: (value: FieldValue) => void;
}

function getSortedMatches(options: LevelOption[], searchText: string): LevelOption[] {
  return options
    .filter((option) => isNameMatch(option.label, searchText))
    .sort((first, second) => first.label.localeCompare(second.label));
}

/** A searchable list, for a field with too many levels for chips. */
export function LevelListModal({
  optionRole,
  options,
  values,
  onSelect,
  ...modalProps
}: LevelListModalProps) {
  return (
    <SearchModal
      searchLabel="Search by name"
      footer={optionRole === "checkbox" && <Button label="Done" onPress={modalProps.onClose} />}
      {...modalProps}
    >
      {(searchText) => (
        <VirtualList
          sections={[{ data: getSortedMatches(options, searchText) }]}
          getKey={(option) => String(option.value)}
          renderItem={({ value, label, gameCount }) => (
            <ListRow
              role={optionRole}
              title={label}
              subtitle={gameCount === undefined ? undefined : formatCount(gameCount, "game")}
              isSelected={values.includes(value)}
              onPress={() => onSelect(value)}
            />
          )}
          empty={
            <EmptyState
              icon={SearchXIcon}
              title="No match"
              message="Check the spelling, or add more seasons."
            />
          }
        />
      )}
    </SearchModal>
  );
}
