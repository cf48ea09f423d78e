import type { LanguagePair } from '../../types/fields';
import { swapped } from '../decks';
import { roleNamed, type Role } from './columnNames';
import { languageIn, languageNamed } from './languageNames';
import { withoutMarkup } from './markup';
import type { Table } from './table';

type Columns = Partial<Record<Role, number>> & Record<'front' | 'back', number>;

/** How a table becomes cards: a guess, until the user has confirmed it. */
export interface Layout {
  columns: Columns;
  /** The row that is, or would be, the header. Any above it are titles. */
  headerIndex: number;
  hasHeader: boolean;
  /** For the rows that name no languages. */
  pair: LanguagePair;
}

/** A header is looked for in this many rows. */
export const HEADER_DEPTH = 10;
const SAMPLE_ROWS = 200;
const MAX_COLUMNS = 100;

/** Reads a row as a header, which must name both sides: "Term, Definition", or "Spanish, English". */
function readHeader(cells: string[]) {
  const named: Partial<Columns> = {};
  const languages = cells.map(languageNamed);
  const byLanguage: number[] = [];
  cells.forEach((cell, index) => {
    const role = roleNamed(cell);
    if (role) {
      named[role] ??= index;
    } else if (
      languages[index] &&
      languages.indexOf(languages[index]) === index
    ) {
      byLanguage.push(index);
    }
  });
  const { front = byLanguage.shift(), back = byLanguage.shift() } = named;
  return front === undefined || back === undefined
    ? undefined
    : {
        columns: { ...named, front, back },
        sourceLang: languages[front],
        targetLang: languages[back],
      };
}

/** The first texts of each column that could be a side. */
export function sampleColumns({ rows, directives }: Table, fromIndex = 0) {
  const ankisOwn = [...directives]
    .filter(([name]) => name.endsWith(' column'))
    .map(([, number]) => parseInt(number, 10) - 1);
  const sample = rows.slice(fromIndex, fromIndex + SAMPLE_ROWS);
  const width = Math.max(0, ...sample.map(row => row.cells.length));
  return Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, index) => ({
    index,
    texts: sample
      .map(row => withoutMarkup(row.cells[index] ?? ''))
      .filter(Boolean),
  })).filter(
    ({ index, texts }) => texts.length > 0 && !ankisOwn.includes(index),
  );
}

type Sample = ReturnType<typeof sampleColumns>[number];

/** Google Translate writes two of these beside the two sides. */
const findLanguageColumns = (samples: Sample[]) =>
  samples
    .filter(
      ({ texts }) =>
        samples.length >= 4 &&
        texts.filter(languageIn).length > texts.length / 2,
    )
    .slice(0, 2)
    .map(({ index }) => index);

/** The first two columns of varied words, which passes over numbering, dates and tags. */
function findSides(samples: Sample[]): Columns {
  const columns = samples.map(({ index, texts }) => ({
    index,
    variety: new Set(texts.filter(text => /\p{L}/u.test(text))).size,
  }));
  const most = Math.max(...columns.map(column => column.variety));
  const varied = columns.filter(column => column.variety > most / 2);
  const [front, back] = varied.length > 1 ? varied : columns;
  return {
    front: front?.index ?? 0,
    back: back?.index ?? (front?.index ?? 0) + 1,
  };
}

/** The rows at the top, each read as a header if it can be one. */
function readTop(top: string[][], candidates: Sample[]) {
  // A language named in row after row is a deck or a tag, not a heading.
  const canBeHeading = (cell: string, column: number) =>
    candidates.some(({ index }) => index === column) &&
    !(
      languageNamed(cell) && top.filter(row => row[column] === cell).length > 1
    );
  return top.map(cells =>
    readHeader(
      cells
        .slice(0, MAX_COLUMNS)
        .map((cell, column) => (canBeHeading(cell, column) ? cell : '')),
    ),
  );
}

/** `usual` is the pair to assume where the table names none. */
export function guessLayout(table: Table, usual: LanguagePair): Layout {
  const top = table.rows.slice(0, HEADER_DEPTH).map(row => row.cells);
  const samples = sampleColumns(table);
  const languageColumns = findLanguageColumns(samples);
  const [sourceLang, targetLang] = languageColumns;
  const candidates = samples.filter(
    ({ index }) => !languageColumns.includes(index),
  );
  const sides = findSides(candidates);
  const firstFull = top.findIndex(cells => cells[sides.back]?.trim());
  const headers = readTop(top, candidates);
  const header = headers.find(Boolean);
  // A header that names only one of the usual languages still tells which way round they go.
  const isTurned =
    header?.sourceLang === usual.targetLang ||
    header?.targetLang === usual.sourceLang;
  const assumed = isTurned ? swapped(usual) : usual;
  return {
    columns: {
      ...sides,
      ...(languageColumns.length === 2 && { sourceLang, targetLang }),
      ...header?.columns,
    },
    hasHeader: !!header,
    headerIndex: header ? headers.indexOf(header) : Math.max(0, firstFull),
    pair: {
      sourceLang: header?.sourceLang ?? assumed.sourceLang,
      targetLang: header?.targetLang ?? assumed.targetLang,
    },
  };
}

/** Moves a side to a column. Taking the other side's column swaps the two, with their languages and readings. */
export function moveSide(
  layout: Layout,
  side: 'front' | 'back',
  index: number,
): Layout {
  const { columns } = layout;
  if (index !== columns[side === 'front' ? 'back' : 'front']) {
    return { ...layout, columns: { ...columns, [side]: index } };
  }
  return {
    ...layout,
    pair: swapped(layout.pair),
    columns: {
      sentence: columns.sentence,
      front: columns.back,
      back: columns.front,
      sourceLang: columns.targetLang,
      targetLang: columns.sourceLang,
      frontReading: columns.backReading,
      backReading: columns.frontReading,
    },
  };
}

/** The rows that hold cards. */
export const bodyOf = ({ rows }: Table, { hasHeader, headerIndex }: Layout) =>
  hasHeader ? rows.slice(headerIndex + 1) : rows;
