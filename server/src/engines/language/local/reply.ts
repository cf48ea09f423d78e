import type { Token } from 'node-llama-cpp';
import type { Generated, Generation } from '../../types';
import type { Vocabulary } from './vocabulary';

type Rules = Pick<Generation, 'maxTokens' | 'stop' | 'jsonSchema' | 'onText'>;

/** What the first bytes of a character decode to until the rest arrive. */
const HALF_CHARACTER = /\uFFFD$/;

/** How many characters at the end of `text` could be the start of `stop`. */
function overlap(text: string, stop: string) {
  let length = stop.length - 1;
  while (length > 0 && !text.endsWith(stop.slice(0, length))) {
    length--;
  }
  return length;
}

function isWholeJson(text: string) {
  try {
    JSON.parse(text);
    // A number may have more digits to come.
    return !/\d$/.test(text);
  } catch {
    return false;
  }
}

/** Turns tokens into streamed text that never holds half a character or part of a stop string. */
export function createReply(
  vocabulary: Pick<Vocabulary, 'decode' | 'endsReply'>,
  { maxTokens, stop = [], jsonSchema, onText }: Rules,
) {
  const tokens: Token[] = [];
  /** The tokens up to the last one that ended on a whole character. */
  let whole = { count: 0, text: '' };
  let text = '';
  let sent = 0;

  function decode(token: Token) {
    tokens.push(token);
    const tail = vocabulary.decode(
      tokens.slice(whole.count),
      tokens.slice(0, whole.count),
    );
    text = whole.text + tail.replace(HALF_CHARACTER, '');
    if (!HALF_CHARACTER.test(tail)) {
      whole = { count: tokens.length, text };
    }
  }

  function sendUpTo(end: number) {
    if (end > sent) {
      onText?.(text.slice(sent, end));
      sent = end;
    }
  }

  function finish(end: number, cutOff: boolean): Generated {
    sendUpTo(end);
    return { text: text.slice(0, end), cutOff };
  }

  /** Gives the finished reply once `token` has ended it. */
  function add(token: Token): Generated | undefined {
    if (vocabulary.endsReply(token)) {
      return finish(text.length, false);
    }
    decode(token);
    // The grammar would go on with line breaks for as long as the model likes.
    if (jsonSchema && isWholeJson(text)) {
      return finish(text.length, false);
    }
    const stops = stop
      .map(one => text.indexOf(one, sent))
      .filter(at => at >= 0);
    if (stops.length > 0) {
      return finish(Math.min(...stops), false);
    }
    if (tokens.length >= maxTokens) {
      return finish(text.length, true);
    }
    sendUpTo(text.length - Math.max(0, ...stop.map(one => overlap(text, one))));
    return undefined;
  }

  return { tokens, add };
}
