import { setMaxListeners } from 'node:events';
import { languageOf } from '@wayword/contract/languages';
import type { Script } from '@wayword/contract/languages';
import type {
  Sampling,
  TranslationTask,
  Translator,
} from '../../engines/types';
import { isChinese, toChineseScript } from '../../text/chinese';
import { findLiterals, spansOf } from '../../text/literals';
import type { Span } from '../../text/literals';
import { NUMERAL } from '../../text/numbers/numerals';
import { checkTranslation } from './checks';
import { sizeOf, wrong } from './checks/findings';
import type { Finding } from './checks/findings';
import { calmCapitals, hide, keepOutline, rephrase, reword } from './wording';
import type { Rewording } from './wording';

/** One way to ask the model. */
export interface Way {
  steps: Rewording[];
  sampling?: Sampling;
}

export interface Attempt {
  text: string;
  finding?: Finding;
}

/** Asks the model once, and checks its reply. */
export type Ask = (task: TranslationTask, way: Way) => Promise<Attempt>;

const AMOUNT = new RegExp(
  `[+−]?[A-Z]*\\p{Sc}?(?:${NUMERAL.source})(?: ?[\\p{Sc}%])?`,
  'gu',
);

export const findLiteralsAndNumbers = (text: string) => [
  ...findLiterals(text),
  ...spansOf(text, AMOUNT),
];

const hiding = (find: (text: string) => Span[]): Way => ({
  steps: [hide(find), calmCapitals, keepOutline],
});

export const PLAIN = hiding(findLiterals);
export const REPHRASED: Way = { steps: [...PLAIN.steps, rephrase] };
export const NOTHING_HIDDEN = hiding(() => []);
export const NUMBERS_HIDDEN = hiding(findLiteralsAndNumbers);

/** Seeded, so that the same request gets the same reply. */
export const sampled = (seed: number, temperature: number): Way => ({
  ...PLAIN,
  sampling: { seed, temperature, topK: 20 },
});

/** Vocabularies spell other scripts in single bytes, three to a letter. */
const COMPACT_SCRIPTS: Script[] = [
  'Latin',
  'Han',
  'Kana',
  'Hangul',
  'Cyrillic',
  'Arabic',
];
/** Half of the translator's context. */
const MOST_TOKENS = 480;

/** Room for any fair translation, but not for a loop to run long. */
function tokenBudget({ text, target }: TranslationTask) {
  const perLetter = COMPACT_SCRIPTS.includes(languageOf(target).scripts[0])
    ? 1
    : 4;
  return Math.min(MOST_TOKENS, (sizeOf(text) + 16) * perLetter);
}

export function askerOn(
  { generator, prompter }: Translator,
  signal: AbortSignal,
  onText?: () => void,
): Ask {
  // Every question in a batch listens to it.
  setMaxListeners(0, signal);
  return async (task, { steps, sampling }) => {
    const { target } = task;
    const wording = reword(task, steps);
    const generated = await generator.generate({
      ...prompter({ ...task, text: wording.text }),
      ...sampling,
      maxTokens: tokenBudget(task),
      signal,
      onText,
    });
    const reply = generated.text.trim();
    // Models mix the two Chinese scripts.
    const text = wording.restore(
      isChinese(target) ? toChineseScript(reply, target) : reply,
    );
    return {
      text,
      finding: generated.cutOff
        ? wrong('cutOff')
        : checkTranslation(task, text),
    };
  };
}
