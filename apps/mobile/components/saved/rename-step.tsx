import { hasErrorCode } from "@signal-caller/api-client/errors";
import { Button, TextField, useToast } from "@signal-caller/ui";
import { useMutation } from "@tanstack/react-query";
import { useController, type UseFormReturn } from "react-hook-form";

import { getErrorMessage } from "../../lib/api/error-message";
import { useUserId } from "../../lib/saved/current-user";
import { handleEliteRequired } from "../../lib/saved/elite-required";
import { renameItem } from "../../lib/saved/mutations";
import { MAX_TITLE_LENGTH, type TitleForm } from "../../lib/saved/title-schema";

interface RenameStepProps {
  itemId: string;
  form: UseFormReturn<TitleForm>;
  onClose: () => void;
}

export function RenameStep({ itemId, form, onClose }: RenameStepProps) {
  const userId = useUserId();
  const showToast = useToast();
  const { field, fieldState } = useController({ control: form.control, name: "title" });
  const rename = useMutation({
    mutationFn: (title: string) => renameItem(userId, itemId, title),
    onSuccess: () => {
      onClose();
      showToast("Renamed", "success");
    },
    onError: (error) => {
      if (hasErrorCode(error, "elite_required")) onClose();
      handleEliteRequired(error);
    },
  });
  const submitForm = form.handleSubmit(({ title }) => rename.mutate(title));
  const requestError = rename.error ? getErrorMessage(rename.error) : undefined;

  return (
    <>
      <TextField
        label="Name"
        hint={`Up to ${MAX_TITLE_LENGTH} characters`}
        error={fieldState.error?.message ?? requestError}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
      <Button label="Save name" isLoading={rename.isPending} onPress={() => void submitForm()} />
    </>
  );
}
