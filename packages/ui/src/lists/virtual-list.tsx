import type { ReactNode } from "react";
import { SectionList } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { YStack } from "tamagui";

import { SectionLabel } from "../layout/section";
import { type RefreshProps, useRefreshControl } from "../layout/use-refresh-control";
import { SPACE } from "../theme/sizes";
import { ListCardItem } from "./list-card";

interface ListSection<Item> {
  title?: string;
  data: readonly Item[];
}

interface VirtualListProps<Item> extends RefreshProps {
  sections: readonly ListSection<Item>[];
  renderItem: (item: Item) => ReactNode;
  getKey: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when no section has an item. */
  empty?: ReactNode;
}

/** A virtualized list that draws each non-empty section as a list card. */
export function VirtualList<Item>({
  sections,
  renderItem,
  getKey,
  header,
  footer,
  empty,
  ...refreshProps
}: VirtualListProps<Item>) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(refreshProps);
  return (
    <SectionList<Item, ListSection<Item>>
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={getKey}
      renderItem={({ item, index, section }) => (
        <ListCardItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderItem(item)}
        </ListCardItem>
      )}
      renderSectionHeader={({ section }) =>
        section.title ? (
          <YStack paddingTop="$xs" paddingBottom="$sm">
            <SectionLabel>{section.title}</SectionLabel>
          </YStack>
        ) : null
      }
      renderSectionFooter={() => <YStack height={SPACE.md} />}
      ListHeaderComponent={
        <YStack gap="$md" paddingBottom={header ? "$md" : 0}>
          {header}
        </YStack>
      }
      ListFooterComponent={<YStack gap="$md">{footer}</YStack>}
      ListEmptyComponent={<YStack>{empty}</YStack>}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: SPACE.lg,
        paddingTop: SPACE.sm,
        paddingBottom: insets.bottom + SPACE.lg,
      }}
    />
  );
}
