import { formatSigned, IntervalBar, ListCard, Text, YStack } from "@signal-caller/ui";

const EXAMPLES = [
  {
    title: "Signal",
    explanation: "A 6-point gap whose whole range stays above zero.",
    interval: { estimate: 6, low: 3, high: 9, isEmphasized: true },
  },
  {
    title: "Noise",
    explanation: "The same gap, but its range crosses zero, so luck could explain it.",
    interval: { estimate: 6, low: -4, high: 16, isEmphasized: false },
  },
];

/** Two illustrative intervals around the same difference. */
export function RangeExamples() {
  return (
    <ListCard>
      {EXAMPLES.map(({ title, explanation, interval }) => (
        <YStack key={title} gap="$xs" paddingVertical={14}>
          <Text variant="title">{title}</Text>
          <Text tone="muted" paddingBottom="$xs">
            {explanation}
          </Text>
          <IntervalBar
            {...interval}
            domain={[-4, 16]}
            formatValue={formatSigned}
            summary={`Example: a gap of ${interval.estimate} with a range from ${interval.low} to ${interval.high}`}
          />
        </YStack>
      ))}
    </ListCard>
  );
}
