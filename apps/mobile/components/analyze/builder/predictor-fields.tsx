import { Chip, ChipGroup, ListCard, PlusIcon, Section, XIcon } from "@signal-caller/ui";
import { useState } from "react";

import { getSubjectPlayer, removePredictor } from "../../../lib/analyze/draft";
import { findField } from "../../../lib/filters/catalog";
import { getPlayerScope } from "../../../lib/filters/game-selection";
import { BaselineRow } from "./baseline-row";
import type { FormSectionProps } from "./form-section";
import { HelpText } from "./help-text";
import { PredictorSheet } from "./predictor-sheet";

export function PredictorFields(props: FormSectionProps) {
  const { catalog, form, draft } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const player = getSubjectPlayer(draft.subject);

  function setBaseline(fieldId: string, baseline: string | null) {
    const predictors = draft.predictors.map((predictor) =>
      predictor.field === fieldId ? { ...predictor, baseline } : predictor,
    );
    form.setValue("predictors", predictors);
  }

  const baselineRows = draft.predictors.flatMap((predictor) => {
    const field = findField(catalog, predictor.field);
    if (field?.kind !== "categorical") return [];
    return (
      <BaselineRow
        key={field.id}
        field={field}
        scope={player && getPlayerScope(player, draft.games)}
        value={predictor.baseline ?? null}
        onChange={(baseline) => setBaseline(field.id, baseline)}
      />
    );
  });

  return (
    <Section label="Using">
      <ChipGroup label="Predictors">
        {draft.predictors.map(({ field: fieldId }) => {
          const label = findField(catalog, fieldId)?.label ?? "No longer available";
          return (
            <Chip
              key={fieldId}
              isSelected
              label={label}
              accessibleName={`Remove predictor: ${label}`}
              trailingIcon={XIcon}
              onPress={() =>
                form.setValue("predictors", removePredictor(draft.predictors, fieldId))
              }
            />
          );
        })}
        <Chip
          icon={PlusIcon}
          label="Add"
          accessibleName="Add predictors"
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      <HelpText>Predictors: what might move that stat.</HelpText>
      {baselineRows.length > 0 && <ListCard>{baselineRows}</ListCard>}
      <PredictorSheet {...props} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Section>
  );
}
