import { Button, TextLink, YStack } from "@signal-caller/ui";

import { openPaywall } from "../../lib/navigation/open-paywall";
import { useIsOnline } from "../../lib/network/network-store";
import { useIsElite } from "../../lib/session/session-store";
import { formatTimeUntilReset } from "../../lib/usage/reset-time";
import { type RunKind, useUsage } from "../../lib/usage/usage-store";
import { useCurrentMinute } from "../../lib/usage/use-current-minute";

interface RunButtonProps {
  kind: RunKind;
  onPress: () => void;
  isRunning?: boolean;
  disabled?: boolean;
  label?: string;
  /** A retry reuses its idempotency key, which the server honors even at the limit. */
  isRetry?: boolean;
}

const LABELS: Record<RunKind, string> = { scenario: "Run Scenario", analyze: "Run Analysis" };

export function RunButton({
  kind,
  onPress,
  isRunning = false,
  disabled = false,
  label = LABELS[kind],
  isRetry = false,
}: RunButtonProps) {
  const isOnline = useIsOnline();
  const isElite = useIsElite();
  const now = useCurrentMinute();
  const isAtLimit = useUsage()?.[kind].remaining === 0 && !isRunning && !isRetry;
  const resetText = `resets in ${formatTimeUntilReset(now)}`.replaceAll(" ", "\u00a0");

  return (
    <YStack>
      <Button
        label={isAtLimit ? `Limit reached — ${resetText}` : label}
        onPress={onPress}
        isLoading={isRunning}
        isDisabled={disabled || isAtLimit || !isOnline}
      />
      {isAtLimit && !isElite && (
        <YStack alignItems="center">
          <TextLink label="Get more runs with Elite" onPress={() => openPaywall("limit")} />
        </YStack>
      )}
    </YStack>
  );
}
