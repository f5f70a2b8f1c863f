import { FullScreenModal, ListCard, Section } from "@signal-caller/ui";
import { useState } from "react";

import { getSplitGroups, type Split } from "../../../lib/scenario/split";
import { OfflineBanner } from "../../shell/offline-banner";
import { SplitOption, type SplitProps } from "./split-option";

interface SplitPickerProps extends SplitProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Lists every situational field with its default sides, so that one tap defines both. */
export function SplitPicker({ isOpen, onClose, catalog, draft, onChange }: SplitPickerProps) {
  const [pendingFieldId, setPendingFieldId] = useState<string | null>(null);

  function closePicker() {
    setPendingFieldId(null);
    onClose();
  }

  function selectSplit(split: Split) {
    onChange(split);
    closePicker();
  }

  return (
    <FullScreenModal
      isOpen={isOpen}
      onClose={closePicker}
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
                isPending={field.id === pendingFieldId}
                onDefer={() => setPendingFieldId(field.id)}
                onChange={selectSplit}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </FullScreenModal>
  );
}
