import type { SaveRequest } from "@signal-caller/api-client/saved";
import {
  BookmarkCheckIcon,
  BookmarkIcon,
  Button,
  LockIcon,
  playResultHaptic,
  useToast,
} from "@signal-caller/ui";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { getErrorMessage } from "../../lib/api/error-message";
import { openPaywall } from "../../lib/navigation/open-paywall";
import { useIsOnline } from "../../lib/network/network-store";
import { useUserId } from "../../lib/saved/current-user";
import { handleEliteRequired } from "../../lib/saved/elite-required";
import { saveItem } from "../../lib/saved/mutations";
import { useSavedList } from "../../lib/saved/queries";
import { useIsElite } from "../../lib/session/session-store";
import { OptionsSheet } from "./options-sheet";

interface SaveButtonProps {
  itemId: string;
  buildRequest: () => SaveRequest;
}

/** Saves in one tap, under the default title. Afterwards it offers Rename and Delete. */
export function SaveButton({ itemId, buildRequest }: SaveButtonProps) {
  const userId = useUserId();
  const isElite = useIsElite();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const summary = useSavedList().data?.items.find(({ id }) => id === itemId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const save = useMutation({
    mutationFn: (request: SaveRequest) => saveItem(userId, request),
    onSuccess: () => {
      playResultHaptic();
      showToast("Added to Saved", "success");
    },
    onError: (error) => {
      if (!handleEliteRequired(error)) showToast(getErrorMessage(error), "error");
    },
  });

  if (summary) {
    return (
      <>
        <Button
          fill
          variant="secondary"
          icon={BookmarkCheckIcon}
          label="Saved"
          accessibleName="Saved. Rename or delete"
          onPress={() => setIsSheetOpen(true)}
        />
        {isSheetOpen && <OptionsSheet summary={summary} onClose={() => setIsSheetOpen(false)} />}
      </>
    );
  }
  return (
    <Button
      fill
      icon={isElite ? BookmarkIcon : LockIcon}
      label="Save"
      isLoading={save.isPending}
      isDisabled={!isOnline}
      onPress={() => (isElite ? save.mutate(buildRequest()) : openPaywall("save"))}
    />
  );
}
