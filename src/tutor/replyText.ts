import { lexer, type MarkedToken, type Token } from 'marked';

const MOST_PHRASES = 8;
const QUOTED =
  /\*\*([^*]+)\*\*|\*([^*\s][^*]*)\*|["“«„「`]([^"“”»」`]+)["”“»」`]/g;
/** What follows a phrase when it is its translation: a dash or a bracket. */
const MEANING = /^\s*(?:[-–—=→]\s+(.+)|\(([^)]+)\))/;

export const parseMarkdown = (markdown: string) =>
  lexer(markdown, { gfm: true, breaks: true });

export const textOf = (tokens: Token[]): string =>
  (tokens as MarkedToken[])
    .map(token => {
      switch (token.type) {
        case 'list':
          return token.items.map(item => `\n${textOf(item.tokens)}`).join('');
        case 'table':
          return [token.header, ...token.rows]
            .map(row => `\n${row.map(cell => textOf(cell.tokens)).join(', ')}`)
            .join('');
        case 'heading':
          return `${textOf(token.tokens)}\n`;
        case 'br':
        case 'space':
          return '\n';
        default:
          return 'tokens' in token && token.tokens
            ? textOf(token.tokens)
            : 'text' in token
              ? token.text
              : '';
      }
    })
    .join('');

/** A reply without its Markdown marks, to copy or read aloud. */
export const plainText = (markdown: string) =>
  textOf(parseMarkdown(markdown)).trim();

const bare = (markdown: string) =>
  markdown.replace(/[*`]/g, '').replace(/^[\s"“«„「]+|[\s"”»」]+$/g, '');

/** The phrases that a reply quotes or stresses, each with the translation that follows it. */
export function quotedPhrases(markdown: string) {
  const meanings = new Map<string, string>();
  for (const line of markdown.split('\n')) {
    for (const match of line.matchAll(QUOTED)) {
      const phrase = bare(match[0]);
      const [, dashed, bracketed] =
        MEANING.exec(line.slice(match.index + match[0].length)) ?? [];
      // "Examples:" in bold is a heading.
      if (/[^:]$/.test(phrase) && !meanings.get(phrase)) {
        meanings.set(phrase, bare(dashed ?? bracketed ?? ''));
      }
    }
  }
  const translations = new Set(meanings.values());
  return [...meanings]
    .filter(([phrase]) => !translations.has(phrase))
    .slice(0, MOST_PHRASES)
    .map(([phrase, meaning]) => ({ phrase, meaning }));
}
