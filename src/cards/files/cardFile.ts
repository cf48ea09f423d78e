import { FileRefusal, MEGABYTE, type FileFormat } from '../../text/fileText';
import { excerpt } from '../../text/fit';
import { numberLabel } from '../../text/labels';
import type { CardContent } from '../../types/card';
import type { LanguagePair } from '../../types/fields';
import { cardForm, contentOf, frontKey } from '../content';
import type { Role } from './columnNames';
import { isOwnHeader, unguardFormula } from './exports';
import { languageIn } from './languageNames';
import { bodyOf, guessLayout, HEADER_DEPTH, type Layout } from './layout';
import { withGaps, withoutMarkup } from './markup';
import { parseTable, type Table, type TableRow } from './table';

export const MAX_ROWS = 50_000;
export const MAX_MEGABYTES = 10;

export interface CardFile {
  table: Table;
  layout: Layout;
}

export interface SkippedRow {
  row: number;
  text: string;
  reason: string;
}

/** A file of cards, whose pair is taken to be `usual` unless it says otherwise. */
export const cardFileFormat = (usual: LanguagePair): FileFormat<CardFile> => ({
  maxBytes: MAX_MEGABYTES * MEGABYTE,
  notText:
    "This file isn't UTF-8 text. Save a spreadsheet as “CSV UTF-8”, or export from Anki as “Notes in Plain Text”.",
  parse(text) {
    const table = parseTable(text, HEADER_DEPTH + MAX_ROWS);
    const layout = guessLayout(table, usual);
    const { length } = bodyOf(table, layout);
    if (length === 0) {
      throw new FileRefusal('No cards found. This file has only a header.');
    }
    if (length > MAX_ROWS) {
      throw new FileRefusal(
        `This file has over ${numberLabel(MAX_ROWS)} rows. Split it, and import each part.`,
      );
    }
    return { table, layout };
  },
});

/** Our own exports hold plain text, which must come back letter for letter. */
function cleanerFor({ rows, directives }: Table) {
  if (!isOwnHeader(rows[0]?.cells)) {
    return withoutMarkup;
  }
  return directives.has('columns') ? String : unguardFormula;
}

/** Gives the function that makes a row into a card, or into the reason why not. */
function rowReader({ table, layout: { columns, pair } }: CardFile) {
  const clean = cleanerFor(table);
  return ({ cells, isUnclear }: TableRow): CardContent | string => {
    if (isUnclear) {
      return 'It has an extra separator, so its sides are unclear';
    }
    const raw = (role: Role) => cells[columns[role] ?? cells.length] ?? '';
    const cell = (role: Role) => raw(role) && clean(raw(role));
    const language = (role: keyof LanguagePair) =>
      cell(role) ? languageIn(cell(role)) : pair[role];
    const form = {
      front: cell('front'),
      back: cell('back'),
      sourceLang: language('sourceLang'),
      targetLang: language('targetLang'),
      sentence: cell('sentence'),
      frontReading: cell('frontReading'),
      backReading: cell('backReading'),
    };
    // A cloze note needs no back: its answer is the text filled in.
    if (!form.back && withGaps(raw('front')) !== raw('front')) {
      form.back = form.front;
      form.front = clean(withGaps(raw('front')));
    }
    if (!form.sourceLang || !form.targetLang) {
      const name = cell(form.sourceLang ? 'targetLang' : 'sourceLang');
      return `Wayword has no language called “${excerpt(name, 30)}”`;
    }
    const { data, error } = cardForm.safeParse(form);
    return data
      ? contentOf(data)
      : error.issues.map(issue => issue.message).join('. ');
  };
}

/** The cards that a file would add to `existing`, and the rows that it would skip. */
export function previewImport(file: CardFile, existing: CardContent[]) {
  const readRow = rowReader(file);
  const taken = new Map(
    existing.map(card => [frontKey(card), 'It is already in your cards']),
  );
  const cards: CardContent[] = [];
  const skipped: SkippedRow[] = [];
  const skip = ({ number, cells }: TableRow, reason: string) => {
    const { front, back } = file.layout.columns;
    const text = [cells[front], cells[back], ...cells].find(cell =>
      cell?.trim(),
    );
    skipped.push({ row: number, text: text?.trim() ?? '', reason });
  };
  for (const row of bodyOf(file.table, file.layout)) {
    const card = readRow(row);
    if (typeof card === 'string') {
      skip(row, card);
      continue;
    }
    const key = frontKey(card);
    const clash = taken.get(key);
    if (clash) {
      skip(row, clash);
    } else {
      taken.set(key, `It has the same front as row ${row.number}`);
      cards.push(card);
    }
  }
  return { cards, skipped };
}
