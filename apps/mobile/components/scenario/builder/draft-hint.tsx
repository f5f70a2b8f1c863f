import type { Catalog } from "@signal-caller/api-client/schema";

import { findLockedField, setFilterValues } from "../../../lib/filters/filter-set";
import type { ScenarioForm } from "../../../lib/scenario/use-scenario-form";
import { useIsElite } from "../../../lib/session/session-store";
import { FooterHint } from "../../drafts/footer-hint";

/** Says what the draft needs before it can run. Renders nothing for a valid draft. */
export function DraftHint({ catalog, form, draft, issues }: ScenarioForm & { catalog: Catalog }) {
  const isElite = useIsElite();
  const [issue] = issues;
  const { filters } = draft.games;
  const lockedField = findLockedField(catalog, filters, isElite);

  if (!issue) {
    return null;
  }
  return (
    <FooterHint
      message={issue.message}
      tone={issue.code === "custom" ? "warning" : "muted"}
      // The locked filter's own chip is usually scrolled out of view.
      action={
        lockedField && {
          label: "Remove it",
          onPress: () => form.setValue("games.filters", setFilterValues(filters, lockedField, [])),
        }
      }
    />
  );
}
