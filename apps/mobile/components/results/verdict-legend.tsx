import { ListCard, Text, YStack } from "@signal-caller/ui";

import { type Verdict, VerdictBadge } from "./verdict-badge";

const RULES: { verdict: Verdict; rule: string }[] = [
  {
    verdict: "Clear effect",
    rule: "p is under 0.01, the range stays on one side of zero, and each side has 8 games or more.",
  },
  { verdict: "Likely effect", rule: "p is under 0.10 and the range stays on one side of zero." },
  {
    verdict: "Probably noise",
    rule: "Luck could easily explain the gap. There may still be an effect; these games can’t show it.",
  },
  { verdict: "Not enough data", rule: "One side has fewer than 4 games." },
];

/** The four verdicts, each with the rule that gives it. */
export function VerdictLegend() {
  return (
    <ListCard>
      {RULES.map(({ verdict, rule }) => (
        <YStack key={verdict} gap="$sm" paddingVertical="$md">
          <VerdictBadge verdict={verdict} />
          <Text tone="muted">{rule}</Text>
        </YStack>
      ))}
    </ListCard>
  );
}
