import type { TranslationTask } from '../../engines/types';
import { isChinese, toChineseScript } from '../../text/chinese';
import { hasProse } from '../../text/literals';
import { readingOf } from '../../text/readings';

/** The translation, where it takes no model. */
export function withoutModel({ text, source, target }: TranslationTask) {
  if (source === target || !hasProse(text)) {
    return text;
  }
  return isChinese(source) && isChinese(target)
    ? toChineseScript(text, target)
    : undefined;
}

export const readingsOf = async (
  { text, source, target }: TranslationTask,
  translation: string,
) => ({
  romanization: await readingOf(translation, target),
  sourceRomanization: await readingOf(text, source),
});
