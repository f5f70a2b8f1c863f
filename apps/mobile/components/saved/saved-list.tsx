import type { SavedList as SavedListData } from "@signal-caller/api-client/schema";
import {
  Button,
  Chip,
  ChipGroup,
  CrownIcon,
  EmptyState,
  LockIcon,
  Notice,
  SearchField,
  SearchXIcon,
  VirtualList,
} from "@signal-caller/ui";
import { useState } from "react";

import { openPaywall } from "../../lib/navigation/open-paywall";
import { useIsOnline } from "../../lib/network/network-store";
import { filterItems, type TypeFilter } from "../../lib/saved/search";
import { describeRetention } from "../../lib/saved/wording";
import { useIsElite } from "../../lib/session/session-store";
import { NewResultButtons } from "./new-result-buttons";
import { OptionsSheet } from "./options-sheet";
import { SavedRow } from "./saved-row";

const TYPE_FILTERS: { value: TypeFilter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "scenario", label: "Scenarios" },
  { value: "analysis", label: "Analyses" },
];

interface SavedListProps {
  list: SavedListData;
  onRefresh: () => Promise<unknown>;
}

function ReadOnlyNotice({ deletesAt }: { deletesAt: string | null }) {
  return (
    <Notice variant="warning" icon={LockIcon} message={describeRetention(deletesAt)}>
      <Button
        variant="elite"
        size="compact"
        icon={CrownIcon}
        label="Keep them with Elite"
        onPress={() => openPaywall("save")}
      />
    </Notice>
  );
}

export function SavedList({ list, onRefresh }: SavedListProps) {
  const isElite = useIsElite();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState("");
  const [typeFilter, setTypeFilter] = useState<TypeFilter>("all");
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const selectedItem = list.items.find(({ id }) => id === selectedItemId);
  const matchingItems = filterItems(list.items, searchText, typeFilter);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  function resetFilters() {
    setSearchText("");
    setTypeFilter("all");
  }

  const header = (
    <>
      {!isElite && <ReadOnlyNotice deletesAt={list.deletesAt} />}
      <SearchField label="Search saved" value={searchText} onChangeText={setSearchText} />
      <ChipGroup label="Type" role="radiogroup">
        {TYPE_FILTERS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === typeFilter}
            onPress={() => setTypeFilter(value)}
          />
        ))}
      </ChipGroup>
    </>
  );

  return (
    <>
      <VirtualList
        sections={[{ data: matchingItems }]}
        getKey={({ id }) => id}
        renderItem={(summary) => (
          <SavedRow summary={summary} onOpenOptions={() => setSelectedItemId(summary.id)} />
        )}
        header={header}
        footer={matchingItems.length > 0 && <NewResultButtons />}
        empty={
          <EmptyState
            icon={SearchXIcon}
            title="No saved items match"
            message="Search by name, player, stat or verdict."
          >
            <Button variant="secondary" size="compact" label="Show all" onPress={resetFilters} />
          </EmptyState>
        }
        onRefresh={handleRefresh}
        // Offline, the refetch is paused until the connection returns.
        isRefreshing={isRefreshing && isOnline}
      />
      {selectedItem && (
        <OptionsSheet summary={selectedItem} onClose={() => setSelectedItemId(null)} />
      )}
    </>
  );
}
