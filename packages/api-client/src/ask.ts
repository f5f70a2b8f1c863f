import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { apiClient } from "./client";
import type { AskRequest, ExampleQuestion, ParseReply } from "./schema";

export const MAX_QUESTION_LENGTH = 300;

const askKeys = {
  examples: ["ask", "examples"] as const,
};

/** Parses a question into a Scenario spec, or declines it. Consumes no run. */
export async function askQuestion(request: AskRequest): Promise<ParseReply> {
  const response = await apiClient.post<ParseReply>("/ask", request);
  return response.data;
}

async function getExampleQuestions(): Promise<ExampleQuestion[]> {
  const response = await apiClient.get<ExampleQuestion[]>("/ask/examples");
  return response.data;
}

export function useExampleQuestions(): UseQueryResult<ExampleQuestion[]> {
  return useQuery({
    queryKey: askKeys.examples,
    queryFn: getExampleQuestions,
    meta: { isPersisted: true },
  });
}
