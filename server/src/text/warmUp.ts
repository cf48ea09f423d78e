import { detectLanguage } from './detect';
import { splitIntoTokens } from './words';

/** Does the slow first calls before the server listens, so that no request waits for them. */
export async function warmUpText() {
  splitIntoTokens('Hello', detectLanguage('Hello'));
}
