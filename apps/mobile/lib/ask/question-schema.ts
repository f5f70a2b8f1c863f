import { MAX_QUESTION_LENGTH } from "@signal-caller/api-client/ask";
import { z } from "zod";

export const questionFormSchema = z.object({
  question: z
    .string()
    .trim()
    .min(1, "Type a question, or pick one below.")
    .max(MAX_QUESTION_LENGTH, `Keep it to ${MAX_QUESTION_LENGTH} characters.`),
});
