import type { LanguageCode } from '@wayword/contract/languages';
import { memoize } from 'es-toolkit';
import { readCldr } from '../cldr';

/**
 * CLDR's rules for spelling numbers, by set. A rule such as ["20", "twenty[-→→];"]
 * serves from its number up: ←← is the quotient, →→ the remainder, and
 * =%other= the same number in another set.
 */
type RuleSets = Record<string, [from: string, pattern: string][]>;

const ruleSetsOf = memoize((lang: LanguageCode) =>
  readCldr<{ rbnf: { rbnf: { SpelloutRules: RuleSets } } }>(
    'cldr-rbnf',
    'rbnf/*.json',
    lang,
  ).map(file => file.rbnf.rbnf.SpelloutRules),
);

function spell(sets: RuleSets, name: string, value: number): string {
  const [from, pattern] = sets[name]?.findLast(
    ([start]) => /^[\d/]+$/.test(start) && parseInt(start, 10) <= value,
  ) ?? ['0', '#'];
  const [base = 0, radix = 10] = from.split('/').map(Number);
  const unit = radix ** Math.floor(Math.log(base + 0.5) / Math.log(radix));
  const rest = value % unit;
  const parts: Record<string, number> = {
    '←': Math.floor(value / unit),
    '→': rest,
    '=': value,
  };
  return pattern
    .replace(/^'|;$/g, '')
    .replace(/\[([^|\]]*)\|?(.*?)\]/, rest ? '$1' : '$2')
    .replace(/([←→=])(%[\w%-]+)?\1→?/g, (_, mark, other = name) =>
      spell(sets, other, parts[mark] as number),
    );
}

/** A whole number in words, in each gender and case that the language has. None where CLDR lacks the language. */
export function spellingsOf(
  value: number,
  lang: LanguageCode,
  kind: 'cardinal' | 'numbering' | 'ordinal',
): string[] {
  const spellings = ruleSetsOf(lang).flatMap(sets =>
    Object.keys(sets)
      .filter(
        name => name.startsWith(`%spellout-${kind}`) && !/year|days/.test(name),
      )
      .map(name => spell(sets, name, value)),
  );
  return [...new Set(spellings)].filter(spelling => !/[#$%\d]/.test(spelling));
}

export const spellsNumbers = (lang: LanguageCode) =>
  ruleSetsOf(lang).length > 0;
