import { ApiError } from '@wayword/contract/errors';
import { languageName } from '@wayword/contract/languages';
import { isWrittenIn } from '@wayword/contract/scripts';
import type { TranslationTask } from '../../engines/types';
import { hasProse } from '../../text/literals';
import type { Attempt } from './attempt';
import { FAULTS } from './checks/findings';

/** The text of an attempt, or else the error that says why it can't be used. */
export function usableText(
  { text, finding }: Attempt,
  { source, target }: TranslationTask,
): string {
  if (!finding || finding.isDoubt) {
    return text;
  }
  const pair = `from ${languageName(source)} into ${languageName(target)}`;
  // The model did not reach the target's script, and English was no bridge.
  if (
    ![source, target].includes('en') &&
    hasProse(text) &&
    !isWrittenIn(text, target)
  ) {
    throw new ApiError(
      'unsupported_language',
      `The server's model can't translate this ${pair}, directly or through English.`,
    );
  }
  throw new ApiError(
    'bad_model_output',
    `The translation ${pair} ${FAULTS[finding.fault]}, and other tries did no better. Try other words.`,
  );
}
