import type { SavedSummary } from "@signal-caller/api-client/schema";
import {
  Avatar,
  EllipsisVerticalIcon,
  IconButton,
  ListRow,
  SPACE,
  Text,
  XStack,
} from "@signal-caller/ui";
import { router } from "expo-router";
import { useWindowDimensions } from "react-native";

import { formatDifference, formatOutcome } from "../../lib/saved/wording";
import { VerdictBadge } from "../results/verdict-badge";

/** Below this width, at the default text size, the verdict needs the avatar's space. */
const MIN_WIDTH_WITH_AVATAR = 350;

interface SavedRowProps {
  summary: SavedSummary;
  onOpenOptions?: () => void;
}

export function SavedRow({ summary, onOpenOptions }: SavedRowProps) {
  const { id, title, preview, hasNewData } = summary;
  const { width, fontScale } = useWindowDimensions();
  const outcome = formatOutcome(preview);
  const difference = preview.type === "scenario" ? formatDifference(preview) : null;

  const subtitle = (
    <XStack flexWrap="wrap" alignItems="center" columnGap={6} rowGap="$xxs" paddingTop="$xxs">
      {preview.type === "scenario" ? (
        <VerdictBadge verdict={preview.verdict} />
      ) : (
        <Text variant="caption" tone="muted">
          {outcome}
        </Text>
      )}
      {hasNewData && (
        <Text variant="caption" tone="muted">
          New data
        </Text>
      )}
      {difference && (
        <Text variant="value" marginLeft="auto">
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
        width / fontScale >= MIN_WIDTH_WITH_AVATAR && (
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
