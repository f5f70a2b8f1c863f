import { GitCompareArrowsIcon, IconCircle, ListCard, ListRow } from "@signal-caller/ui";
import { useState } from "react";

import { findSplitField } from "../../../lib/scenario/draft";
import { createDefaultSplit } from "../../../lib/scenario/split";
import { formatSplit } from "../../../lib/scenario/split-wording";
import { getFieldIcon } from "../../filters/group-icons";
import { SplitEditor } from "./split-editor";
import type { SplitProps } from "./split-option";
import { SplitPicker } from "./split-picker";
import { Suggestions } from "./suggestions";

function EmptySplitRow({
  catalog,
  draft,
  onChange,
  onPress,
}: SplitProps & { onPress: () => void }) {
  const context = { player: draft.player, seasons: draft.games.seasons };
  return (
    <>
      <ListRow
        leading={<IconCircle icon={GitCompareArrowsIcon} variant="accent" />}
        title="Pick a split"
        subtitle="Venue, weather, score and more"
        onPress={onPress}
      />
      <Suggestions
        label="Suggested splits"
        items={catalog.fields}
        getLabel={(field) => field.label}
        onSelect={(field) => onChange(createDefaultSplit(field, context))}
      />
    </>
  );
}

export function SplitField(props: SplitProps) {
  const { catalog, draft, onChange } = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const field = findSplitField(catalog, draft);
  const values = draft.split?.values ?? [];
  const openPicker = () => setIsPickerOpen(true);

  return (
    <>
      {field ? (
        <ListCard>
          <ListRow
            leading={<IconCircle icon={getFieldIcon(field)} variant="neutral" />}
            title={field.label}
            subtitle={formatSplit(field, values)}
            accessibleName={`Split: ${field.label}, ${formatSplit(field, values)}`}
            onPress={openPicker}
          />
          <SplitEditor
            key={field.id}
            draft={draft}
            field={field}
            values={values}
            onChange={(nextValues) => onChange({ fieldId: field.id, values: nextValues })}
          />
        </ListCard>
      ) : (
        <ListCard>
          <EmptySplitRow onPress={openPicker} {...props} />
        </ListCard>
      )}
      <SplitPicker isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} {...props} />
    </>
  );
}
