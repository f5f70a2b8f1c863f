import type { ParseReply } from "@signal-caller/api-client/schema";
import { ListCard, Section } from "@signal-caller/ui";

import { ExampleQuestions } from "./example-questions";
import { PlayerChoice } from "./player-choice";
import { QuestionRow } from "./question-row";

const EXAMPLE_COUNT = 5;

interface NextStepsProps {
  decline: ParseReply | null;
  onChoosePlayer: (playerId: string) => void;
  onSelectQuestion: (question: string) => void;
}

/** Offers the reply's candidates, or else its suggestions, or else the examples. */
export function NextSteps({ decline, onChoosePlayer, onSelectQuestion }: NextStepsProps) {
  if (decline?.candidates?.length) {
    return <PlayerChoice candidates={decline.candidates} onChoose={onChoosePlayer} />;
  }
  if (decline?.suggestions?.length) {
    return (
      <Section label="Ask this instead">
        <ListCard>
          {decline.suggestions.map((question) => (
            <QuestionRow key={question} question={question} onSelect={onSelectQuestion} />
          ))}
        </ListCard>
      </Section>
    );
  }
  return (
    <ExampleQuestions
      label="Try one of these"
      maxCount={EXAMPLE_COUNT}
      onSelect={onSelectQuestion}
    />
  );
}
