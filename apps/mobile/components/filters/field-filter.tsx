import type { CatalogNumericField } from "@signal-caller/api-client/schema";
import { RangeSlider, Text, YStack } from "@signal-caller/ui";

import { convertThumbsToBounds, extendRange, parseBounds } from "../../lib/filters/bounds";
import {
  type CatalogField,
  type FieldValue,
  getGranularityConflict,
  type Position,
} from "../../lib/filters/catalog";
import { getFilterValues, setFilterValues } from "../../lib/filters/filter-set";
import { getPlayerScope } from "../../lib/filters/game-selection";
import { formatBounds } from "../../lib/filters/wording";
import { FieldHint } from "./field-hint";
import { LevelSelect } from "./level-select";
import type { GameSelectionProps } from "./season-controls";

export interface FilterProps extends GameSelectionProps {
  /** Limits the stat ranges on offer. Null offers all of them. */
  position: Position | null;
  /** The measured stat. A game-only stat disables the play-level filters. */
  statId: string;
}

interface RangeFilterProps {
  field: CatalogNumericField;
  values: FieldValue[];
  onChange: (values: FieldValue[]) => void;
}

function RangeFilter({ field, values, onChange }: RangeFilterProps) {
  const bounds = parseBounds(values);
  const [min, max] = extendRange(field.sliderRange, bounds);
  return (
    <RangeSlider
      label={field.label}
      min={min}
      max={max}
      value={[bounds[0] ?? min, bounds[1] ?? max]}
      valueText={formatBounds(field, bounds)}
      onChange={(thumbs) => onChange(convertThumbsToBounds(thumbs, [min, max]))}
    />
  );
}

interface FieldFilterProps extends FilterProps {
  field: CatalogField;
}

/** The bare control for one field: a range slider or a set of chips. */
export function FieldControl({ field, player, value, onChange }: FieldFilterProps) {
  const values = getFilterValues(value.filters, field);

  function changeValues(nextValues: FieldValue[]) {
    onChange({ ...value, filters: setFilterValues(value.filters, field, nextValues) });
  }

  if (field.kind === "numeric") {
    return <RangeFilter field={field} values={values} onChange={changeValues} />;
  }
  const scope = player && getPlayerScope(player, value);
  return (
    <LevelSelect
      optionRole="checkbox"
      field={field}
      scope={scope}
      values={values}
      onChange={changeValues}
    />
  );
}

/** One field's control with its label and hint, or the reason that it is unavailable. */
export function FieldFilter(props: FieldFilterProps) {
  const { catalog, statId, field } = props;
  const conflict = getGranularityConflict(catalog, statId, field);

  if (conflict) {
    return (
      <YStack gap="$xxs">
        <Text variant="bodyStrong" tone="muted">
          {field.label}
        </Text>
        <Text variant="caption" tone="muted">
          {conflict}
        </Text>
      </YStack>
    );
  }
  return (
    <YStack gap={field.kind === "categorical" ? "$xs" : 0}>
      {field.kind === "categorical" && <Text variant="bodyStrong">{field.label}</Text>}
      <FieldControl {...props} />
      <FieldHint fieldId={field.id} />
    </YStack>
  );
}
