import { type PlayerScope, useTeammates } from "@signal-caller/api-client/players";
import type { PlayerSummary, Teammate } from "@signal-caller/api-client/schema";
import {
  EmptyState,
  formatSpan,
  joinDetails,
  Notice,
  SearchXIcon,
  Text,
  useIsCompact,
  VirtualList,
  XStack,
  YStack,
} from "@signal-caller/ui";

import { isNameMatch } from "../../lib/players/name-match";
import { hasGamesOnBothSides } from "../../lib/players/teammates";
import { QueryBoundary } from "../shell/query-boundary";
import { formatPlayerDetails, PlayerRow } from "./player-row";
import { SearchModal, SearchSkeleton } from "./search-modal";

function GameCounts({ teammate }: { teammate: Teammate }) {
  return (
    <>
      <Text variant="bodyStrong" tone={hasGamesOnBothSides(teammate) ? "sideB" : "muted"} isTabular>
        {teammate.gamesWithout} without
      </Text>
      <Text variant="caption" tone="muted" isTabular>
        {teammate.gamesWith} with
      </Text>
    </>
  );
}

function TeammateRow({ teammate, onPress }: { teammate: Teammate; onPress: () => void }) {
  const isCompact = useIsCompact();
  const { name, gamesWith, gamesWithout } = teammate;
  const details = formatPlayerDetails(teammate);
  const accessibleName = `${name}, ${details}, ${gamesWithout} without, ${gamesWith} with`;
  const rowProps = { player: teammate, accessibleName, hasChevron: false, onPress };

  // A compact row has no room for a long name beside the counts.
  return isCompact ? (
    <PlayerRow
      {...rowProps}
      subtitle={
        <>
          <Text variant="caption" tone="muted">
            {details}
          </Text>
          <XStack flexWrap="wrap" alignItems="baseline" columnGap="$sm">
            <GameCounts teammate={teammate} />
          </XStack>
        </>
      }
    />
  ) : (
    <PlayerRow
      {...rowProps}
      trailing={
        <YStack alignItems="flex-end" gap="$xxs">
          <GameCounts teammate={teammate} />
        </YStack>
      }
    />
  );
}

interface TeammateListProps {
  teammates: Teammate[];
  seasonSpan: string;
  searchText: string;
  onSelect: (teammate: Teammate) => void;
}

function TeammateList({ teammates, seasonSpan, searchText, onSelect }: TeammateListProps) {
  const matches = teammates.filter(({ name }) => isNameMatch(name, searchText));
  const isNobodyComparable = matches.length > 0 && !teammates.some(hasGamesOnBothSides);
  return (
    <VirtualList
      sections={[
        {
          title: joinDetails("Missed games", seasonSpan),
          data: matches.filter(hasGamesOnBothSides),
        },
        { title: "Never missed a game", data: matches.filter((item) => item.gamesWithout === 0) },
        { title: "Never played together", data: matches.filter((item) => item.gamesWith === 0) },
      ]}
      getKey={(teammate) => teammate.id}
      renderItem={(teammate) => (
        <TeammateRow teammate={teammate} onPress={() => onSelect(teammate)} />
      )}
      header={
        isNobodyComparable && (
          <Notice
            title="Nobody missed a game"
            message={`There’s nothing to compare in ${seasonSpan}. Add more seasons, or try a split.`}
          />
        )
      }
      empty={
        <EmptyState
          icon={SearchXIcon}
          title="No teammates found"
          message={`Only his teammates from ${seasonSpan} are listed. Add more seasons to see others.`}
        />
      }
    />
  );
}

interface TeammatePickerProps {
  isOpen: boolean;
  onClose: () => void;
  player: PlayerSummary;
  scope: PlayerScope;
  onSelect: (teammate: Teammate) => void;
}

export function TeammatePicker({ isOpen, onClose, player, scope, onSelect }: TeammatePickerProps) {
  const teammatesQuery = useTeammates(scope);
  const isCompact = useIsCompact();

  function selectTeammate(teammate: Teammate) {
    onSelect(teammate);
    onClose();
  }

  return (
    <SearchModal
      isOpen={isOpen}
      onClose={onClose}
      title="Pick a teammate"
      searchLabel={isCompact ? "Search teammates" : `Search ${player.shortName}’s teammates`}
    >
      {(searchText) => (
        <QueryBoundary query={teammatesQuery} skeleton={<SearchSkeleton />}>
          {(teammates) => (
            <TeammateList
              teammates={teammates}
              seasonSpan={formatSpan(scope.seasons)}
              searchText={searchText}
              onSelect={selectTeammate}
            />
          )}
        </QueryBoundary>
      )}
    </SearchModal>
  );
}
