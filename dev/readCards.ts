import { readFileSync } from 'node:fs';
import path from 'node:path';
import { cardFileFormat, previewImport } from '../src/cards/files/cardFile';
import { readFile } from '../src/text/fileText';

/** Prints a file's cards as the import preview would first show them on a fresh install. */
function printCards(file: string | undefined) {
  if (!file) {
    throw new Error('Usage: npm run -s read-cards -- FILE');
  }
  // npm runs scripts in the project's root, wherever it was called from.
  const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? '', file));
  const format = cardFileFormat({ sourceLang: 'en', targetLang: 'es' });
  const { cards, skipped } = previewImport(readFile(bytes, format), []);
  const sides = cards.map(({ front, back }) => ({ front, back }));
  console.log(JSON.stringify({ cards: sides, skipped }, null, 2));
}

try {
  printCards(process.argv[2]);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
