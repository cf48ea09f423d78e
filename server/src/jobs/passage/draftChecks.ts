import type { LanguageCode } from '@wayword/contract/languages';
import { isValidQuestion } from '@wayword/contract/questions';
import { writeUntil } from '../tutor/writeUntil';
import { favoursWrongChoice } from './answerKey';
import { shuffleChoices, type Draft } from './draft';
import { verdictPrompt } from './prompts';
import { isInLanguage } from './prose';
import type { Step } from './step';

/** In characters, so that "Tea" can stand beside "Hot chocolate". */
const LENGTH_SLACK = 16;
const VERDICT_JSON = { type: 'string', enum: ['yes', 'no'] };
const VERDICT_TOKENS = 8;

/** The checks that need no model. */
export function draftFault(body: string, draft: Draft, lang: LanguageCode) {
  const choices = [draft.answer, ...draft.wrong];
  const lengths = choices.map(choice => choice.length);
  if (!isValidQuestion(shuffleChoices(draft))) {
    return 'shape';
  }
  if (!isInLanguage([draft.question, ...choices].join(' '), lang)) {
    return 'language';
  }
  // A whole sentence among single words can be picked without reading.
  if (Math.max(...lengths) > 2 * Math.min(...lengths) + LENGTH_SLACK) {
    return 'uneven';
  }
  return favoursWrongChoice(body, draft, lang) ? 'key' : undefined;
}

/**
 * The model judges each choice alone, blind to the key, and must accept the
 * answer and no other. It is also asked the opposite way round, so one that
 * goes by the look of a choice, and not by its meaning, contradicts itself.
 */
export async function survivesSecondReading(
  body: string,
  { question, answer, wrong }: Draft,
  { generator, signal, report }: Step,
) {
  const trials = [
    { choice: answer, claim: 'right', expected: 'yes' },
    { choice: answer, claim: 'wrong', expected: 'no' },
    ...wrong.map(choice => ({ choice, claim: 'right', expected: 'no' })),
  ];
  for (const { expected, ...trial } of trials) {
    const { text } = await writeUntil(
      generator,
      {
        prompt: verdictPrompt(body, { question, ...trial }),
        jsonSchema: VERDICT_JSON,
        temperature: 0,
        maxTokens: VERDICT_TOKENS,
        signal,
      },
      verdict => /yes|no/.test(verdict),
    );
    report();
    if (!text.includes(expected)) {
      return false;
    }
  }
  return true;
}
