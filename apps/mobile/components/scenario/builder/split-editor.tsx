import type { CatalogCategoricalField } from "@signal-caller/api-client/schema";
import { Chip, ChipGroup, Text, YStack } from "@signal-caller/ui";

import { parseBounds } from "../../../lib/filters/bounds";
import { type CatalogField, type FieldValue, SEASON_FIELD_ID } from "../../../lib/filters/catalog";
import { getPlayerScope } from "../../../lib/filters/game-selection";
import { hasPlayerLevels } from "../../../lib/filters/levels";
import type { ScenarioDraft } from "../../../lib/scenario/draft";
import { getSplitLevels } from "../../../lib/scenario/split";
import { FieldHint } from "../../filters/field-hint";
import { LevelSelect } from "../../filters/level-select";
import { RangeSplitEditor } from "./range-split-editor";

interface SplitEditorProps<Field> {
  draft: ScenarioDraft;
  field: Field;
  values: FieldValue[];
  onChange: (values: FieldValue[]) => void;
}

function LevelSplitEditor({
  draft: { player, games },
  field,
  values,
  onChange,
}: SplitEditorProps<CatalogCategoricalField>) {
  const levels = getSplitLevels(field);
  return (
    <>
      <Text variant="bodyStrong">Side to test</Text>
      {levels.length === 2 && !hasPlayerLevels(field) ? (
        <ChipGroup role="radiogroup" label={field.label}>
          {levels.map(({ value, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={values.includes(value)}
              onPress={() => onChange([value])}
            />
          ))}
        </ChipGroup>
      ) : (
        <LevelSelect
          field={{ ...field, levels }}
          scope={player && getPlayerScope(player, games)}
          values={values}
          onChange={onChange}
        />
      )}
    </>
  );
}

/** Edits side B of a split. */
export function SplitEditor({ field, ...props }: SplitEditorProps<CatalogField>) {
  const { draft, values, onChange } = props;
  return (
    <YStack gap="$xs" paddingVertical="$md">
      {field.kind === "numeric" ? (
        <RangeSplitEditor
          field={field}
          sliderRange={field.id === SEASON_FIELD_ID ? draft.games.seasons : field.sliderRange}
          bounds={parseBounds(values)}
          onChange={onChange}
        />
      ) : (
        <LevelSplitEditor field={field} {...props} />
      )}
      <FieldHint fieldId={field.id} />
      {field.granularity === "play" && (
        <Text variant="caption" tone="muted">
          Compared as a rate per team play, so one game can count on both sides.
        </Text>
      )}
    </YStack>
  );
}
