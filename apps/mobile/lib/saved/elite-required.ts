import { hasErrorCode } from "@signal-caller/api-client/errors";

import { openPaywall } from "../navigation/open-paywall";
import { refreshAccount } from "../session/session-store";

/** Opens the Paywall if `error` shows that the plan has lapsed, and returns whether it does. */
export function handleEliteRequired(error: Error): boolean {
  const isEliteRequired = hasErrorCode(error, "elite_required");
  if (isEliteRequired) {
    void refreshAccount();
    openPaywall("save");
  }
  return isEliteRequired;
}
