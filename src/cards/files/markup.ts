import { Parser } from 'htmlparser2';

const SOUND = /\[(sound|\/?anki):[^\]]{0,500}\]/g;
/** An innermost `{{c1::answer::hint}}`. */
const CLOZE = /\{\{c[\d,]+::((?:(?!\{\{|\}\}|::)[^])*)(?:::[^{}]*)?\}\}/g;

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

function fillClozes(text: string): string {
  const filled = text.replace(CLOZE, '$1');
  return filled === text ? text : fillClozes(filled);
}

/** A cell as plain text: no HTML, sound or cloze marks, and no spare white space. */
export function plainText(cell: string) {
  const text = fillClozes(cell).replace(SOUND, '');
  return (HTML.test(text) ? textOfHtml(text) : text)
    .replace(/\s+/g, gap => (gap.includes('\n') ? '\n' : ' '))
    .trim()
    .normalize('NFC');
}
