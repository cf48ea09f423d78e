import { languageName } from '@wayword/contract/languages';
import Papa from 'papaparse';
import type { CardContent } from '../../types/card';
import { formOf } from '../content';
import { HEADINGS, ROLES } from './columnNames';
import { TAB } from './separators';

const HEADER = Object.values(HEADINGS);

/** Apostrophes that were there already get one more too, so that exactly one can come off again. */
const FORMULA = /^'*[=+\-@＝＋－＠\t\r]/;

export const unguardFormula = (cell: string) =>
  FORMULA.test(cell) ? cell.replace(/^'/, '') : cell;

export const isOwnHeader = (cells: string[] = []) =>
  HEADER.every((heading, index) => cells[index] === heading);

function rowOf(card: CardContent) {
  const cells = {
    ...formOf(card),
    sourceLang: languageName(card.sourceLang),
    targetLang: languageName(card.targetLang),
  };
  return ROLES.map(role => cells[role].trim());
}

/** The byte-order mark is what tells Excel that this is UTF-8. */
export const toCsv = (cards: CardContent[]) =>
  `\uFEFF${Papa.unparse([HEADER, ...cards.map(rowOf)], {
    quotes: true,
    escapeFormulae: FORMULA,
  })}\r\n`;

/** Every cell is quoted, since Anki takes a row that starts with # for a comment. */
export const toAnkiText = (cards: CardContent[]) =>
  [
    '#separator:tab',
    '#html:false',
    `#columns:${HEADER.join(TAB)}`,
    Papa.unparse(cards.map(rowOf), {
      delimiter: TAB,
      newline: '\n',
      quotes: true,
    }),
    '',
  ].join('\n');
