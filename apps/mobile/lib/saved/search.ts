import type { SavedSummary } from "@signal-caller/api-client/schema";
import { joinDetails } from "@signal-caller/ui";

import { isNameMatch } from "../players/name-match";
import { formatOutcome } from "./wording";

export type TypeFilter = SavedSummary["type"] | "all";

/** Keeps the items whose title, players, stat or outcome contain every word of `searchText`. */
export function filterItems(
  items: SavedSummary[],
  searchText: string,
  typeFilter: TypeFilter,
): SavedSummary[] {
  const words = searchText.split(/\s+/).filter(Boolean);
  return items.filter(
    (item) =>
      (typeFilter === "all" || item.type === typeFilter) &&
      words.every((word) => isNameMatch(getSearchableText(item), word)),
  );
}

function getSearchableText({ title, preview }: SavedSummary): string {
  return joinDetails(
    title,
    preview.playerName,
    preview.type === "scenario" && preview.teammateName,
    preview.position,
    preview.statLabel,
    formatOutcome(preview),
  );
}
