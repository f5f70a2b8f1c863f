import { type PlayerScope, usePlayerLevels } from "@signal-caller/api-client/players";
import type { CatalogCategoricalField } from "@signal-caller/api-client/schema";
import {
  Chip,
  ChipGroup,
  formatCount,
  joinDetails,
  SearchIcon,
  SIZE,
  Skeleton,
  Text,
  useIsCompact,
} from "@signal-caller/ui";
import { useState } from "react";

import type { FieldValue } from "../../lib/filters/catalog";
import {
  appendSelectedLevels,
  getChipOptions,
  hasPlayerLevels,
  type LevelOption,
  toggleValue,
} from "../../lib/filters/levels";
import { QueryBoundary } from "../shell/query-boundary";
import { LevelListModal, type OptionRole } from "./level-list-modal";

interface SelectionProps {
  /** `radio` selects one level, and `checkbox` any number. */
  optionRole: OptionRole;
  field: CatalogCategoricalField;
  values: FieldValue[];
  onChange: (values: FieldValue[]) => void;
}

function formatOption({ label, gameCount }: LevelOption): string {
  return joinDetails(label, gameCount !== undefined && formatCount(gameCount, "game"));
}

function LevelChips({
  optionRole,
  field,
  options,
  values,
  onChange,
}: SelectionProps & { options: LevelOption[] }) {
  const [isListOpen, setIsListOpen] = useState(false);
  const isCompact = useIsCompact();
  const chipOptions = getChipOptions(options, values);

  function selectLevel(value: FieldValue) {
    if (optionRole === "checkbox") {
      onChange(toggleValue(values, value));
    } else {
      onChange([value]);
      setIsListOpen(false);
    }
  }

  if (options.length === 0) {
    return <Text tone="muted">He has no games in these seasons.</Text>;
  }
  return (
    <>
      <ChipGroup role={optionRole === "radio" ? "radiogroup" : "group"} label={field.label}>
        {chipOptions.map((option) => (
          <Chip
            key={String(option.value)}
            role={optionRole}
            label={
              isCompact
                ? joinDetails(option.label, option.gameCount?.toString())
                : formatOption(option)
            }
            accessibleName={formatOption(option)}
            isSelected={values.includes(option.value)}
            onPress={() => selectLevel(option.value)}
          />
        ))}
        {chipOptions.length < options.length && (
          <Chip
            icon={SearchIcon}
            label={`All ${options.length}`}
            accessibleName={`${field.label}: all ${options.length}`}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </ChipGroup>
      <LevelListModal
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={field.label}
        options={options}
        values={values}
        optionRole={optionRole}
        onSelect={selectLevel}
      />
    </>
  );
}

/** Selects levels of a field. Teams and quarterbacks are narrowed to the games of `scope`. */
export function LevelSelect({ scope, ...props }: SelectionProps & { scope: PlayerScope | null }) {
  const { field, values } = props;
  const levelScope = hasPlayerLevels(field) ? scope : null;
  const levelsQuery = usePlayerLevels(levelScope, field.id);

  if (levelScope === null) {
    return <LevelChips options={field.levels} {...props} />;
  }
  return (
    <QueryBoundary query={levelsQuery} skeleton={<Skeleton height={SIZE.target} />}>
      {(levels) => <LevelChips options={appendSelectedLevels(levels, field, values)} {...props} />}
    </QueryBoundary>
  );
}
