import { deleteAccount } from "@signal-caller/api-client/account";
import { Button, ConfirmDialog, FieldError, Notice, TextLink, useToast } from "@signal-caller/ui";
import { useMutation } from "@tanstack/react-query";

import { useOpenLegalPage } from "../../lib/account/use-open-legal-page";
import { getErrorMessage } from "../../lib/api/error-message";
import type { Store } from "../../lib/billing/billing";
import { useManageSubscription } from "../../lib/billing/use-manage-subscription";
import { signOut } from "../../lib/session/session-store";

interface DeleteAccountDialogProps {
  isOpen: boolean;
  renewingStores: Store[];
  onClose: () => void;
}

function AppleCancellationNotice() {
  const manageSubscription = useManageSubscription();

  return (
    <Notice
      variant="warning"
      title="Cancel Elite first"
      message="We can’t cancel it for you. Apple keeps billing you until you do."
    >
      <Button
        variant="elite"
        size="compact"
        label="Manage subscription"
        onPress={() => manageSubscription.mutate("apple")}
      />
      {manageSubscription.isError && (
        <FieldError message="That didn’t open. In Settings, tap your name, then Subscriptions." />
      )}
    </Notice>
  );
}

export function DeleteAccountDialog({ isOpen, renewingStores, onClose }: DeleteAccountDialogProps) {
  const showToast = useToast();
  const openLegalPage = useOpenLegalPage();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      onClose();
      await signOut();
      showToast("Your data has been deleted");
    },
  });

  function handleCancel() {
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      variant="danger"
      title="Delete your data?"
      message="This removes your account and everything you’ve saved. It can’t be undone."
      confirmLabel="Delete everything"
      cancelLabel="Keep my account"
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={handleCancel}
    >
      {deletion.isError && <Notice variant="error" message={getErrorMessage(deletion.error)} />}
      {renewingStores.includes("apple") && <AppleCancellationNotice />}
      {renewingStores.includes("google") && (
        <Notice message="We’ll also cancel your Google Play subscription." />
      )}
      <TextLink
        role="link"
        label="What gets deleted"
        onPress={() => openLegalPage("delete-account")}
      />
    </ConfirmDialog>
  );
}
