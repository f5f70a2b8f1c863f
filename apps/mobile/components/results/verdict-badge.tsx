import type { ScenarioResult } from "@signal-caller/api-client/schema";
import {
  AudioWaveformIcon,
  Badge,
  type BadgeProps,
  CheckCheckIcon,
  CheckIcon,
  HourglassIcon,
} from "@signal-caller/ui";

export type Verdict = ScenarioResult["verdict"];

const BADGES: Record<Verdict, Omit<BadgeProps, "label">> = {
  "Clear effect": { variant: "solid", icon: CheckCheckIcon },
  "Likely effect": { variant: "accent", icon: CheckIcon },
  "Probably noise": { variant: "neutral", icon: AudioWaveformIcon },
  "Not enough data": { variant: "warning", icon: HourglassIcon },
};

export function VerdictBadge({ verdict }: { verdict: Verdict }) {
  return <Badge label={verdict} {...BADGES[verdict]} />;
}
