import type { LanguageCode } from '@wayword/contract/languages';
import { memoize } from 'es-toolkit';
import { cutAround, findLiterals } from '../literals';

const separatorsOf = memoize((lang: LanguageCode) => {
  const [group = '', decimal = ''] = new Intl.NumberFormat(lang, {
    numberingSystem: 'latn',
  })
    .format(10000.5)
    .replace(/\d/g, '');
  return { group, decimal };
});

const GROUPED =
  /(?<!\w|\d[.,])[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d{1,2})?(?![.,]?\d)/g;
/** Nine digits in threes may be a phone number, and four groups a network address. */
const CODE = /^(?:\d{3}(?:\.\d{3}){2}|\d+(?:\.\d{3}){3,})(?<!000)$/;

/**
 * Gives the target's separators to each amount that was copied from the source
 * text. In English, German "1.500" would read as one and a half.
 */
export function regroupAmounts(
  translation: string,
  task: { text: string; source: LanguageCode; target: LanguageCode },
) {
  const { group, decimal } = separatorsOf(task.target);
  const regroup = (amount: string, mark: string) =>
    mark === separatorsOf(task.source).group &&
    task.text.includes(amount) &&
    !CODE.test(amount)
      ? amount.replace(/\D/g, each => (each === mark ? group : decimal))
      : amount;
  return cutAround(translation, findLiterals(translation))
    .map((part, index) => (index % 2 ? part : part.replace(GROUPED, regroup)))
    .join('');
}
