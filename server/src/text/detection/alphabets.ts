import { languageOf } from '@wayword/contract/languages';
import type { LanguageCode } from '@wayword/contract/languages';
import { memoize } from 'es-toolkit';
import { readCldr } from '../cldr';

interface CharactersFile {
  main: Record<
    string,
    { characters: { exemplarCharacters: string; auxiliary: string } }
  >;
}

const alphabetOf = memoize((lang: LanguageCode) => {
  // Keyboards for the Arabic script mix up one another's letter forms.
  const borrows = languageOf(lang).scripts.includes('Arabic');
  return readCldr<CharactersFile>(
    'cldr-misc-full',
    'main/*/characters.json',
    lang,
  )
    .flatMap(file => Object.values(file.main))
    .map(
      ({ characters }) =>
        characters.exemplarCharacters + (borrows ? characters.auxiliary : ''),
    )
    .join('');
});

/** Counts the different letters of a lower-case text that a language's alphabet lacks. A to Z never count. */
export function countForeignLetters(text: string) {
  const letters = [...new Set(text.match(/(?![a-z])[\p{Ll}\p{Lo}]/gu))];
  return (lang: LanguageCode) =>
    letters.filter(letter => !alphabetOf(lang).includes(letter)).length;
}
