import type { SavedSummary } from "@signal-caller/api-client/schema";
import { Button, Notice, Text, Trash2Icon, useToast } from "@signal-caller/ui";
import { useMutation } from "@tanstack/react-query";

import { getErrorMessage } from "../../lib/api/error-message";
import { useUserId } from "../../lib/saved/current-user";
import { deleteItem } from "../../lib/saved/mutations";

interface DeleteStepProps {
  summary: SavedSummary;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteStep({ summary, onDeleted, onCancel }: DeleteStepProps) {
  const userId = useUserId();
  const showToast = useToast();
  const deletion = useMutation({
    mutationFn: () => deleteItem(userId, summary.id),
    onSuccess: () => {
      onDeleted();
      showToast("Deleted", "success");
    },
  });

  return (
    <>
      <Text tone="muted">
        “{summary.title}” will be removed from all your devices. This can’t be undone.
      </Text>
      {deletion.error && <Notice variant="error" message={getErrorMessage(deletion.error)} />}
      <Button
        variant="danger"
        icon={Trash2Icon}
        label="Delete item"
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button
        variant="secondary"
        label="Cancel"
        isDisabled={deletion.isPending}
        onPress={onCancel}
      />
    </>
  );
}
