import { AUTO, LANGUAGES } from '@wayword/contract/languages';
import type { LanguageCode, SourceCode } from '@wayword/contract/languages';
import { scriptsIn } from '@wayword/contract/scripts';
import { maxBy } from 'es-toolkit';
import { languageOfGreeting } from './detection/greetings';
import { scoreByCharacters } from './detection/han';
import { scoreByStatistics } from './detection/statistics';
import { separateLiterals } from './literals';

const WIDESPREAD = 'en es fr de it pt id ru ar hi zh'.split(' ');

/** In log-odds, for a single word. They shrink as the text grows. */
const HEAD_START = { likely: 4.5, widespread: 2 };

/** English is likely for a user of whom nothing is known. */
function headStartOf(lang: LanguageCode, likely: readonly LanguageCode[]) {
  return (likely.length > 0 ? likely : ['en']).includes(lang)
    ? HEAD_START.likely
    : HEAD_START.widespread * Number(WIDESPREAD.includes(lang));
}

/** The script that a text is written in, whatever names and terms it quotes. */
export function mainScript(text: string) {
  // Names and brands in Latin letters turn up in every language, so each counts as one letter.
  // A Chinese character counts as two.
  const scripts = scriptsIn(
    text
      .replace(/[A-Z]\p{Script=Latin}+/gu, 'A')
      .replace(/\p{Script=Han}/gu, '$&$&'),
  );
  return scripts[0] === 'Han' && scripts.includes('Kana') ? 'Kana' : scripts[0];
}

/** Always a language whose script the text uses. In doubt, a `likely` one wins. */
export function detectLanguage(
  text: string,
  likely: readonly LanguageCode[] = [],
): LanguageCode {
  const { prose } = separateLiterals(text.normalize('NFKC'));
  const script = mainScript(prose) ?? mainScript(text);
  if (!script) {
    return likely[0] ?? 'en';
  }
  const candidates = LANGUAGES.filter(({ scripts }) =>
    scripts.includes(script),
  ).map(({ code }) => code);
  const words = prose
    .split(/\s+/)
    .filter(word => scriptsIn(word).includes(script));
  const fit = (script === 'Han' ? scoreByCharacters : scoreByStatistics)(
    words.join(' '),
  );
  const scoreOf = (lang: LanguageCode) =>
    fit(lang) + headStartOf(lang, likely) / (words.length || 1);
  return languageOfGreeting(prose) ?? maxBy(candidates, scoreOf)!;
}

/** The language that a request names, or else the one that its text is in. */
export const resolveSource = (request: {
  text: string;
  source: SourceCode;
  likely?: LanguageCode[];
}) =>
  request.source === AUTO
    ? detectLanguage(request.text, request.likely)
    : request.source;
