import type { Token } from '@wayword/contract/fields';
import type { LanguageCode } from '@wayword/contract/languages';

/** Articles and pronouns that lean on the next word, as in "l’hôtel". */
const ELISIONS: Partial<Record<LanguageCode, RegExp>> = {
  fr: /^((?:[cdjlmnst]|qu|jusqu|lorsqu|puisqu|quoiqu)['’])(.+)/iu,
  it: /^((?:[cdlmnstv]|un|all|dall|dell|nell|sull|quell|quest|com|cos|dov|anch|senz|tutt|mezz|bell)['’])(.+)/iu,
  ca: /^([dlmnst]['’])(.+)/iu,
};

/** Cuts a text into tappable words and what lies between them. */
export function splitIntoTokens(text: string, lang: LanguageCode): Token[] {
  const segmenter = new Intl.Segmenter(lang, { granularity: 'word' });
  const tokens: Token[] = [];
  for (const { segment } of segmenter.segment(text)) {
    const last = tokens.at(-1);
    if (/\p{L}/u.test(segment)) {
      const words = ELISIONS[lang]?.exec(segment)?.slice(1) ?? [segment];
      tokens.push(...words.map(word => ({ text: word, isWord: true })));
    } else if (last && !last.isWord) {
      last.text += segment;
    } else {
      tokens.push({ text: segment, isWord: false });
    }
  }
  return tokens;
}
