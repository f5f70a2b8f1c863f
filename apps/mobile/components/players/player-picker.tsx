import { MIN_SEARCH_LENGTH, usePlayerSearch } from "@signal-caller/api-client/players";
import type { PlayerSummary } from "@signal-caller/api-client/schema";
import { EmptyState, SearchIcon, SearchXIcon, Text, VirtualList } from "@signal-caller/ui";
import type { ReactNode } from "react";
import { useDebounce } from "use-debounce";

import { addRecentPlayer, useRecentPlayers } from "../../lib/players/recent-players-store";
import { QueryBoundary } from "../shell/query-boundary";
import { formatCareerDetails, PlayerRow } from "./player-row";
import { SearchModal, SearchSkeleton } from "./search-modal";

const SEARCH_DELAY_MS = 200;
const SEARCH_HINT = `Type at least ${MIN_SEARCH_LENGTH} letters of his name.`;

interface SelectionProps {
  onSelect: (player: PlayerSummary) => void;
}

interface PlayerListProps extends SelectionProps {
  players: PlayerSummary[];
  title?: string;
  header?: ReactNode;
  empty: ReactNode;
}

function PlayerList({ players, title, onSelect, ...listProps }: PlayerListProps) {
  return (
    <VirtualList
      sections={[{ title, data: players }]}
      getKey={(player) => player.id}
      renderItem={(player) => (
        <PlayerRow
          player={player}
          subtitle={formatCareerDetails(player)}
          hasChevron={false}
          onPress={() => onSelect(player)}
        />
      )}
      {...listProps}
    />
  );
}

function RecentPlayers({ isTyping, onSelect }: SelectionProps & { isTyping: boolean }) {
  const players = useRecentPlayers();
  return (
    <PlayerList
      title="Recent"
      players={players}
      onSelect={onSelect}
      header={isTyping && players.length > 0 && <Text tone="muted">{SEARCH_HINT}</Text>}
      empty={<EmptyState icon={SearchIcon} title="Any QB, RB, WR, TE or K" message={SEARCH_HINT} />}
    />
  );
}

function SearchResults({ searchText, onSelect }: SelectionProps & { searchText: string }) {
  const [debouncedText] = useDebounce(searchText, SEARCH_DELAY_MS);
  const searchQuery = usePlayerSearch(debouncedText);
  return (
    <QueryBoundary query={searchQuery} skeleton={<SearchSkeleton />}>
      {(players) => (
        <PlayerList
          players={players}
          onSelect={onSelect}
          empty={
            <EmptyState
              icon={SearchXIcon}
              title="No players found"
              message="Check the spelling, or try his last name."
            />
          }
        />
      )}
    </QueryBoundary>
  );
}

interface PlayerPickerProps extends SelectionProps {
  isOpen: boolean;
  onClose: () => void;
}

export function PlayerPicker({ isOpen, onClose, onSelect }: PlayerPickerProps) {
  function selectPlayer(player: PlayerSummary) {
    addRecentPlayer(player);
    onSelect(player);
    onClose();
  }

  return (
    <SearchModal
      isOpen={isOpen}
      onClose={onClose}
      title="Pick a player"
      searchLabel="Search players"
      autoFocus
    >
      {(searchText) =>
        // The server counts code points, not UTF-16 code units.
        Array.from(searchText).length < MIN_SEARCH_LENGTH ? (
          <RecentPlayers isTyping={searchText !== ""} onSelect={selectPlayer} />
        ) : (
          <SearchResults searchText={searchText} onSelect={selectPlayer} />
        )
      }
    </SearchModal>
  );
}
