import { usePlayerLevels } from "@signal-caller/api-client/players";
import type { Catalog } from "@signal-caller/api-client/schema";
import { ListRow, Spinner } from "@signal-caller/ui";
import { useEffect, useEffectEvent } from "react";

import { type CatalogField, getGranularityConflict } from "../../../lib/filters/catalog";
import { getPlayerScope } from "../../../lib/filters/game-selection";
import { hasPlayerLevels } from "../../../lib/filters/levels";
import type { ScenarioDraft } from "../../../lib/scenario/draft";
import { createDefaultSplit, getPlayerConflict, type Split } from "../../../lib/scenario/split";
import { formatSplit } from "../../../lib/scenario/split-wording";
import { getFieldIcon } from "../../filters/group-icons";

export interface SplitProps {
  catalog: Catalog;
  draft: ScenarioDraft;
  onChange: (split: Split) => void;
}

interface SplitOptionProps extends SplitProps {
  field: CatalogField;
  /** While true, `onChange` is called as soon as the player's levels have loaded. */
  isPending: boolean;
  /** Called instead of `onChange` for a press while the player's levels are loading. */
  onDefer: () => void;
}

/** A row of the split picker, which names the field's current or default sides. */
export function SplitOption({
  catalog,
  draft,
  field,
  isPending,
  onDefer,
  onChange,
}: SplitOptionProps) {
  const { player, games } = draft;
  const scope = player && hasPlayerLevels(field) ? getPlayerScope(player, games) : null;
  const { data: playerLevels, isLoading } = usePlayerLevels(scope, field.id);

  const context = { player, seasons: games.seasons, playerLevels };
  const currentSplit = draft.split?.fieldId === field.id ? draft.split : null;
  const split = currentSplit ?? createDefaultSplit(field, context);
  const conflict =
    getPlayerConflict(field, context) ?? getGranularityConflict(catalog, draft.stat, field);

  const isReady = isPending && !isLoading && conflict === null;
  const selectSplit = useEffectEvent(() => onChange(split));
  useEffect(() => {
    if (isReady) selectSplit();
  }, [isReady]);

  return (
    <ListRow
      role="radio"
      icon={getFieldIcon(field)}
      title={field.label}
      subtitle={conflict ?? formatSplit(field, split.values)}
      trailing={isPending && isLoading && <Spinner label="Loading" />}
      isSelected={currentSplit !== null}
      isDisabled={conflict !== null}
      onPress={isLoading ? onDefer : () => onChange(split)}
    />
  );
}
