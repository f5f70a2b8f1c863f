import { ListCard, ListRow, MiniIntervalBar, Section } from "@signal-caller/ui";

import { VerdictBadge } from "../results/verdict-badge";

const EXTENT = 9;

const EXAMPLES = [
  {
    question: "Better as the WR1?",
    verdict: "Clear effect",
    interval: { estimate: 5.5, low: 2.5, high: 8.5, summary: "The likely range is above zero." },
  },
  {
    question: "Worse in the cold?",
    verdict: "Likely effect",
    interval: { estimate: -4.5, low: -8, high: -1, summary: "The likely range is below zero." },
  },
  {
    question: "Better after a bye?",
    verdict: "Probably noise",
    interval: { estimate: -1.5, low: -7, high: 4, summary: "The likely range includes zero." },
  },
] as const;

/** Illustrates the app's answers for someone who has not signed in yet. */
export function ExampleVerdicts() {
  return (
    <Section label="Answers like these">
      <ListCard>
        {EXAMPLES.map(({ question, verdict, interval }) => (
          <ListRow
            key={question}
            title={question}
            subtitle={<VerdictBadge verdict={verdict} />}
            trailing={
              <MiniIntervalBar
                {...interval}
                extent={EXTENT}
                isEmphasized={verdict !== "Probably noise"}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
