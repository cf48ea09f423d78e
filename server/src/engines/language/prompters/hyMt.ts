import { languageName, type LanguageCode } from '@wayword/contract/languages';
import type { TranslationPrompter, TranslationTask } from '../../types';

/** Where the names that the model was trained on differ from ours. */
const NAMES: Partial<Record<LanguageCode, string>> = {
  zh: 'Chinese',
  'zh-Hant': 'Traditional Chinese',
  kk: 'Cyrillic Kazakh',
  mn: 'Cyrillic Mongolian',
};
const nameOf = (code: LanguageCode) => NAMES[code] ?? languageName(code);

/** So few words may belong to several languages: "Gift", "pan", "手紙". */
const AMBIGUOUS_WORDS = 2;
const segmenter = new Intl.Segmenter('en', { granularity: 'word' });
const isAmbiguous = (text: string) =>
  [...segmenter.segment(text)].filter(({ segment }) => /\p{L}/u.test(segment))
    .length <= AMBIGUOUS_WORDS;

/** The prompt, cut where the user's text first appears. */
function wording({ text, source, target, sentence }: TranslationTask) {
  const into = `the following text into ${nameOf(target)}`;
  if (!sentence && !isAmbiguous(text)) {
    return {
      instruction: `Translate ${into}. Note that you should only output the translated result without any additional explanation:\n\n`,
      rest: text,
    };
  }
  const from = nameOf(source);
  const background = `[Background Information]\nThe source text is in ${from}.`;
  const request = `\n\nPlease translate ${into}, taking the provided background information into consideration.\n\n[Source Text]\n`;
  return sentence
    ? {
        instruction: `${background} It is taken from this sentence:\n`,
        rest: sentence + request + text,
      }
    : { instruction: background + request, rest: text };
}

/** The plain and background prompts that Hy-MT's makers publish: one user turn, no system turn. */
export const hyMtPrompter: TranslationPrompter = task => {
  const { instruction, rest } = wording(task);
  return {
    prompt: [{ role: 'user', text: instruction + rest }],
    instruction,
    repeatPenalty: 1.05,
  };
};
