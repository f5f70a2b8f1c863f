import { Button, CrownIcon } from "@signal-caller/ui";

import { openPaywall } from "../../lib/navigation/open-paywall";
import { useSavedList } from "../../lib/saved/queries";
import { useIsElite } from "../../lib/session/session-store";
import { AppScreen } from "../shell/app-screen";
import { QueryBoundary } from "../shell/query-boundary";
import { EmptySaved } from "./empty-saved";
import { NewResultButtons } from "./new-result-buttons";
import { SavedList } from "./saved-list";

function EmptyFooter() {
  return useIsElite() ? (
    <NewResultButtons isMainAction />
  ) : (
    <Button
      variant="elite"
      icon={CrownIcon}
      label="Save results with Elite"
      onPress={() => openPaywall("save")}
    />
  );
}

export function SavedScreen() {
  const listQuery = useSavedList();
  const itemCount = listQuery.data?.items.length;

  return (
    <AppScreen
      title="Saved"
      navigation="menu"
      scroll={!itemCount}
      footer={itemCount === 0 && <EmptyFooter />}
    >
      <QueryBoundary query={listQuery}>
        {(list) =>
          itemCount ? <SavedList list={list} onRefresh={listQuery.refetch} /> : <EmptySaved />
        }
      </QueryBoundary>
    </AppScreen>
  );
}
