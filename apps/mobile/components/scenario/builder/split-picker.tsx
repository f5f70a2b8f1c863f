import { usePlayerLevels } from "@signal-caller/api-client/players";
import type { Catalog, PlayerLevel } from "@signal-caller/api-client/schema";
import { formatSpan, FullScreenModal, ListCard, ListRow, Section } from "@signal-caller/ui";

import type { NumberRange } from "../../../lib/filters/bounds";
import { type CatalogField, getGranularityConflict } from "../../../lib/filters/catalog";
import { getPlayerScope } from "../../../lib/filters/game-selection";
import { hasPlayerLevels } from "../../../lib/filters/levels";
import type { ScenarioDraft } from "../../../lib/scenario/draft";
import {
  createDefaultSplit,
  formatSplit,
  getPositionConflict,
  getSplitGroups,
  type Split,
} from "../../../lib/scenario/split";
import { getFieldIcon } from "../../filters/group-icons";
import { OfflineBanner } from "../../shell/offline-banner";

export interface SplitProps {
  catalog: Catalog;
  draft: ScenarioDraft;
  onChange: (split: Split) => void;
}

function getSingleLevelReason(levels: PlayerLevel[], seasons: NumberRange): string | null {
  const [level, ...otherLevels] = levels;
  return level && otherLevels.length === 0 ? `${level.label} only in ${formatSpan(seasons)}` : null;
}

function SplitOption({ catalog, draft, field, onChange }: SplitProps & { field: CatalogField }) {
  const { player, games } = draft;
  const scope = player && hasPlayerLevels(field) ? getPlayerScope(player, games) : null;
  const { data: playerLevels = [] } = usePlayerLevels(scope, field.id);

  const currentSplit = draft.split?.fieldId === field.id ? draft.split : null;
  const split =
    currentSplit ?? createDefaultSplit(field, { player, seasons: games.seasons, playerLevels });
  const disabledReason =
    getPositionConflict(field, player) ??
    getGranularityConflict(catalog, draft.stat, field) ??
    getSingleLevelReason(playerLevels, games.seasons);

  return (
    <ListRow
      role="radio"
      icon={getFieldIcon(field)}
      title={field.label}
      subtitle={disabledReason ?? formatSplit(field, split.values)}
      isSelected={currentSplit !== null}
      isDisabled={disabledReason !== null}
      onPress={() => onChange(split)}
    />
  );
}

interface SplitPickerProps extends SplitProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Lists every situational field with its default sides, so that one tap defines both. */
export function SplitPicker({ isOpen, onClose, catalog, draft, onChange }: SplitPickerProps) {
  function selectSplit(split: Split) {
    onChange(split);
    onClose();
  }

  return (
    <FullScreenModal
      isOpen={isOpen}
      onClose={onClose}
      title="Pick a split"
      banner={<OfflineBanner />}
      scrollable
    >
      {getSplitGroups(catalog).map((group) => (
        <Section key={group.id} label={group.label}>
          <ListCard>
            {group.fields.map((field) => (
              <SplitOption
                key={field.id}
                catalog={catalog}
                draft={draft}
                field={field}
                onChange={selectSplit}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </FullScreenModal>
  );
}
