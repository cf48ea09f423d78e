import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { languageOf } from '@wayword/contract/languages';
import type { LanguageCode } from '@wayword/contract/languages';

const { resolve } = createRequire(import.meta.url);

/** A language's locales in Unicode's CLDR data: one for each script. */
export function localesOf(lang: LanguageCode): string[] {
  const { baseName } = new Intl.Locale(lang);
  return languageOf(lang).scripts.indexOf('Latin') > 0
    ? [baseName, `${baseName}-Latn`]
    : [baseName];
}

/** Those files of a CLDR package that exist for the language. The `*` in `file` stands for the locale. */
export function readCldr<T>(
  name: string,
  file: string,
  lang: LanguageCode,
): T[] {
  const folder = path.dirname(resolve(`${name}/package.json`));
  return localesOf(lang)
    .map(locale => path.join(folder, file.replace('*', locale)))
    .filter(existsSync)
    .map(found => JSON.parse(readFileSync(found, 'utf8')));
}
