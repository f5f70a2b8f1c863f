import { useScenarioPreview } from "@signal-caller/api-client/scenario";
import type { ScenarioPreview, ScenarioSpec, SidePreview } from "@signal-caller/api-client/schema";
import { formatCount, SplitMeter, Text, XStack, YStack } from "@signal-caller/ui";
import { useDebounce } from "use-debounce";

import { FooterHint } from "../../drafts/footer-hint";

// A slider drag changes the spec on every step.
const PREVIEW_DELAY_MS = 200;
const STALE_OPACITY = 0.5;

function formatSide({ n, label, shortLabel }: SidePreview, mode: ScenarioSpec["mode"]): string {
  // The no-break space keeps the count in one piece when a long label wraps.
  const gameCount = formatCount(n, "game").replace(" ", "\u00a0");
  return mode === "withWithout"
    ? `${gameCount} ${shortLabel.toLowerCase()}`
    : `${label}: ${gameCount}`;
}

interface GameCountsProps {
  preview: ScenarioPreview;
  mode: ScenarioSpec["mode"];
  isStale: boolean;
}

function GameCounts({ preview: { sideA, sideB, minGameCount }, mode, isStale }: GameCountsProps) {
  return (
    <YStack gap="$xs" aria-live="polite" aria-busy={isStale} opacity={isStale ? STALE_OPACITY : 1}>
      <XStack justifyContent="space-between" alignItems="flex-end" gap="$md">
        <Text variant="captionStrong" tone="sideA">
          {formatSide(sideA, mode)}
        </Text>
        <Text variant="captionStrong" tone="sideB" textAlign="right">
          {formatSide(sideB, mode)}
        </Text>
      </XStack>
      <SplitMeter countA={sideA.n} countB={sideB.n} />
      {Math.min(sideA.n, sideB.n) < minGameCount && (
        <Text variant="caption" tone="warning" paddingTop="$xs">
          A verdict needs {minGameCount} games on each side.
        </Text>
      )}
    </YStack>
  );
}

/** The game count of each side, shown before a run is spent. */
export function GameCountPreview({ spec }: { spec: ScenarioSpec }) {
  const [debouncedSpec] = useDebounce(spec, PREVIEW_DELAY_MS);
  const { data, isPlaceholderData, isPaused, isError, refetch } = useScenarioPreview(debouncedSpec);

  if (isPaused && (!data || isPlaceholderData)) {
    return <FooterHint message="Game counts will load when you’re back online." />;
  }
  if (data) {
    const isStale = isPlaceholderData || debouncedSpec !== spec;
    return <GameCounts preview={data} mode={spec.mode} isStale={isStale} />;
  }
  if (isError) {
    return (
      <FooterHint
        message="We couldn’t count the games."
        action={{ label: "Count again", onPress: () => void refetch() }}
      />
    );
  }
  return (
    <YStack gap="$xs">
      <Text variant="captionStrong" tone="muted">
        Counting games…
      </Text>
      <SplitMeter countA={0} countB={0} />
    </YStack>
  );
}
