import type { PlayerScope } from "@signal-caller/api-client/players";
import type { CatalogCategoricalField } from "@signal-caller/api-client/schema";
import { SPACE, Text, TextLink, XStack } from "@signal-caller/ui";
import { useState } from "react";

import type { FieldValue } from "../../../lib/filters/catalog";
import { getSplitLevels } from "../../../lib/scenario/split";
import { LevelSelect } from "../../filters/level-select";

interface LevelSplitEditorProps {
  field: CatalogCategoricalField;
  scope: PlayerScope | null;
  values: FieldValue[];
  onChange: (values: FieldValue[]) => void;
}

/** Starts in single selection unless `values` has several levels, so one tap changes the side. */
export function LevelSplitEditor({ field, scope, values, onChange }: LevelSplitEditorProps) {
  const [isMultiple, setIsMultiple] = useState(values.length > 1);
  const levels = getSplitLevels(field);

  function toggleSelectionMode() {
    if (isMultiple) onChange(values.slice(0, 1));
    setIsMultiple(!isMultiple);
  }

  return (
    <>
      <XStack
        alignItems="center"
        justifyContent="space-between"
        gap="$md"
        minHeight="$target"
        marginTop={-SPACE.md}
        marginBottom={-SPACE.xs}
      >
        <Text variant="bodyStrong">Side to test</Text>
        {levels.length > 2 && (
          <TextLink
            size="small"
            label={isMultiple ? "Pick just one" : "Pick several"}
            onPress={toggleSelectionMode}
          />
        )}
      </XStack>
      <LevelSelect
        optionRole={isMultiple ? "checkbox" : "radio"}
        field={{ ...field, levels }}
        scope={scope}
        values={values}
        onChange={onChange}
      />
    </>
  );
}
