import { zodResolver } from "@hookform/resolvers/zod";
import type { SavedSummary } from "@signal-caller/api-client/schema";
import { Button, ListCard, ListRow, PencilIcon, Sheet, Text, Trash2Icon } from "@signal-caller/ui";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { useIsOnline } from "../../lib/network/network-store";
import { titleFormSchema } from "../../lib/saved/title-schema";
import { useIsElite } from "../../lib/session/session-store";
import { DeleteStep } from "./delete-step";
import { RenameStep } from "./rename-step";

type Step = "menu" | "rename" | "discard" | "delete";

interface OptionsSheetProps {
  summary: SavedSummary;
  onClose: () => void;
  onDeleted?: () => void;
}

function MenuStep({ onSelect }: { onSelect: (step: Step) => void }) {
  const isElite = useIsElite();
  const isOnline = useIsOnline();
  const offlineHint = isOnline ? undefined : "Available when you’re back online";
  return (
    <ListCard>
      <ListRow
        icon={PencilIcon}
        title="Rename"
        hasChevron={false}
        subtitle={isElite ? offlineHint : "Read-only on the Free plan"}
        isDisabled={!isElite || !isOnline}
        onPress={() => onSelect("rename")}
      />
      <ListRow
        variant="danger"
        icon={Trash2Icon}
        title="Delete"
        hasChevron={false}
        subtitle={offlineHint}
        isDisabled={!isOnline}
        onPress={() => onSelect("delete")}
      />
    </ListCard>
  );
}

/** Renames or deletes an item. The steps share one sheet, as iOS presents one modal at a time. */
export function OptionsSheet({ summary, onClose, onDeleted }: OptionsSheetProps) {
  const [step, setStep] = useState<Step>("menu");
  const form = useForm({
    resolver: zodResolver(titleFormSchema),
    defaultValues: { title: summary.title },
  });
  const titles: Record<Step, string> = {
    menu: summary.title,
    rename: "Rename",
    discard: "Discard the new name?",
    delete: "Delete this item?",
  };

  function handleDismiss() {
    if (step === "rename" && form.getValues("title") !== summary.title) {
      setStep("discard");
    } else if (step === "discard") {
      setStep("rename");
    } else {
      onClose();
    }
  }

  function handleDeleted() {
    onClose();
    onDeleted?.();
  }

  return (
    <Sheet isOpen title={titles[step]} onClose={handleDismiss}>
      {step === "menu" && <MenuStep onSelect={setStep} />}
      {step === "rename" && <RenameStep itemId={summary.id} form={form} onClose={onClose} />}
      {step === "discard" && (
        <>
          <Text tone="muted">It will still be called “{summary.title}”.</Text>
          <Button label="Keep editing" onPress={() => setStep("rename")} />
          <Button variant="secondary" label="Discard" onPress={onClose} />
        </>
      )}
      {step === "delete" && (
        <DeleteStep summary={summary} onDeleted={handleDeleted} onCancel={onClose} />
      )}
    </Sheet>
  );
}
