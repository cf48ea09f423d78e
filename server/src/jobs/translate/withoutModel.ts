import type { TranslationTask } from '../../engines/types';
import { isChinese, toChineseScript } from '../../text/chinese';
import { hasProse } from '../../text/literals';

/** The translation, where it takes no model. */
export function withoutModel({ text, source, target }: TranslationTask) {
  if (source === target || !hasProse(text)) {
    return text;
  }
  return isChinese(source) && isChinese(target)
    ? toChineseScript(text, target)
    : undefined;
}
