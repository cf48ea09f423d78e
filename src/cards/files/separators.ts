import { FileRefusal } from '../../text/fileText';

export const TAB = '\t';

/** What files are tried for, by name. */
const USUAL = { tab: TAB, comma: ',', semicolon: ';', pipe: '|', dash: ' - ' };
/** Anki may name these too. */
const NAMED = new Map(Object.entries({ ...USUAL, colon: ':', space: ' ' }));

const SAMPLE_LENGTH = 20_000;

/** The separator that a file names, or spells out. */
export const separatorNamed = (name: string) =>
  NAMED.get(name.trim().toLowerCase()) ??
  [...NAMED.values()].find(separator => separator === name);

/** Joins what was split at a separator followed by a space: that is how prose has it, and no export does. */
export function rejoinProse(cells: string[], separator: string) {
  const joined: string[] = [];
  for (const cell of cells) {
    const continues = joined.length > 0 && /^ +\S/.test(cell);
    joined.push(continues ? joined.pop() + separator + cell : cell);
  }
  return joined;
}

/** Points for each row that it splits: more where that can't be prose, and most for a tab, which never is. */
function scoreOf(lines: string[], separator: string) {
  const pointsFor = (cells: string[]) =>
    separator === TAB ? 3 : Math.min(2, rejoinProse(cells, separator).length);
  return lines
    .map(line => line.split(separator))
    .filter(cells => cells.filter(cell => cell.trim()).length > 1)
    .reduce((sum, cells) => sum + pointsFor(cells), 0);
}

/** Papa Parse's own guess prefers more columns, so it splits "run;correr, andar" at the comma, and it never admits doubt. */
export function findSeparator(text: string, named: string | undefined) {
  const lines = text
    .trimStart()
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"]*"/g, 'quoted')
    .split('\n')
    .filter(line => /[^\s,;]/.test(line));
  // A spreadsheet may have saved the file again with another one.
  if (named && scoreOf(lines, named) > 0) {
    return named;
  }
  const [best, second] = Object.entries(USUAL)
    .map(([name, separator]) => ({
      name,
      separator,
      score: scoreOf(lines, separator),
    }))
    .sort((a, b) => b.score - a.score);
  if (!best?.score || best.score < lines.length / 3) {
    throw new FileRefusal(
      'No cards found. Each row needs a front and a back, with a tab, comma or semicolon between them.',
    );
  }
  if (best.score === second?.score) {
    throw new FileRefusal(
      `Either the ${best.name} or the ${second.name} could be the separator between front and back. Use tabs, or put quotes round each side.`,
    );
  }
  return best.separator;
}
