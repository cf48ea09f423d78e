import { toRomaji } from 'wanakana';
import { JAPANESE_RUN, isNumeral, japaneseWords } from '../japanese';
import type { Morpheme } from '../japanese';
import { spellingsOf } from '../numbers/spell';

/** Everyday words that the dictionary reads by their parts, or in a rarer way. */
const IRREGULAR = new Map(
  Object.entries({
    一人: 'hitori',
    二人: 'futari',
    四人: 'yonin',
    二日: 'futsuka',
    三日: 'mikka',
    四日: 'yokka',
    五日: 'itsuka',
    六日: 'muika',
    七日: 'nanoka',
    八日: 'yōka',
    九日: 'kokonoka',
    十日: 'tōka',
    二十日: 'hatsuka',
    日本: 'nihon',
    日本人: 'nihonjin',
  }),
);

/** Sounds of loanwords, which the library spells kana by kana. */
const LOAN_SOUNDS = {
  ふぁ: 'fa',
  ふぃ: 'fi',
  ふぇ: 'fe',
  ふぉ: 'fo',
  てぃ: 'ti',
  でぃ: 'di',
  とぅ: 'tu',
  うぃ: 'wi',
  うぇ: 'we',
  うぉ: 'wo',
  ゔぁ: 'va',
  ゔぃ: 'vi',
  ゔぇ: 've',
  ゔぉ: 'vo',
};

/** How a number and its counter change each other: ichi-hon is ippon. */
const COUNTING: [RegExp, string][] = [
  [/(?:(i|ha)chi|(ro|hya)ku|(ju)\u0304)[hf]/g, '$1$2$3pp'],
  [/(?:(i|ha)chi|(ju)\u0304)([kst])/g, '$1$2$3$3'],
  [/(ro|hya)kuk/g, '$1kk'],
  [/(san|nan)h(?=yaku|on|ai|iki)/g, '$1b'],
  [/(san|yon|nan)(?:f(?=un)|h(?=aku))/g, '$1p'],
  [/nanaji/g, 'shichiji'],
  [/sansen/g, 'sanzen'],
  [/yon(?=ji|nen)/g, 'yo'],
  [/kyu\u0304ji/g, 'kuji'],
];

const COUNTED = /(?<![\w.,:-])[1-9]\d{0,5}(?:,\d{3})?(?=[\p{sc=Han}つ])/gu;

const spell = ({ surface, pronunciation = surface }: Morpheme) =>
  pronunciation === '*' ? surface : pronunciation;

function readWord(word: Morpheme[]) {
  const kana = word.map(spell).join('').replaceAll('ヲ', 'オ');
  const plain = kana
    .replace(/(?<=ショ|ロ|ヨ)ウ$/, 'ー')
    .split('ー')
    .map(part => toRomaji(part, { customRomajiMapping: LOAN_SOUNDS }))
    .join('\u0304');
  const changes = word.some(isNumeral) ? COUNTING : [];
  return (
    IRREGULAR.get(word.map(({ surface }) => surface).join('')) ??
    changes.reduce((text, change) => text.replace(...change), plain)
  );
}

/** Hepburn, as it is spoken: the particles は, へ and を are wa, e and o. */
export const readJapanese = (text: string) =>
  text
    // A counter's sound depends on its number: 2人 is futari.
    .replace(
      COUNTED,
      digits =>
        spellingsOf(Number(digits.replaceAll(',', '')), 'ja', 'numbering')[0] ??
        digits,
    )
    .replace(
      JAPANESE_RUN,
      run => ` ${japaneseWords(run).map(readWord).join(' ')} `,
    )
    .replace(/\bnani(?= (?:d[ae]|no\b|to\b))/g, 'nan');
