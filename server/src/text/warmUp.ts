import { detectLanguage } from './detect';
import { quantitiesIn } from './numbers/quantities';
import { splitIntoTokens } from './words';

/** Loads what nearly every request needs. The Chinese and Japanese dictionaries wait for their first use. */
export async function warmUpText() {
  const text = 'The café opens at 8.';
  const lang = detectLanguage(text);
  splitIntoTokens(text, lang);
  quantitiesIn(text, lang);
}
