import { FileRefusal } from '../../text/fileText';

export const TAB = '\t';

/** What files are tried for, by name. */
const USUAL = { tab: TAB, comma: ',', semicolon: ';', pipe: '|', dash: ' - ' };
/** Anki may name these too. */
const NAMED = new Map(Object.entries({ ...USUAL, colon: ':', space: ' ' }));

/** What people make up, in Quizlet or in their notes: " – ", "=", ": ", "->", "##" and the like. */
const MADE_UP = / [\p{Pd}\p{Sm}:]{1,3} |[-=:#~>]{2,}|: |[=：]/u;
const IN_PROSE = [USUAL.comma, USUAL.semicolon];

const QUOTE_OR_CLOZE = /"[^"]*"|\{\{.*?\}\}/g;
const SAMPLE_LENGTH = 20_000;

/** The separator that a file names, or spells out. */
export const separatorNamed = (name: string) =>
  NAMED.get(name.trim().toLowerCase()) ??
  [...NAMED.values()].find(separator => separator === name);

/** Joins what was split at a comma or semicolon followed by a space: that is how prose has it, and no export does. */
export function rejoinProse(cells: string[], separator: string) {
  const joined: string[] = [];
  for (const cell of cells) {
    const continues =
      joined.length > 0 && IN_PROSE.includes(separator) && /^ +\S/.test(cell);
    joined.push(continues ? joined.pop() + separator + cell : cell);
  }
  return joined;
}

/** Points for each row that it splits: fewest where that may be prose, and most for a tab, which never is. */
function scoreOf(lines: string[], separator: string) {
  const most = separatorNamed(separator) ? 2 : 1.5;
  const pointsFor = (cells: string[]) =>
    separator === TAB
      ? 3
      : Math.min(most, rejoinProse(cells, separator).length);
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
    .replace(QUOTE_OR_CLOZE, 'text')
    .split('\n')
    .filter(line => /[^\s,;]/.test(line));
  // A spreadsheet may have saved the file again with another one.
  if (named && lines.some(line => line.includes(named))) {
    return named;
  }
  const madeUp = new Map(
    lines
      .flatMap(line => MADE_UP.exec(line)?.[0] ?? [])
      .filter(mark => !separatorNamed(mark))
      .map(mark => [`“${mark.trim()}”`, mark]),
  );
  const [best, second] = [...Object.entries(USUAL), ...madeUp]
    .map(([name, separator]) => ({
      name,
      separator,
      score: scoreOf(lines, separator),
    }))
    .sort((a, b) => b.score - a.score);
  if (!best?.score || best.score < lines.length / 2) {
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
