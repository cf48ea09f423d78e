import { codeOfLocale } from '@wayword/contract/languages';
import type { LanguageCode } from '@wayword/contract/languages';
// The large set takes 200 MB more, and is 0.2 points better on sentences.
import { eld } from 'eld/medium';
import { francAll } from 'franc-all';
import { countForeignLetters } from './alphabets';
import { scoreByCommonWords } from './commonWords';
import { countTelltales } from './telltales';

/**
 * eld is the better judge of short text, but knows 60 languages. Each of these
 * starts from the score of a relative that it knows, and the rest of the
 * evidence tells the two apart.
 */
const RELATIVES: Partial<Record<LanguageCode, LanguageCode>> = {
  af: 'nl',
  as: 'bn',
  ba: 'ru',
  gl: 'pt',
  id: 'ms',
  jv: 'ms',
  kk: 'ru',
  ky: 'ru',
  lb: 'de',
  mk: 'sr',
  mn: 'ru',
  ne: 'hi',
  nn: 'no',
  ps: 'fa',
  sa: 'mr',
  sd: 'ur',
  sr: 'hr',
  su: 'ms',
  tg: 'ru',
  tt: 'ru',
  ug: 'fa',
  yi: 'he',
};

/** franc's codes for those of our languages that share a script with another. */
const FRANC_CODES = (
  'afr als arb azj bel bul cat ces cym dan deu ekk eng epo eus fin fra gla gle glg hat heb hin hrv hun ind isl ita jav ' +
  'kaz khk kir lit ltz lvs mar mkd mlt nld nno nob npi pbu pes plt pol por ron rus san slk slv som spa srp sun swe swh ' +
  'tat tgk tgl tuk tur uig ukr urd uzn vie ydd zlm'
).split(' ');
const OUR_CODES = new Map(
  FRANC_CODES.map(code => [
    code,
    code === 'zlm' ? 'ms' : codeOfLocale(new Intl.Locale(code).language),
  ]),
);

/** eld's Kurdish is in Arabic letters, and ours in Latin. */
const KNOWN_TO_ELD = new Set(
  Object.values(eld.info().Languages).filter(code => code !== 'ku'),
);
/** Those that eld lacks are seldom met, apart from these. */
const COMMON = new Set([...KNOWN_TO_ELD, 'af', 'id', 'sw']);

/** Text in a language that eld knows scores about 3, and other text less than this. */
const STRANGE_TEXT = 2.4;
/** All else being equal, a language loses to the relative whose score it borrows. */
const BORROWING_COST = 0.025;

/** In log-odds, fitted by logistic regression on words, phrases and sentences. */
const WEIGHTS = {
  ngrams: 0.44,
  trigrams: 0.35,
  telltale: 3,
  foreignLetter: -6.4,
  rareLanguage: -2.7,
};

function scoreByNgrams(text: string) {
  const scores = eld.detect(text).getScores();
  const odds = (score = 0) => score / (1 - score);
  const best = odds(Math.max(0, ...Object.values(scores)));
  return (lang: LanguageCode) => {
    const relative = RELATIVES[lang];
    if (!relative && KNOWN_TO_ELD.has(lang)) {
      return odds(scores[lang]);
    }
    const borrowed = relative
      ? odds(scores[relative])
      : Math.min(best, STRANGE_TEXT);
    return Math.max(odds(scores[lang]), borrowed - BORROWING_COST);
  };
}

/** franc is no guide to ten characters, and a good one to a hundred. */
function scoreByTrigrams(text: string) {
  const ranking = francAll(text, { only: FRANC_CODES });
  const scores = new Map(
    ranking.map(([code, score]) => [OUR_CODES.get(code), score]),
  );
  const middling = ranking[ranking.length >> 1]?.[1] ?? 1;
  const weight = Math.min(text.length - 10, 100);
  return (lang: LanguageCode) => weight * ((scores.get(lang) ?? middling) - 1);
}

/** Scores languages that share a script by how well the text fits each. */
export function scoreByStatistics(text: string) {
  const sample = text.slice(0, 300).toLowerCase();
  const ngrams = scoreByNgrams(sample);
  const trigrams = scoreByTrigrams(sample);
  const commonWords = scoreByCommonWords(sample);
  const telltales = countTelltales(sample);
  const foreignLetters = countForeignLetters(sample);
  // In a long text, a stray name or loanword means less.
  const dilution = Math.sqrt(Math.max(1, sample.length / 25));
  return (lang: LanguageCode) =>
    WEIGHTS.ngrams * ngrams(lang) * Math.sqrt(sample.length) +
    WEIGHTS.trigrams * trigrams(lang) +
    commonWords(lang) +
    (WEIGHTS.telltale * telltales(lang) +
      WEIGHTS.foreignLetter * foreignLetters(lang)) /
      dilution +
    WEIGHTS.rareLanguage * Number(!COMMON.has(lang));
}
