import type { LanguageCode } from './languages';

/** What inflection adds to a word, then the endings that a dictionary may have in its place. */
type Rule = [affix: RegExp, ...endings: string[]];

const ELIDED: Rule = [/^\p{L}{1,5}'/u, ''];
const CHINESE: Rule[] = [[/[们們了着著]$/, '']];

const RULES: Partial<Record<LanguageCode, Rule[]>> = {
  ar: [
    [/^([وبف]?ال|لل)/, ''],
    [/(ات|ت?(ي|ها?|نا|هم))$/, '', 'ة'],
  ],
  de: [
    [/(e[mnrs]?|s|(?<=[elr])n)$/, ''],
    [/(e|e?s?t|e?ten?)$/, 'en'],
    [/^ge(?=.*t$)|e?t$/g, 'en'],
  ],
  en: [
    [/('s|(?<!s)s|(?<=[sxzho])es|(?<=[^e]e)d)$/, ''],
    [/ie[sd]$/, 'y'],
    [/ing$/, 'e'],
    // "car" would double its last letter, so "cared" is no form of it.
    [/(?<!^[^aeiou]*[aeiou][^aeiouwxy])(ed|ing)$/, ''],
    [/(?<=([bdgmnprt]))\1(ed|ing)$/, ''],
  ],
  es: [
    [/((?<=[aeiouáéó])s|(?<![aeiou])es)$/, ''],
    [/ces$/, 'z'],
    [/ones$/, 'ón'],
    [/(?<=.{4})as?$/, 'o'],
    [/([oéó]|a[sn]?|amos|aron|aban?|ad[oa]s?|ando)$/, 'ar', 'arse'],
    [/([oí]|e[sn]?|[ei]mos|ió|ieron|ían?|id[oa]s?|iendo)$/, 'er', 'ir'],
  ],
  fr: [
    ELIDED,
    [/(s|(?<=u)x|(?<=.{4})es?)$/, ''],
    [/aux$/, 'al'],
    [/(e[sz]?|ent|e?ons|e?ai(s|t|ent)|ée?s?)$/, 'er'],
    [/(i[st]?|iss(ons|ez|ent))$/, 'ir'],
  ],
  he: [
    [/^ו?[הבל]/, ''],
    [/(ים|ות)$/, '', 'ה'],
  ],
  it: [
    ELIDED,
    [/(?<=.{4})h?i$/, 'o', 'e'],
    [/(?<=.{4})h?[ae]$/, 'a', 'o'],
    [/([oia]|iamo|ano|av[ao]|at[oaie]|ando)$/, 'are', 'arsi'],
    [/([oie]|iamo|ono|[ei]v[ao]|[ui]t[oaie]|endo)$/, 'ere', 'ire'],
  ],
  ja: [
    [/(り?(ます|ました|ません|たい)|っ?[てた]|ら?ない)$/, 'る'],
    [/(い(ます|ました|ません|たい)|っ[てた]|わない)$/, 'う'],
    [/(き(ます|ました|ません|たい)|[いっ][てた]|かない)$/, 'く'],
    [/(し(ます|ました|ません|たい|[てた])|さない)$/, 'す', 'する'],
    [/(ち(ます|ました|ません|たい)|っ[てた]|たない)$/, 'つ'],
    [/([みび](ます|ました|ません|たい)|ん[でだ]|[まば]ない)$/, 'む', 'ぶ'],
    [/(かった|くない|くて)$/, 'い'],
  ],
  ko: [
    [/([은는이가을를의도와과]|에[서게]?는?|으?로|입니다|이에요|예요)$/, ''],
    [/([아어]요|[았었]?습니다|[았었](어요|다)|는다|고)$/, '다'],
    [/(해요|합니다|한다|했(어요|습니다|다))$/, '하다', ''],
  ],
  pt: [
    [/((?<=[aeiouáéó])s|(?<=[rsz])es)$/, ''],
    [/ões$/, 'ão'],
    [/ns$/, 'm'],
    [/(?<=.{4})as?$/, 'o'],
    [/(ou?|ei|a[sm]?|amos|aram|avam?|ad[oa]s?|ando)$/, 'ar'],
    [/([oi]|e[sm]?|[ei](u|mos|ram|ndo)|iam?|id[oa]s?)$/, 'er', 'ir'],
  ],
  ru: [
    [/([аеиуыюя]|[ое][вйм]|[ая](ми?|х))$/, '', 'а', 'я', 'о', 'е', 'ь'],
    [/(ая|ую|[оыи][ейм]|[ыи](х|ми)|ого|ому)$/, 'ый', 'ий', 'ой'],
    [/(ют?|е?(шь|те?|м)|л[аои]?)$/, 'ть'],
  ],
  zh: CHINESE,
  'zh-Hant': CHINESE,
};

/** Elsewhere, a short ending on a long word is taken for inflection. */
const ANY_LANGUAGE: Rule[] = [
  [/(?<=.{4}).$/, '', 'a', 'e', 'o', 'а', 'о', 'я'],
  [/(?<=.{4})..$/, '', 'a', 'а'],
  [/(?<=.{5})...$/, '', 'a', 'а'],
];

/** Shorter stems belong to too many words: "thing" is no form of "the". */
const isStem = (stem: string) =>
  /(\p{L}.*){3}|\p{Script=Han}/u.test(stem.normalize('NFD'));

/** A lower-case word itself, and every entry that it may be a regular form of. */
export const dictionaryForms = (word: string, lang: LanguageCode) =>
  new Set([
    word,
    ...(RULES[lang] ?? ANY_LANGUAGE).flatMap(([affix, ...endings]) => {
      const stem = word.replace(affix, '');
      return stem !== word && isStem(stem)
        ? endings.map(ending => stem + ending)
        : [];
    }),
  ]);
