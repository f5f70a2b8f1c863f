import {
  Badge,
  CheckIcon,
  CircleAlertIcon,
  ClockIcon,
  CrownIcon,
  EmptyState,
  SlidersHorizontalIcon,
  useAnnouncement,
  WifiOffIcon,
} from "@signal-caller/ui";

import type { Failure } from "../../lib/analyze/failure";

const APPEARANCES = {
  model: { icon: SlidersHorizontalIcon, variant: "neutral" },
  connection: { icon: WifiOffIcon, variant: "error" },
  server: { icon: CircleAlertIcon, variant: "error" },
  limit: { icon: ClockIcon, variant: "elite" },
  elite: { icon: CrownIcon, variant: "elite" },
} as const;

export function AnalysisFailure({ kind, title, message }: Failure) {
  useAnnouncement(title);
  return (
    <EmptyState {...APPEARANCES[kind]} title={title} message={message}>
      {(kind === "model" || kind === "server") && (
        <Badge variant="accent" icon={CheckIcon} label="No run was used" />
      )}
    </EmptyState>
  );
}
