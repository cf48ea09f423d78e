import ar from '@cospired/i18n-iso-languages/langs/ar.json';
import de from '@cospired/i18n-iso-languages/langs/de.json';
import es from '@cospired/i18n-iso-languages/langs/es.json';
import fr from '@cospired/i18n-iso-languages/langs/fr.json';
import id from '@cospired/i18n-iso-languages/langs/id.json';
import it from '@cospired/i18n-iso-languages/langs/it.json';
import ja from '@cospired/i18n-iso-languages/langs/ja.json';
import ko from '@cospired/i18n-iso-languages/langs/ko.json';
import nl from '@cospired/i18n-iso-languages/langs/nl.json';
import pl from '@cospired/i18n-iso-languages/langs/pl.json';
import pt from '@cospired/i18n-iso-languages/langs/pt.json';
import ru from '@cospired/i18n-iso-languages/langs/ru.json';
import th from '@cospired/i18n-iso-languages/langs/th.json';
import uk from '@cospired/i18n-iso-languages/langs/uk.json';
import vi from '@cospired/i18n-iso-languages/langs/vi.json';
import zh from '@cospired/i18n-iso-languages/langs/zh.json';
import {
  codeOfLocale,
  LANGUAGES,
  type LanguageCode,
} from '@wayword/contract/languages';
import { nameKey } from './columnNames';

/** Google Translate names the languages in the user's own. */
const LOCALES = [
  ar,
  de,
  es,
  fr,
  id,
  it,
  ja,
  ko,
  nl,
  pl,
  pt,
  ru,
  th,
  uk,
  vi,
  zh,
];
const OTHER_NAMES: [string, string][] = [
  ['zh', 'Chinese'],
  ['zh', 'Mandarin'],
  ['zh', '中文'],
  ['tl', 'Tagalog'],
  ['fa', 'Farsi'],
];
const TRADITIONAL = /trad|традиц|繁|번체/i;

function indexNames() {
  const names = [
    ...LOCALES.flatMap(({ languages }) => Object.entries(languages)),
    ...OTHER_NAMES,
    ...LANGUAGES.flatMap(({ code, name, nativeName }) =>
      [name, nativeName].map(each => [code, each] as const),
    ),
  ];
  return new Map(
    names.map(([code, name]) => [nameKey(name), codeOfLocale(code)]),
  );
}

/** Built on first use, to spare the app's start. */
let codes: Map<string, LanguageCode | undefined> | undefined;

/** By any of its names, also in "Portuguese (Brazil)" and "Myanmar (Burmese)". */
export function languageNamed(name: string) {
  const code = [name, ...name.split(/[(（]/)]
    .map(part => (codes ??= indexNames()).get(nameKey(part)))
    .find(Boolean);
  return code === 'zh' && TRADITIONAL.test(name) ? 'zh-Hant' : code;
}

/** Codes count only within a column of languages, since "no" and "de" are words too. */
export const languageIn = (cell: string) =>
  codeOfLocale(cell.trim()) ?? languageNamed(cell);
