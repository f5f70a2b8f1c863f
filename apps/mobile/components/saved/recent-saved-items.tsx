import { BookmarkIcon, ListCard, Notice, Section, SkeletonList, TextLink } from "@signal-caller/ui";
import { router } from "expo-router";

import { useSavedList } from "../../lib/saved/queries";
import { QueryBoundary } from "../shell/query-boundary";
import { EMPTY_MESSAGE } from "./empty-saved";
import { SavedRow } from "./saved-row";

const RECENT_ITEM_COUNT = 5;

export function RecentSavedItems() {
  const listQuery = useSavedList();
  const seeAllLink = (
    <TextLink label="See all" size="small" onPress={() => router.navigate("/saved")} />
  );

  return (
    <Section label="Recently saved" action={listQuery.data?.items.length ? seeAllLink : undefined}>
      <QueryBoundary query={listQuery} skeleton={<SkeletonList rowCount={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Notice icon={BookmarkIcon} message={EMPTY_MESSAGE} />
          ) : (
            <ListCard>
              {items.slice(0, RECENT_ITEM_COUNT).map((summary) => (
                <SavedRow key={summary.id} summary={summary} />
              ))}
            </ListCard>
          )
        }
      </QueryBoundary>
    </Section>
  );
}
