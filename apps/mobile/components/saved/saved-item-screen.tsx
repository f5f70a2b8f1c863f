import { FORMAT_VERSION, type SavedItem } from "@signal-caller/api-client/saved";
import type { SavedSummary, ViewState } from "@signal-caller/api-client/schema";
import {
  BookmarkIcon,
  EmptyState,
  RefreshCwIcon,
  Skeleton,
  SkeletonGroup,
} from "@signal-caller/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { memo, type ReactNode, useEffect, useState } from "react";

import { useUserId } from "../../lib/saved/current-user";
import { recordView } from "../../lib/saved/pending-views";
import { useSavedItem, useSavedList } from "../../lib/saved/queries";
import { AppScreen } from "../shell/app-screen";
import { QueryBoundary } from "../shell/query-boundary";
import { ResultView } from "./result-view";
import { SavedItemActions } from "./saved-item-actions";

interface SavedResultProps {
  item: SavedItem;
  title: string;
  initialViewState: ViewState;
}

// Memoized, because each recorded scroll changes the summary and would redraw the charts.
const SavedResult = memo(function SavedResult({ item, ...props }: SavedResultProps) {
  const userId = useUserId();
  return (
    <ResultView
      content={item}
      onViewStateChange={(viewState) => recordView(userId, item.id, viewState)}
      actions={<SavedItemActions item={item} />}
      {...props}
    />
  );
});

interface FallbackScreenProps {
  title: string;
  query: UseQueryResult;
  /** Explains why there is no result to show although `query` has loaded. */
  children: ReactNode;
}

function FallbackScreen({ title, query, children }: FallbackScreenProps) {
  const skeleton = (
    <SkeletonGroup aria-label="Loading" gap="$md">
      <Skeleton height={120} />
      <Skeleton height={150} />
      <Skeleton height={220} />
    </SkeletonGroup>
  );
  return (
    <AppScreen title={title} navigation="back">
      <QueryBoundary query={query} skeleton={skeleton}>
        {() => children}
      </QueryBoundary>
    </AppScreen>
  );
}

function ListedItem({ summary }: { summary: SavedSummary }) {
  const userId = useUserId();
  const itemQuery = useSavedItem(summary);
  const [initialViewState] = useState(summary.viewState);

  useEffect(() => recordView(userId, summary.id), [userId, summary.id]);

  if (itemQuery.data?.formatVersion === FORMAT_VERSION) {
    return (
      <SavedResult
        item={itemQuery.data}
        title={summary.title}
        initialViewState={initialViewState}
      />
    );
  }
  return (
    <FallbackScreen title={summary.title} query={itemQuery}>
      <EmptyState
        icon={RefreshCwIcon}
        title="Update the app to open this"
        message="It needs a newer version of Signal Caller."
      />
    </FallbackScreen>
  );
}

export function SavedItemScreen() {
  const { id: itemId } = useLocalSearchParams<{ id: string }>();
  const listQuery = useSavedList();
  const summary = listQuery.data?.items.find(({ id }) => id === itemId);

  if (summary) return <ListedItem key={itemId} summary={summary} />;
  return (
    <FallbackScreen title="Saved" query={listQuery}>
      <EmptyState
        icon={BookmarkIcon}
        title="This item is no longer saved"
        message="Go back to see your other items."
      />
    </FallbackScreen>
  );
}
