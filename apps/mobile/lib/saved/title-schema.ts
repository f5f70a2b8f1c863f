import { z } from "zod";

export const MAX_TITLE_LENGTH = 80;

export const titleFormSchema = z.object({
  title: z
    .string()
    // Pasted text can hold line breaks and tabs, which the server refuses.
    .overwrite((title) => title.replace(/[\s\p{Cc}]+/gu, " ").trim())
    .regex(/[^\s\p{Cf}]/u, "Enter a name.")
    // The server counts code points, and `String.length` counts an emoji twice.
    .refine(
      (title) => [...title].length <= MAX_TITLE_LENGTH,
      `Use ${MAX_TITLE_LENGTH} characters or fewer.`,
    ),
});

export type TitleForm = z.infer<typeof titleFormSchema>;
