import type { LanguageCode } from '@wayword/contract/languages';
import { isValidQuestion, MIN_QUESTIONS } from '@wayword/contract/questions';
import * as z from 'zod';
import { writeUntil } from '../tutorWriting';
import { favoursWrongChoice } from './answerKey';
import { draftSchema, shuffleChoices, type Draft } from './draft';
import { questionPrompt, verdictPrompt } from './prompts';
import { asPlainText, isInLanguage, partsOf } from './prose';
import type { Step } from './step';

const DRAFT_JSON = z.toJSONSchema(draftSchema);
/** A longer draft is rambling, and would not fit a phone's screen. */
const MAX_CHARACTERS = 500;
const MAX_TOKENS = 400;

/** The checks that need no model. */
export function draftFault(body: string, draft: Draft, lang: LanguageCode) {
  if (!isValidQuestion(shuffleChoices(draft))) {
    return 'shape';
  }
  if (
    !isInLanguage(
      [draft.question, draft.answer, ...draft.wrong].join(' '),
      lang,
    )
  ) {
    return 'language';
  }
  return favoursWrongChoice(body, draft, lang) ? 'key' : undefined;
}

function parseDraft(json: string) {
  try {
    return draftSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/**
 * The model judges each choice alone, blind to the key, and must accept the
 * answer and no other. One that agrees with everything, or with whatever comes
 * first, fails; so does a question with two right choices.
 */
export async function survivesSecondReading(
  body: string,
  { question, answer, wrong }: Draft,
  { generator, signal, report }: Step,
) {
  for (const choice of [answer, ...wrong]) {
    const { text } = await generator.generate({
      prompt: verdictPrompt(body, question, choice),
      jsonSchema: { type: 'boolean' },
      maxTokens: 4,
      signal,
    });
    report(0);
    if (text.trim() !== String(choice === answer)) {
      return false;
    }
  }
  return true;
}

/** Has the model ask about each part of the passage, and keeps the questions that pass every check. */
export async function writeComprehension(
  body: string,
  lang: LanguageCode,
  step: Step,
) {
  const parts = partsOf(body, MIN_QUESTIONS, lang);
  const drafts: Draft[] = [];
  for (const [index, part] of parts.entries()) {
    const { text } = await writeUntil(
      step.generator,
      {
        prompt: questionPrompt(body, part, lang),
        jsonSchema: DRAFT_JSON,
        maxTokens: MAX_TOKENS,
        signal: step.signal,
      },
      ({ length }) => {
        step.report((index + length / MAX_CHARACTERS) / parts.length);
        return length > MAX_CHARACTERS;
      },
    );
    const draft = parseDraft(asPlainText(text, lang));
    if (
      draft &&
      !drafts.some(({ question }) => question === draft.question) &&
      !draftFault(body, draft, lang) &&
      (await survivesSecondReading(body, draft, step))
    ) {
      drafts.push(draft);
    }
  }
  return drafts;
}
