import { question as questionSchema, type PassageQuestion } from './fields';

/** A passage with fewer valid questions than this is asked for again. */
export const MIN_QUESTIONS = 3;

/** Choices that differ only in case, spacing or a closing mark read as one. */
const asRead = (choice: string) =>
  choice
    .normalize('NFKC')
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[\p{Sentence_Terminal} ]+$/u, '')
    .trim();

/** Whether it has a prompt, four distinct filled choices and an index in range. */
export function isValidQuestion(question: PassageQuestion): boolean {
  if (!questionSchema.safeParse(question).success) {
    return false;
  }
  const distinct = new Set(question.choices.map(asRead).filter(Boolean));
  return (
    /\S/.test(question.prompt) && distinct.size === question.choices.length
  );
}
