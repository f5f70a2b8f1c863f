import { SegmentedControl, YStack } from "@signal-caller/ui";

import { changeSubject, type Subject } from "../../../lib/analyze/draft";
import { PlayerField } from "../../players/player-field";
import type { FormSectionProps } from "./form-section";
import { HelpText } from "./help-text";

const KIND_OPTIONS = [
  { value: "player", label: "Player" },
  { value: "position", label: "Position group" },
] as const;

export function SubjectFields({ catalog, form, draft }: FormSectionProps) {
  const { subject } = draft;

  function updateSubject(change: Partial<Subject>) {
    form.reset(changeSubject(catalog, draft, { ...subject, ...change }));
  }

  return (
    <>
      <SegmentedControl
        label="Subject"
        options={KIND_OPTIONS}
        value={subject.kind}
        onChange={(kind) => updateSubject({ kind })}
      />
      {subject.kind === "player" ? (
        <PlayerField value={subject.player} onChange={(player) => updateSubject({ player })} />
      ) : (
        <YStack gap="$sm">
          <SegmentedControl
            label="Position"
            options={catalog.positions.map(({ id }) => ({ value: id, label: id }))}
            value={subject.position}
            onChange={(position) => updateSubject({ position })}
          />
          <HelpText>Everyone at the position, backups included.</HelpText>
        </YStack>
      )}
    </>
  );
}
