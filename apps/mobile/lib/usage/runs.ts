import { hasErrorCode } from "@signal-caller/api-client/errors";
import { randomUUID } from "expo-crypto";

import { openPaywall } from "../navigation/open-paywall";
import { refreshAccount } from "../session/session-store";
import { refreshUsage } from "./usage-store";

/** Create one key per tap on Run and reuse it for retries, so that the run is counted once. */
export function createIdempotencyKey(): string {
  return randomUUID();
}

/** Refreshes usage when `run` settles, and opens the Paywall if it needed an Elite filter. */
export async function trackRun<Result>(run: Promise<Result>): Promise<Result> {
  try {
    return await run;
  } catch (error) {
    if (hasErrorCode(error, "elite_required")) {
      void refreshAccount();
      openPaywall("filters");
    }
    throw error;
  } finally {
    void refreshUsage();
  }
}
