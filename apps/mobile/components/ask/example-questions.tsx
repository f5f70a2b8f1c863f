import { useExampleQuestions } from "@signal-caller/api-client/ask";
import { ListCard, Section, SkeletonList } from "@signal-caller/ui";
import { router } from "expo-router";

import { QueryBoundary } from "../shell/query-boundary";
import { QuestionRow } from "./question-row";

interface ExampleQuestionsProps {
  label?: string;
  maxCount?: number;
  /** By default, opens the Ask screen, which submits the question. */
  onSelect?: (question: string) => void;
}

function openAskScreen(question: string): void {
  router.navigate({ pathname: "/ask", params: { question } });
}

export function ExampleQuestions({
  label = "Try a question",
  maxCount = 3,
  onSelect = openAskScreen,
}: ExampleQuestionsProps) {
  const query = useExampleQuestions();
  if (query.data?.length === 0) {
    return null;
  }
  return (
    <Section label={label}>
      <QueryBoundary query={query} skeleton={<SkeletonList rowCount={maxCount} />}>
        {(examples) => (
          <ListCard>
            {examples.slice(0, maxCount).map((example) => (
              <QuestionRow key={example.question} {...example} onSelect={onSelect} />
            ))}
          </ListCard>
        )}
      </QueryBoundary>
    </Section>
  );
}
