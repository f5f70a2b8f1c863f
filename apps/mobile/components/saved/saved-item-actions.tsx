import type { SavedItem } from "@signal-caller/api-client/saved";
import {
  Button,
  EllipsisIcon,
  IconButton,
  LockIcon,
  Notice,
  PencilIcon,
  SparklesIcon,
  XStack,
  YStack,
} from "@signal-caller/ui";
import { router, useNavigation } from "expo-router";
import { useState } from "react";

import { loadAnalysisDraft } from "../../lib/analyze/draft-store";
import { getErrorMessage } from "../../lib/api/error-message";
import { goBack } from "../../lib/navigation/go-back";
import { useSavedList } from "../../lib/saved/queries";
import { type RerunState, useRerun } from "../../lib/saved/use-rerun";
import { describeRetention } from "../../lib/saved/wording";
import { loadScenarioDraft } from "../../lib/scenario/draft-store";
import { useIsElite } from "../../lib/session/session-store";
import { EditButton } from "../results/edit-button";
import { RunButton } from "../shell/run-button";
import { OptionsSheet } from "./options-sheet";

function openBuilder({ type, spec, result }: SavedItem): void {
  if (type === "scenario") {
    loadScenarioDraft({ spec, player: result.player, teammate: result.teammate });
    router.navigate("/scenario/new");
  } else {
    loadAnalysisDraft({ spec, player: result.player, seasons: result.seasons });
    router.navigate("/analyze/new");
  }
}

function RerunNotice({ rerun, hasNewData }: { rerun: RerunState; hasNewData: boolean }) {
  if (!hasNewData) {
    return rerun.changes && <Notice variant="success" message={rerun.changes} />;
  }
  return rerun.error ? (
    <Notice variant="error" message={getErrorMessage(rerun.error)} />
  ) : (
    <Notice
      variant="success"
      icon={SparklesIcon}
      message="New data is in. An update uses one run."
    />
  );
}

/** The notices stay with the buttons, because an item can reopen scrolled far from its top. */
export function SavedItemActions({ item }: { item: SavedItem }) {
  const navigation = useNavigation();
  const isElite = useIsElite();
  const list = useSavedList().data;
  const rerun = useRerun(item);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = list?.items.find(({ id }) => id === item.id);
  if (!list || !summary) return null;

  function handleDeleted() {
    // A slow deletion can finish after the user has left this screen.
    if (navigation.isFocused()) goBack();
  }

  const editItem = () => openBuilder(item);
  const optionsAction = {
    icon: EllipsisIcon,
    label: "More",
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <YStack flex={1} gap="$sm">
      {isElite ? (
        <RerunNotice rerun={rerun} hasNewData={summary.hasNewData} />
      ) : (
        <Notice variant="warning" icon={LockIcon} message={describeRetention(list.deletesAt)} />
      )}
      {isElite && summary.hasNewData ? (
        <XStack alignItems="center" gap="$xs">
          <IconButton {...optionsAction} />
          <IconButton icon={PencilIcon} label="Edit and rerun" onPress={editItem} />
          <YStack flex={1}>
            <RunButton
              kind={item.type === "scenario" ? "scenario" : "analyze"}
              label={rerun.isRetry ? "Try again" : "Update result"}
              isRunning={rerun.isRunning}
              isRetry={rerun.isRetry}
              onPress={rerun.startRerun}
            />
          </YStack>
        </XStack>
      ) : (
        <XStack gap="$sm">
          <EditButton onPress={editItem} />
          <Button fill variant="secondary" {...optionsAction} />
        </XStack>
      )}
      {isSheetOpen && (
        <OptionsSheet
          summary={summary}
          onClose={() => setIsSheetOpen(false)}
          onDeleted={handleDeleted}
        />
      )}
    </YStack>
  );
}
