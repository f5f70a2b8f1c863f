import type { SavedSummary } from "@signal-caller/api-client/schema";
import {
  Avatar,
  EllipsisVerticalIcon,
  IconButton,
  ListRow,
  SPACE,
  Text,
  useIsCompact,
  XStack,
} from "@signal-caller/ui";
import { router } from "expo-router";

import { formatDifference, formatOutcome } from "../../lib/saved/wording";
import { VerdictBadge } from "../results/verdict-badge";

interface SavedRowProps {
  summary: SavedSummary;
  onOpenOptions?: () => void;
}

export function SavedRow({ summary, onOpenOptions }: SavedRowProps) {
  const { id, title, preview, hasNewData } = summary;
  const isCompact = useIsCompact();
  const outcome = formatOutcome(preview);
  const difference = preview.type === "scenario" ? formatDifference(preview) : null;

  const subtitle = (
    <XStack alignItems="flex-start" gap="$xs" paddingTop="$xxs">
      <XStack flex={1} flexWrap="wrap" alignItems="center" columnGap={6} rowGap="$xs">
        {preview.type === "scenario" ? (
          <VerdictBadge verdict={preview.verdict} />
        ) : (
          <Text variant="caption" tone="muted">
            {outcome}
          </Text>
        )}
        {hasNewData && (
          <Text variant="caption" tone="accent">
            New data
          </Text>
        )}
      </XStack>
      {difference && (
        <Text variant="value" flexShrink={0} paddingTop="$xxs">
          {difference}
        </Text>
      )}
    </XStack>
  );

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibleName={[title, outcome, hasNewData && "New data", difference]
        .filter(Boolean)
        .join(", ")}
      leading={
        !isCompact && (
          <Avatar
            name={preview.playerName ?? ""}
            initials={preview.playerName ? undefined : preview.position}
            color={preview.color}
          />
        )
      }
      hasChevron={false}
      action={
        onOpenOptions && (
          <XStack marginRight={-SPACE.lg}>
            <IconButton
              icon={EllipsisVerticalIcon}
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
