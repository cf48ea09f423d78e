import { Parser } from 'htmlparser2';

const SOUND = /\[(sound|\/?anki):[^\]]{0,500}\]/g;
/** An innermost `{{c1::answer::hint}}`. */
const CLOZE = /\{\{c[\d,]+::((?:(?!\{\{|\}\}|::)[^])*)(?:::([^{}]*))?\}\}/g;

const BLOCKS = 'br|div|p|li|tr|hr|h[1-6]';
const BLOCK = new RegExp(`^(${BLOCKS})$`);
const UNSEEN = /^(script|style|rt|rp)$/;
/** Only well-known tags and entities give HTML away, so that "give <sb> a hand" survives. */
const HTML = new RegExp(
  `</?(${BLOCKS}|[abiu]|em|strong|span|font|img|su[bp]|[ou]l|ruby|script|style)(\\s[^<>]*)?/?>|&#?\\w+;`,
  'i',
);

function textOfHtml(html: string) {
  let text = '';
  let unseenDepth = 0;
  const cross = (tag: string, step: number) => {
    unseenDepth += UNSEEN.test(tag) ? step : 0;
    text += BLOCK.test(tag) ? '\n' : '';
  };
  new Parser({
    onopentagname: tag => cross(tag, 1),
    onclosetag: tag => cross(tag, -1),
    ontext(piece) {
      text += unseenDepth > 0 ? '' : piece;
    },
  }).end(html);
  return text;
}

function replaceClozes(
  text: string,
  by: (answer: string, hint?: string) => string,
): string {
  const next = text.replace(CLOZE, (_, answer, hint) => by(answer, hint));
  return next === text ? text : replaceClozes(next, by);
}

/** A cell as Anki asks it, with a gap or its hint for each cloze. */
export const withGaps = (cell: string) =>
  replaceClozes(cell, (_, hint) => `[${hint || '…'}]`);

/** A cell as plain text: no HTML, sound or cloze marks, and no spare white space. */
export function withoutMarkup(cell: string) {
  const text = replaceClozes(cell, answer => answer).replace(SOUND, '');
  return (HTML.test(text) ? textOfHtml(text) : text)
    .replace(/\s+/g, gap => (gap.includes('\n') ? '\n' : ' '))
    .trim()
    .normalize('NFC');
}
