import type { LanguageCode } from '@wayword/contract/languages';
import { splitSentences } from '@wayword/contract/sentences';
import type { TranslationTask } from '../../../engines/types';
import { quantitiesIn } from '../../../text/numbers/quantities';
import { describe, doubt, wrong } from './findings';
import type { Check, Finding, Side } from './findings';
import { checkLanguage, checkScript } from './language';
import { checkNumbers, checkSigns } from './numbers';

const checkPresence: Check = (source, result) => {
  if (result.size === 0) {
    return wrong('empty');
  }
  if (result.words.length > 0) {
    return false;
  }
  // "Twelve" may become "12" and "7 pm" "19:00", but other words may not go.
  const numbers = quantitiesIn(source.text, source.lang);
  const isNumber =
    numbers.length > 0 &&
    (source.words.length === 1 || numbers.every(({ inDigits }) => !inDigits));
  return (isNumber ? doubt : wrong)('dropped');
};

const checkLiterals: Check = (source, result) => {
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

const checkLoops: Check = (source, result) => {
  const extra = longestRepeat(result) - longestRepeat(source);
  if (extra > 1) {
    return wrong('looping');
  }
  // Many languages double a word: "anak-anak", "pole pole".
  return extra > 0 && source.words.length === 1 && doubt('looping');
};

/** Short texts vary most, so both lengths get this much added before they compare. */
const SLACK = 10;
/** The letters saved by a digit that the other side spells out. */
const SPELT_DIGIT = 3;

const checkLength: Check = (source, result) => {
  const digits = ({ text }: Side) => text.match(/\p{Nd}/gu)?.length ?? 0;
  const isLonger = result.size > source.size;
  const [short, long] = isLonger ? [source, result] : [result, source];
  const saved = SPELT_DIGIT * Math.max(0, digits(short) - digits(long));
  const ratio = (long.size + SLACK) / (short.size + saved + SLACK);
  return (
    ratio > 1.7 &&
    (ratio > 2 ? wrong : doubt)(isLonger ? 'invented' : 'dropped')
  );
};

/** Line breaks, tags, entities, percent escapes, Markdown and placeholders. */
const MARKUP = [
  /\n/,
  /<\/?\w+>/,
  /&#?\w+;/,
  /%2[0-7]\p{L}/u,
  /\*\*|```/,
  /[{}]/,
  /\ufffd/,
];

const checkAdditions: Check = (source, result) => {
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

const checkQuestion: Check = (source, result) =>
  asks(source.text.trimEnd().slice(-1), source.lang) &&
  !asks(result.text, result.lang) &&
  !UNMARKED_QUESTIONS.includes(result.lang) &&
  wrong('answered');

const CHECKS = [
  checkPresence,
  checkLoops,
  checkLiterals,
  checkScript,
  checkLanguage,
  checkNumbers,
  checkSigns,
  checkAdditions,
  checkLength,
  checkQuestion,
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
