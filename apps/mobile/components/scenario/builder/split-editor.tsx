import { Text, YStack } from "@signal-caller/ui";

import { parseBounds } from "../../../lib/filters/bounds";
import { type CatalogField, type FieldValue, SEASON_FIELD_ID } from "../../../lib/filters/catalog";
import { getPlayerScope } from "../../../lib/filters/game-selection";
import type { ScenarioDraft } from "../../../lib/scenario/draft";
import { FieldHint } from "../../filters/field-hint";
import { LevelSplitEditor } from "./level-split-editor";
import { RangeSplitEditor } from "./range-split-editor";

interface SplitEditorProps {
  draft: ScenarioDraft;
  field: CatalogField;
  values: FieldValue[];
  onChange: (values: FieldValue[]) => void;
}

/** Edits side B of a split. */
export function SplitEditor({
  draft: { player, games },
  field,
  values,
  onChange,
}: SplitEditorProps) {
  return (
    <YStack gap="$xs" paddingVertical="$md">
      {field.kind === "numeric" ? (
        <RangeSplitEditor
          field={field}
          sliderRange={field.id === SEASON_FIELD_ID ? games.seasons : field.sliderRange}
          bounds={parseBounds(values)}
          onChange={onChange}
        />
      ) : (
        <LevelSplitEditor
          field={field}
          scope={player && getPlayerScope(player, games)}
          values={values}
          onChange={onChange}
        />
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
