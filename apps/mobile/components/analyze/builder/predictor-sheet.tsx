import { Button, Chip, ChipGroup, Section, Sheet } from "@signal-caller/ui";

import {
  createPredictor,
  getSubjectPosition,
  MAX_PREDICTOR_COUNT,
  removePredictor,
} from "../../../lib/analyze/draft";
import { findGranularityConflict } from "../../../lib/analyze/draft-schema";
import { type CatalogField, isFieldForPosition } from "../../../lib/filters/catalog";
import { FooterHint } from "../../drafts/footer-hint";
import type { FormSectionProps } from "./form-section";
import { HelpText } from "./help-text";

const SECTION_TITLES = ["Within the game", "The game", "Box score and usage"] as const;

function getSectionTitle({ group, granularity }: CatalogField): (typeof SECTION_TITLES)[number] {
  if (group === "stats") return "Box score and usage";
  return granularity === "play" ? "Within the game" : "The game";
}

interface PredictorSheetProps extends FormSectionProps {
  isOpen: boolean;
  onClose: () => void;
}

export function PredictorSheet({ catalog, form, draft, isOpen, onClose }: PredictorSheetProps) {
  const { predictors, response } = draft;
  const position = getSubjectPosition(catalog, draft.subject);
  const fields = catalog.fields.filter(
    (field) =>
      field.isPredictor && field.id !== response && isFieldForPosition(catalog, field, position),
  );
  const isFull = predictors.length >= MAX_PREDICTOR_COUNT;
  const appendPredictor = (field: CatalogField) => [...predictors, createPredictor(field)];
  const findConflict = (field: CatalogField) =>
    findGranularityConflict(catalog, { ...draft, predictors: appendPredictor(field) });

  function renderChip(field: CatalogField) {
    const isSelected = predictors.some((predictor) => predictor.field === field.id);
    const toggledPredictors = isSelected
      ? removePredictor(predictors, field.id)
      : appendPredictor(field);
    return (
      <Chip
        key={field.id}
        role="checkbox"
        label={field.label}
        isSelected={isSelected}
        isDisabled={!isSelected && (isFull || findConflict(field) !== null)}
        onPress={() => form.setValue("predictors", toggledPredictors)}
      />
    );
  }

  const footer = (
    <>
      <FooterHint
        message={`${predictors.length} of ${MAX_PREDICTOR_COUNT} picked`}
        tone={isFull ? "warning" : "muted"}
      />
      <Button label="Done" onPress={onClose} />
    </>
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Pick predictors" footer={footer}>
      {SECTION_TITLES.map((title) => (
        <Section key={title} label={title}>
          <ChipGroup label={title}>
            {fields.filter((field) => getSectionTitle(field) === title).map(renderChip)}
          </ChipGroup>
        </Section>
      ))}
      {!isFull && fields.some(findConflict) && (
        <HelpText>Dimmed choices would mix whole-game stats with single plays.</HelpText>
      )}
    </Sheet>
  );
}
