import { ListCard, Section, YStack } from "@signal-caller/ui";

import {
  getDraftFields,
  getSubjectPlayer,
  getSubjectPosition,
  removePredictor,
} from "../../../lib/analyze/draft";
import type { GameSelection } from "../../../lib/filters/game-selection";
import { FiltersRow } from "../../filters/filters-row";
import { SeasonsRow } from "../../filters/seasons-row";
import { StatPicker } from "../../filters/stat-picker";
import type { FormSectionProps } from "./form-section";
import { HelpText } from "./help-text";
import { ModelFields } from "./model-fields";
import { PredictorFields } from "./predictor-fields";
import { StartingPoints } from "./starting-points";
import { SubjectFields } from "./subject-fields";

export function BuilderFields(props: FormSectionProps) {
  const { catalog, form, draft } = props;
  const position = getSubjectPosition(catalog, draft.subject);
  const isPlayLevel = getDraftFields(catalog, draft).some((field) => field.granularity === "play");
  const gameSelectionProps = {
    catalog,
    player: getSubjectPlayer(draft.subject),
    value: draft.games,
    onChange: (games: GameSelection) => form.setValue("games", games),
  };

  function changeResponse(response: string) {
    form.reset({ ...draft, response, predictors: removePredictor(draft.predictors, response) });
  }

  return (
    <>
      <SubjectFields {...props} />
      {position && draft.predictors.length === 0 && (
        <StartingPoints {...props} position={position} />
      )}
      <YStack gap="$sm">
        <StatPicker
          catalog={catalog}
          label="Explain"
          position={position}
          isPlayLevel={isPlayLevel}
          value={draft.response}
          onChange={changeResponse}
        />
        <HelpText>The stat you want to understand.</HelpText>
      </YStack>
      <PredictorFields {...props} />
      <ModelFields {...props} />
      <Section label="Games">
        <ListCard>
          <SeasonsRow {...gameSelectionProps} />
          <FiltersRow {...gameSelectionProps} position={position} statId={draft.response} />
        </ListCard>
        <HelpText>More games give tighter ranges.</HelpText>
      </Section>
    </>
  );
}
