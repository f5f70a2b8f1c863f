import { Button, CalendarIcon, formatSpan, ListRow, Sheet } from "@signal-caller/ui";
import { useState } from "react";

import { type GameSelectionProps, SeasonControls } from "./season-controls";

/** A `ListCard` row that edits the season range and whether playoffs count. */
export function SeasonsRow(props: GameSelectionProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        icon={CalendarIcon}
        title="Seasons"
        subtitle={props.value.includePlayoffs ? "With playoffs" : undefined}
        value={formatSpan(props.value.seasons)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title="Seasons"
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <SeasonControls {...props} />
      </Sheet>
    </>
  );
}
