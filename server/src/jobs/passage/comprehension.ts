import type { LanguageCode } from '@wayword/contract/languages';
import { MIN_QUESTIONS } from '@wayword/contract/questions';
import * as z from 'zod';
import { writeUntil } from '../tutor/writeUntil';
import { draftSchema, type Draft } from './draft';
import { draftFault, survivesSecondReading } from './draftChecks';
import { questionPrompt } from './prompts';
import { asPlainText, partsOf } from './prose';
import type { Step } from './step';

const DRAFT_JSON = z.toJSONSchema(draftSchema);
/** A longer draft is rambling, and would not fit a phone's screen. */
const MAX_CHARACTERS = 400;
const MAX_TOKENS = 400;

function parseDraft(json: string) {
  try {
    return draftSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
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
