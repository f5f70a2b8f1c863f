import { Badge, CrownIcon } from "@signal-caller/ui";

import { useIsElite } from "../../lib/session/session-store";

export function PlanBadge() {
  return useIsElite() ? (
    <Badge variant="warning" icon={CrownIcon} label="Elite" />
  ) : (
    <Badge label="Free" />
  );
}
