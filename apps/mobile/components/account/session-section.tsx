import type { Account } from "@signal-caller/api-client/schema";
import { ConfirmDialog, ListCard, ListRow, LogOutIcon, Trash2Icon } from "@signal-caller/ui";
import { useState } from "react";

import { useIsOnline } from "../../lib/network/network-store";
import { signOut } from "../../lib/session/session-store";
import { DeleteAccountDialog } from "./delete-account-dialog";

export function SessionSection({ account }: { account: Account }) {
  const isOnline = useIsOnline();
  const [openDialog, setOpenDialog] = useState<"signOut" | "delete" | null>(null);

  function closeDialog() {
    setOpenDialog(null);
  }

  function handleSignOut() {
    closeDialog();
    void signOut();
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={LogOutIcon}
          title="Sign out"
          hasChevron={false}
          onPress={() => setOpenDialog("signOut")}
        />
        <ListRow
          variant="danger"
          icon={Trash2Icon}
          title="Delete my data"
          subtitle={isOnline ? undefined : "Available when you’re back online"}
          hasChevron={false}
          isDisabled={!isOnline}
          onPress={() => setOpenDialog("delete")}
        />
      </ListCard>
      <ConfirmDialog
        isOpen={openDialog === "signOut"}
        title="Sign out?"
        message="This removes drafts and offline copies from this phone, but keeps your account."
        confirmLabel="Yes, sign out"
        onConfirm={handleSignOut}
        onCancel={closeDialog}
      />
      <DeleteAccountDialog
        isOpen={openDialog === "delete"}
        renewingStores={account.renewingStores}
        onClose={closeDialog}
      />
    </>
  );
}
