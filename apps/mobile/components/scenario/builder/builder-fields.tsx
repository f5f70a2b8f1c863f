import type { Catalog } from "@signal-caller/api-client/schema";
import {
  ListCard,
  MessageCircleQuestionMarkIcon,
  Notice,
  Section,
  SegmentedControl,
  YStack,
} from "@signal-caller/ui";

import type { GameSelection } from "../../../lib/filters/game-selection";
import { changePlayer, getDraftFields, type ScenarioDraft } from "../../../lib/scenario/draft";
import type { ScenarioForm } from "../../../lib/scenario/use-scenario-form";
import { FiltersRow } from "../../filters/filters-row";
import { SeasonsRow } from "../../filters/seasons-row";
import { StatPicker } from "../../filters/stat-picker";
import { PlayerField } from "../../players/player-field";
import { SplitField } from "./split-field";
import { TeammateField } from "./teammate-field";

const MODE_OPTIONS = [
  { value: "withWithout", label: "With / without" },
  { value: "split", label: "Split" },
] as const;

interface BuilderFieldsProps {
  catalog: Catalog;
  form: ScenarioForm["form"];
  draft: ScenarioDraft;
}

export function BuilderFields({ catalog, form, draft }: BuilderFieldsProps) {
  const { player, games } = draft;
  const position = player?.position ?? null;
  const gameSelectionProps = {
    catalog,
    player,
    value: games,
    onChange: (nextGames: GameSelection) => form.setValue("games", nextGames),
  };

  return (
    <>
      {draft.question !== null && (
        <Notice icon={MessageCircleQuestionMarkIcon} title="You asked" message={draft.question} />
      )}
      <Section label="Player">
        <PlayerField
          value={player}
          onChange={(nextPlayer) => form.reset(changePlayer(catalog, draft, nextPlayer))}
        />
      </Section>
      <StatPicker
        catalog={catalog}
        label="Stat"
        position={position}
        isPlayLevel={getDraftFields(catalog, draft).some((field) => field.granularity === "play")}
        value={draft.stat}
        onChange={(stat) => form.setValue("stat", stat)}
      />
      <Section label="Compare">
        <YStack gap="$md">
          <SegmentedControl
            label="Compare"
            options={MODE_OPTIONS}
            value={draft.mode}
            onChange={(mode) => form.setValue("mode", mode)}
          />
          {draft.mode === "withWithout" ? (
            <TeammateField
              player={player}
              games={games}
              value={draft.teammate}
              onChange={(teammate) => form.setValue("teammate", teammate)}
            />
          ) : (
            <SplitField
              catalog={catalog}
              draft={draft}
              onChange={(split) => form.setValue("split", split)}
            />
          )}
        </YStack>
      </Section>
      <ListCard>
        <SeasonsRow {...gameSelectionProps} />
        <FiltersRow {...gameSelectionProps} position={position} statId={draft.stat} />
      </ListCard>
    </>
  );
}
