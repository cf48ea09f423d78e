import { scriptsIn } from '@wayword/contract/scripts';
import { intersection } from 'es-toolkit';
import {
  gapBetween,
  heightOf,
  middleOf,
  sizeRatio,
  widthOf,
  type Placed,
} from './rect';

const UNSPACED =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}！-～]/u;
const SENTENCE_END = /\p{Sentence_Terminal}["'\p{Pi}\p{Pf}\p{Pe}]*$/u;
const ENDS_IN_FIGURE =
  /\p{N}[.,-]*\s?(\p{Sc}|\p{Lu}{2,3}|[円元원]|zł|Kč|kr|Ft|lei|руб|грн|บาท|đ)?$/u;
const HYPHENATED = /\p{L}-$/u;
const LIST_ITEM = /^([-–•·*※→>]|\p{N}{1,2}[.)、](?!\p{N}))/u;
/** After these a hyphen stands for a whole word, as in "pre- and post-war". */
const CONJUNCTION = /^(and|or|und|oder|och|og|eller)\s/;
/** In line heights. A sign's short lines are seldom prose. */
const PROSE_WIDTH = 11;

const isJustBelow = (above: Placed, row: Placed) =>
  gapBetween(above, row) < 0 &&
  sizeRatio(above, row) < 1.5 &&
  middleOf(row) > middleOf(above) &&
  row.top - above.bottom < heightOf(above) * 1.1;

/** Whether the row's first word had no room on the line above. */
function wasPushedDown(above: Placed, row: Placed, block: Placed[]) {
  const firstWord = UNSPACED.test(row.text[0]!)
    ? 2
    : row.text.split(' ')[0]!.length + 1;
  const needed = (widthOf(row) * firstWord) / row.text.length;
  return widthOf(above) + needed > Math.max(...block.map(widthOf)) * 0.85;
}

/** Whether the row, or full lines after it, lead to the end of a sentence. */
function reachesStop(row: Placed, block: Placed[]): boolean {
  const next = block[block.indexOf(row) + 1];
  return (
    SENTENCE_END.test(row.text) ||
    (!!next && wasPushedDown(row, next, block) && reachesStop(next, block))
  );
}

function continues(above: Placed, row: Placed, block: Placed[]) {
  if (HYPHENATED.test(above.text) && /^\p{L}/u.test(row.text)) {
    return true;
  }
  const isWide = widthOf(above) > heightOf(above) * PROSE_WIDTH;
  const endsAsSentence = reachesStop(row, block);
  const prices = block.filter(({ text }) => ENDS_IN_FIGURE.test(text));
  const isPriceList =
    prices.length * 3 > block.length && (prices.length > 1 || !endsAsSentence);
  if (
    SENTENCE_END.test(above.text) ||
    /[:：]$/.test(above.text) ||
    LIST_ITEM.test(row.text) ||
    (isPriceList && (prices.includes(above) || !/^\p{Ll}/u.test(row.text))) ||
    !wasPushedDown(above, row, block)
  ) {
    return false;
  }
  if (/^\P{L}*\p{Ll}/u.test(row.text)) {
    // A list may be all in lower case, but then its first item is too.
    return isWide || endsAsSentence || !/^\p{Ll}/u.test(block[0]!.text);
  }
  const isCapitalised =
    /^\p{Lu}/u.test(row.text) && /\p{Ll}/u.test(above.text + row.text);
  return isCapitalised ? isWide && endsAsSentence : isWide || endsAsSentence;
}

function joinWrapped(text: string, next: string) {
  if (HYPHENATED.test(text) && !CONJUNCTION.test(next)) {
    // A change of case marks a hyphen that belongs there, as in "Baden-Württemberg".
    const isBroken = /\p{Ll}-$/u.test(text) === /^\p{Ll}/u.test(next);
    return (isBroken ? text.slice(0, -1) : text) + next;
  }
  const isUnspaced = UNSPACED.test(text.at(-1)!) && UNSPACED.test(next[0]!);
  return text + (isUnspaced ? '' : ' ') + next;
}

/** One string for each run of wrapped prose, and one for every other row. */
export function joinParagraphs(rows: Placed[]): string[] {
  const blocks: Placed[][] = [];
  for (const row of rows) {
    const block = blocks.at(-1);
    if (
      block &&
      isJustBelow(block.at(-1)!, row) &&
      shareScript(block.at(-1)!, row)
    ) {
      block.push(row);
    } else {
      blocks.push([row]);
    }
  }

  const paragraphs: string[] = [];
  for (const block of blocks) {
    block.forEach((row, index) => {
      const isWrapped = index > 0 && continues(block[index - 1]!, row, block);
      paragraphs.push(
        isWrapped ? joinWrapped(paragraphs.pop()!, row.text) : row.text,
      );
    });
  }
  return paragraphs;
}

/** A line in another script is a translation, not the rest of the sentence. */
function shareScript(a: Placed, b: Placed) {
  const scriptsOf = ({ text }: Placed) =>
    scriptsIn(text).map(script => (script === 'Kana' ? 'Han' : script));
  return intersection(scriptsOf(a), scriptsOf(b)).length > 0;
}
