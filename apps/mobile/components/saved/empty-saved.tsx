import {
  BookmarkIcon,
  EmptyState,
  ListCard,
  ListRow,
  RefreshCwIcon,
  Section,
  WifiOffIcon,
} from "@signal-caller/ui";

import { useIsElite } from "../../lib/session/session-store";

export const EMPTY_MESSAGE = "Nothing saved yet — save a result to track it through the season.";

const BENEFITS = [
  {
    icon: BookmarkIcon,
    title: "Pick up where you left off",
    subtitle: "Same view, on any device.",
  },
  {
    icon: RefreshCwIcon,
    title: "See what moved",
    subtitle: "One tap adds the newest games.",
  },
  {
    icon: WifiOffIcon,
    title: "Open them anywhere",
    subtitle: "No signal needed, no run used.",
  },
];

export function EmptySaved() {
  const isElite = useIsElite();
  return (
    <>
      <EmptyState
        icon={BookmarkIcon}
        variant={isElite ? "neutral" : "elite"}
        title={isElite ? undefined : "Saving is part of Elite"}
        message={EMPTY_MESSAGE}
      />
      <Section label="Why save">
        <ListCard>
          {BENEFITS.map((benefit) => (
            <ListRow key={benefit.title} {...benefit} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
