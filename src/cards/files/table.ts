import Papa from 'papaparse';
import { FileRefusal } from '../../text/fileText';
import { findSeparator, rejoinProse, separatorNamed, TAB } from './separators';

export interface TableRow {
  /** As a spreadsheet would number it. */
  number: number;
  cells: string[];
  /** It has more separators than its neighbours, so its cells can't be trusted. */
  isUnclear?: boolean;
}

export interface Table {
  /** Without the empty ones. */
  rows: TableRow[];
  /** The `#name:value` lines that an Anki export starts with. */
  directives: Map<string, string>;
}

/** The lines at the top that start with #. They are cards unless Anki's own are among them. */
const PREAMBLE = /^(?:\n*#.*\n){1,100}/;
const DIRECTIVE =
  /^#(separator|html|tags|columns|notetype|deck|\w+ column):(.*)/gim;
/** In a list that was copied from a chat: a code fence, or the rule under a table's header. */
const MARKDOWN_LINE = /^(```\w*|\|[-:| ]+\|)$/gm;
const EXCEL_HINT = /^sep=(.)\n/i;

function splitPreamble(text: string) {
  const whole = text.replace(EXCEL_HINT, '#separator:$1\n');
  const lines = [...(PREAMBLE.exec(whole)?.[0] ?? '').matchAll(DIRECTIVE)];
  const directives = new Map(
    lines.map(([, name = '', value = '']) => [name.toLowerCase(), value]),
  );
  // The lines stay, so that rows keep their numbers; the last one holds the header, if there is one.
  const blank = (preamble: string) =>
    `${preamble.replace(/.+|\n$/g, '')}${directives.get('columns') ?? ''}\n`;
  return {
    directives,
    body: directives.size > 0 ? whole.replace(PREAMBLE, blank) : whole,
  };
}

/** Quizlet can put a whole set on one line, with semicolons or the user's own marks between the cards. */
function breakSingleLine(body: string) {
  const isCard = (text: string) => /^[^"]+(\t|,\S| - |\|)[^"]*$/.test(text);
  const ways = body.trim().includes('\n') ? [] : [/\|+|[#*~/]{2,}/, /;+/];
  const cards = ways
    .map(mark => body.split(mark).filter(card => card.trim()))
    .find(pieces => pieces.length > 1 && pieces.every(isCard));
  return cards?.join('\n') ?? body;
}

/** People type a space before an opening quote, which by the standard makes it plain text. */
function closeUpQuotes(body: string, separator: string) {
  const edge = separator.replace('|', '\\|');
  return body.replace(
    new RegExp(`(^|${edge}) *("[^"]*(?:""[^"]*)*") *(?=${edge}|$)`, 'gm'),
    '$1$2',
  );
}

/** Stops at a misplaced quote, or as soon as it has more than `maxRows`. */
function splitRows(body: string, config: Papa.ParseConfig, maxRows: number) {
  const rows: TableRow[] = [];
  let number = 0;
  let faultyRow: number | undefined;
  Papa.parse<string[]>(body, {
    ...config,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      number++;
      faultyRow = errors.length > 0 ? number : undefined;
      if (cells.some(cell => cell.trim())) {
        rows.push({ number, cells });
      }
      if (faultyRow || rows.length > maxRows) {
        parser.abort();
      }
    },
  });
  return { rows, faultyRow };
}

function readRows(body: string, delimiter: string, maxRows: number) {
  const quoted = closeUpQuotes(body, delimiter);
  const { rows, faultyRow } = splitRows(quoted, { delimiter }, maxRows);
  if (!faultyRow) {
    return rows;
  }
  if (delimiter === TAB) {
    // These quotes are the user's own: Quizlet adds none.
    return splitRows(body, { delimiter, fastMode: true }, maxRows).rows;
  }
  throw new FileRefusal(
    `Row ${faultyRow} has a quotation mark that isn't closed at the end of its cell. Mend it, or use tabs.`,
  );
}

/** The commonest number of cells, or the smaller of two as common. */
function usualWidth(rows: string[][]) {
  const counts = new Map<number, number>();
  for (const { length } of rows) {
    counts.set(length, (counts.get(length) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0]?.[0] ?? 0;
}

/** Quizlet and people leave the commas within a side unquoted. Those of prose are put back; any others make the row unclear. */
function evenOut(rows: TableRow[], separator: string): TableRow[] {
  const split = rows.map(row => row.cells).filter(cells => cells.length > 1);
  const rejoined = usualWidth(
    split.map(cells => rejoinProse(cells, separator)),
  );
  const width = rejoined > 1 ? rejoined : usualWidth(split);
  return rows.map(row => {
    if (!row.cells.slice(width).some(cell => cell.trim())) {
      return row;
    }
    const cells = rejoinProse(row.cells, separator);
    return cells.length === width
      ? { ...row, cells }
      : { ...row, isUnclear: true };
  });
}

/** Reads no further than one row past `maxRows`. */
export function parseTable(text: string, maxRows: number): Table {
  const { directives, body: lines } = splitPreamble(
    text.replace(/\r\r?\n|\r/g, '\n').replace(MARKDOWN_LINE, ''),
  );
  const named = separatorNamed(directives.get('separator') ?? '');
  const body = named ? lines : breakSingleLine(lines);
  const separator = findSeparator(body, named);
  const rows = readRows(body, separator, maxRows);
  const isStrict = separator === named || separator === TAB;
  return { directives, rows: isStrict ? rows : evenOut(rows, separator) };
}
