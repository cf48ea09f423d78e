import type { LanguageCode } from '@wayword/contract/languages';
import anyAscii from 'any-ascii';
import { capitalise } from '../words';

type Rule = [RegExp | string, string];

/** Rules from pairs such as "жž": a letter, then its spelling. */
const letters = (pairs: string) =>
  pairs.split(' ').map((pair): Rule => [pair.charAt(0), pair.slice(1)]);

const EAST_SLAVIC: Rule[] = [
  [/(?<![бвгджзклмнпрстфхцчшщғқңҙҫҡҳҷ])е/g, 'ye'],
  ...letters('ёyo ъ'),
];
const TURKIC = [
  ...EAST_SLAVIC,
  ...letters('әä өö үü ұu ңng қq ҡq ғgh һh җj ҙdh ҫth'),
];
const SOUTH_SLAVIC = letters('жž чč шš цc хh јj љlj њnj џdž ђđ ћć ѓgj ќkj ѕdz');

/** What each language reads differently from the general table. Rules apply in order. */
const RULES: Partial<Record<LanguageCode, Rule[]>> = {
  ru: [
    [/^(ни)?что/g, '$1што'],
    [/(?<!^(?:не|на)?(?:мн|дор|стр))([ое])го(?=$|ся$|дня)/g, '$1во'],
    ...EAST_SLAVIC,
  ],
  uk: letters('гh ґg иy єye їyi'),
  be: [...EAST_SLAVIC, ...letters('гh ўw')],
  bg: letters('ъǎ щsht хh ьy'),
  sr: SOUTH_SLAVIC,
  mk: SOUTH_SLAVIC,
  ba: TURKIC,
  kk: TURKIC,
  tt: TURKIC,
  ky: [...TURKIC, ...letters('жj')],
  mn: [...TURKIC, ...letters('жj йi ьi')],
  tg: [...TURKIC, ...letters('ҳh ҷj ӣī ӯū')],
  // As it is spoken, with the stress marked.
  el: [
    [/(?<=[αε])υ(\u0301?)(?=[θκξπσςτφχψ]|$)/g, '$1f'],
    [/(?<=[αε])υ(\u0301?)(?!\u0308)/g, '$1v'],
    [/ου(?!\u0308)/g, 'ou'],
    [/αι(?!\u0308)/g, 'ε'],
    [/[εο]ι(?!\u0308)|[ηυ]/g, 'ι'],
    [/^μπ/g, 'b'],
    [/^ντ/g, 'd'],
    [/^γκ/g, 'g'],
    ['μπ', 'mb'],
    ['ντ', 'nd'],
    [/γ[γκ]/g, 'ng'],
    [/γ(?=[χξ])/g, 'n'],
    [/γ(?=[ει])/g, 'y'],
    ...letters('βv φf χch'),
  ],
};

function readWord(word: string, lang: LanguageCode) {
  const lower = word.toLowerCase();
  const reading = (RULES[lang] ?? [])
    .reduce(
      (text, rule) => text.replaceAll(...rule),
      lower.normalize(lang === 'el' ? 'NFD' : 'NFC'),
    )
    .replace(/[\p{sc=Cyrillic}\p{sc=Greek}]+/gu, rest => anyAscii(rest));
  if (word === lower) {
    return reading;
  }
  return word.length > 1 && word === word.toUpperCase()
    ? reading.toUpperCase()
    : capitalise(reading);
}

/** Greek, or any language in Cyrillic letters. */
export const readAlphabetic = (text: string, lang: LanguageCode) =>
  text
    .replace(/(?<=\p{sc=Greek});/gu, '?')
    .replace(/[\p{sc=Cyrillic}\p{sc=Greek}]+/gu, word => readWord(word, lang));
