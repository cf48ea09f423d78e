import { foldForSearch } from '@wayword/contract/fold';
import { LANGUAGES, type Language } from '@wayword/contract/languages';

/** Languages by English name, own name or code: an exact code first, then names that start so. */
export function findLanguages(query: string) {
  const wanted = foldForSearch(query);
  const rank = ({ code, name, nativeName }: Language) => {
    const names = [code, name, nativeName].map(foldForSearch);
    return [
      names.includes(wanted),
      names.some(text => text.startsWith(wanted)),
      names.some(text => text.includes(wanted)),
    ].indexOf(true);
  };
  return LANGUAGES.filter(language => rank(language) >= 0).sort(
    (a, b) => rank(a) - rank(b),
  );
}
