import type { SavedSummary } from "@signal-caller/api-client/schema";
import { Avatar, EllipsisIcon, IconButton, ListRow, SPACE, Text, XStack } from "@signal-caller/ui";
import { router } from "expo-router";

import { formatDifference, formatOutcome } from "../../lib/saved/wording";
import { VerdictBadge } from "../results/verdict-badge";

interface SavedRowProps {
  summary: SavedSummary;
  onOpenOptions?: () => void;
}

export function SavedRow({ summary, onOpenOptions }: SavedRowProps) {
  const { id, title, preview, hasNewData } = summary;
  const outcome = formatOutcome(preview);
  const difference = preview.type === "scenario" ? formatDifference(preview) : null;
  const differenceText = difference && <Text variant="value">{difference}</Text>;

  // The options button takes the row's end, so the difference then follows the verdict.
  const subtitle = (
    <XStack flexWrap="wrap" alignItems="center" columnGap="$sm" rowGap="$xxs" paddingTop="$xxs">
      {preview.type === "scenario" ? (
        <VerdictBadge verdict={preview.verdict} />
      ) : (
        <Text variant="caption" tone="muted">
          {outcome}
        </Text>
      )}
      {onOpenOptions && differenceText}
      {hasNewData && (
        <Text variant="captionStrong" tone="accent">
          New data
        </Text>
      )}
    </XStack>
  );

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibleName={[title, outcome, difference, hasNewData && "New data"]
        .filter(Boolean)
        .join(", ")}
      leading={
        <Avatar
          name={preview.playerName ?? ""}
          initials={preview.playerName ? undefined : preview.position}
          color={preview.color}
        />
      }
      trailing={!onOpenOptions && differenceText}
      hasChevron={false}
      action={
        onOpenOptions && (
          <XStack marginRight={-SPACE.md}>
            <IconButton
              icon={EllipsisIcon}
              tone="muted"
              label={`Options for ${title}`}
              onPress={onOpenOptions}
            />
          </XStack>
        )
      }
      onPress={() => router.navigate(`/saved/${id}`)}
    />
  );
}
