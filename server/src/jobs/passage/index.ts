import type { PassageReply, PassageRequest } from '@wayword/contract/api';
import { isValidQuestion } from '@wayword/contract/questions';
import type { CallContext } from '@wayword/contract/stream';
import type { Generator, WithEngine } from '../../engines/types';
import { splitIntoTokens } from '../../text/words';
import { writeBody } from './body';
import { writeComprehension } from './comprehension';
import { shuffleChoices } from './draft';
import { gapFillDrafts } from './gapFill';
import type { Step } from './step';

const MAX_QUESTIONS = 5;

/** A graded story, the model's questions that passed their checks, and gap-fill questions after them. */
export function writePassage(
  withEngine: WithEngine<Generator>,
  request: PassageRequest,
  { signal, onUpdate }: CallContext,
): Promise<PassageReply> {
  const { lang, words = [] } = request;
  return withEngine(async generator => {
    let progress = 0;
    const step = (start: number, end: number): Step => ({
      generator,
      signal,
      report(share = 0) {
        progress = Math.max(
          progress,
          start + Math.min(share, 1) * (end - start),
        );
        onUpdate?.({ progress });
      },
    });

    const body = await writeBody(request, step(0, 0.5));
    const comprehension = await writeComprehension(body, lang, step(0.5, 1));
    const questions = [...comprehension, ...gapFillDrafts(body, words, lang)]
      .map(shuffleChoices)
      .filter(isValidQuestion)
      .slice(0, MAX_QUESTIONS);
    return { body, questions, tokens: splitIntoTokens(body, lang) };
  });
}
