import { languageOf } from '@wayword/contract/languages';
import type { LanguageCode } from '@wayword/contract/languages';
import { isWrittenIn, scriptsIn } from '@wayword/contract/scripts';
import { splitSentences } from '@wayword/contract/sentences';
import type { TranslationTask } from '../../engines/types';
import { detectLanguage, mainScript } from '../../text/detect';
import { separateLiterals } from '../../text/literals';
import { wordsOf } from '../../text/words';
import { compareNumbers } from './numbers';
import { isSentence } from './wording';

/** What can be wrong with a translation, worded for the error message. */
export const FAULTS = {
  empty: 'came back empty',
  cutOff: 'was cut off',
  looping: 'kept repeating itself',
  untranslated: 'was left in the original language',
  wrongScript: 'was in the wrong script',
  literal: 'changed an address or an emoji',
  number: 'changed a number',
  dropped: 'left part of the text out',
  invented: 'added text of its own',
  answered: 'answered the question',
};
export type Fault = keyof typeof FAULTS;

export interface Finding {
  fault: Fault;
  /** A right translation can look like this too, so it may stand if no better one comes. */
  isDoubt: boolean;
}

/** Length in Latin letters' worth, so that texts in different scripts compare. */
export const sizeOf = (text: string) =>
  text
    .replace(/[^\p{L}\p{Mc}\p{N}]/gu, '')
    .replace(/\p{sc=Han}/gu, '...')
    .replace(/\p{sc=Hangul}/gu, '..').length;

function describe(whole: string, lang: LanguageCode) {
  const { prose: text, literals } = separateLiterals(whole);
  const words = wordsOf(text);
  return {
    text,
    lang,
    literals,
    words,
    lower: words.map(word => word.toLowerCase()),
    size: sizeOf(text),
  };
}
type Side = ReturnType<typeof describe>;
type Check = (source: Side, result: Side) => Finding | undefined | false;

const wrong = (fault: Fault): Finding => ({ fault, isDoubt: false });
const doubt = (fault: Fault): Finding => ({ fault, isDoubt: true });

const isEmpty: Check = (_, result) => result.size === 0 && wrong('empty');

const keepsLiterals: Check = (source, result) => {
  const list = ({ literals }: Side) => literals.toSorted().join(' ');
  return list(source) !== list(result) && wrong('literal');
};

/** How often the most repeated stretch of words comes in a row. */
function longestRepeat({ lower }: Side) {
  let most = 1;
  for (let period = 1; period <= lower.length / 2; period++) {
    let run = 0;
    lower.forEach((word, index) => {
      run = word === lower[index - period] ? run + 1 : 0;
      most = Math.max(most, 1 + Math.floor(run / period));
    });
  }
  return most;
}

const loops: Check = (source, result) => {
  const extra = longestRepeat(result) - longestRepeat(source);
  if (extra > 1) {
    return wrong('looping');
  }
  // Many languages double a word: "anak-anak", "pole pole".
  return extra > 0 && source.words.length === 1 && doubt('looping');
};

/** "iPhone", "Wi-Fi" and "WC" are the same in any script. */
const BRAND = /.\p{Lu}|^.$/u;
/** Names, brands, dishes and cognates run to about this many words. */
const NAME_WORDS = 3;

const isTranslated: Check = (source, result) => {
  const fresh = result.lower.filter(word => !source.lower.includes(word));
  const ordinary = result.words.filter(word => !/^\p{Lu}/u.test(word));
  if (result.words.length > 0 && !isWrittenIn(result.text, result.lang)) {
    const isBrand =
      fresh.length === 0 &&
      result.text.match(/[\p{L}-]+/gu)?.every(word => BRAND.test(word));
    return !isBrand && wrong(fresh.length ? 'wrongScript' : 'untranslated');
  }
  if (ordinary.length < NAME_WORDS) {
    return (
      result.words.length > 0 && fresh.length === 0 && doubt('untranslated')
    );
  }
  const readsAs = detectLanguage(result.text, [result.lang]);
  if (fresh.length === 0) {
    return (
      readsAs !== result.lang &&
      (readsAs === source.lang && isSentence(source.text) ? wrong : doubt)(
        'untranslated',
      )
    );
  }
  // Models answer, and refuse, in the language that they were asked in.
  if (readsAs === 'en' && result.lang !== 'en') {
    return wrong('untranslated');
  }
  return readsAs === source.lang && doubt('untranslated');
};

const keepsToScript: Check = (source, result) => {
  const allowed = ['Latin', ...languageOf(result.lang).scripts];
  const strays = scriptsIn(result.text).filter(
    script => !allowed.includes(script),
  );
  if (
    strays.some(
      script =>
        script === mainScript(result.text) ||
        !scriptsIn(source.text).includes(script),
    )
  ) {
    return wrong('wrongScript');
  }
  return strays.length > 0 && doubt('untranslated');
};

const keepsNumbers: Check = (source, result) => {
  const outcome = compareNumbers(source, result);
  return outcome && (outcome === 'changed' ? wrong : doubt)('number');
};

/** Short texts vary most, so both lengths get this much added before they compare. */
const SLACK = 10;

const keepsLength: Check = (source, result) => {
  const ratio = (result.size + SLACK) / (source.size + SLACK);
  const excess = Math.max(ratio, 1 / ratio);
  return (
    excess > 1.8 &&
    (excess > 2.3 ? wrong : doubt)(ratio > 1 ? 'invented' : 'dropped')
  );
};

/** Line breaks, tags, entities, percent escapes, Markdown and placeholders. */
const MARKUP = [
  /\n/,
  /<\/?\w+>/,
  /&#?\w+;/,
  /%[\dA-F]{2}\p{L}/u,
  /\*\*|```/,
  /[{}]/,
  /\ufffd/,
];

const addsNothing: Check = (source, result) => {
  if (MARKUP.some(mark => mark.test(result.text) && !mark.test(source.text))) {
    return wrong('invented');
  }
  const count = ({ text, lang }: Side) => splitSentences(text, lang).length;
  return (
    result.size > 1.5 * source.size + SLACK &&
    count(result) > count(source) &&
    doubt('invented')
  );
};

const asks = (text: string, lang: LanguageCode) =>
  (lang === 'el' ? /[?;\u037e]/ : /[?？؟՞፧]/).test(text);
/** These ask with a particle, and often with no mark. */
const UNMARKED_QUESTIONS = ['ja', 'th', 'lo', 'km', 'my', 'bo'];

const staysQuestion: Check = (source, result) =>
  asks(source.text.trimEnd().slice(-1), source.lang) &&
  !asks(result.text, result.lang) &&
  !UNMARKED_QUESTIONS.includes(result.lang) &&
  wrong('answered');

const CHECKS = [
  isEmpty,
  loops,
  keepsLiterals,
  isTranslated,
  keepsToScript,
  keepsNumbers,
  addsNothing,
  keepsLength,
  staysQuestion,
];

/** The worst thing about a translation of one sentence, if anything is amiss. */
export function checkTranslation(
  task: TranslationTask,
  translation: string,
): Finding | undefined {
  const source = describe(task.text, task.source);
  const result = describe(translation, task.target);
  const findings = CHECKS.flatMap(check => check(source, result) || []);
  return findings.find(({ isDoubt }) => !isDoubt) ?? findings[0];
}
