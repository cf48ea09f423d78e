import { LANGUAGE_CODES } from '@wayword/contract/languages';
import type { LanguageCode } from '@wayword/contract/languages';
import { isWrittenIn } from '@wayword/contract/scripts';
import { eld } from 'eld/medium';

export function detectLanguage(
  text: string,
  likely: readonly LanguageCode[] = [],
): LanguageCode {
  const scores = eld.detect(text).getScores();
  const [best] = [...likely, ...LANGUAGE_CODES]
    .filter(lang => isWrittenIn(text, lang))
    .sort((a, b) => (scores[b] ?? 0) - (scores[a] ?? 0));
  return best ?? likely[0] ?? 'en';
}
