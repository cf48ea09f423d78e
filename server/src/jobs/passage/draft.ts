import type { PassageQuestion } from '@wayword/contract/fields';
import { shuffle } from 'es-toolkit';
import * as z from 'zod';

/** The answer stands apart from the wrong choices, so no model ever picks an index. */
export const draftSchema = z.object({
  question: z.string().trim(),
  answer: z.string().trim(),
  wrong: z.array(z.string().trim()).length(3),
});
export type Draft = z.infer<typeof draftSchema>;

export function shuffleChoices({
  question,
  answer,
  wrong,
}: Draft): PassageQuestion {
  const choices = shuffle([answer, ...wrong]);
  return { prompt: question, choices, correctIndex: choices.indexOf(answer) };
}
