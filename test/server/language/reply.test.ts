import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createReply } from '../../../server/src/engines/language/local/reply';

const END = 256;
/** A token is a byte, which splits characters as badly as any model can. */
const bytes = {
  decode: tokens => Buffer.from(tokens).toString(),
  endsReply: token => token === END,
};

function write(text, rules = {}) {
  const pieces = [];
  const reply = createReply(bytes, {
    maxTokens: 1000,
    onText: piece => pieces.push(piece),
    ...rules,
  });
  let generated;
  for (const token of [...Buffer.from(text), END]) {
    generated ??= reply.add(token);
  }
  expect(pieces.join('')).toBe(generated.text);
  return generated;
}

describe('a reply', () => {
  it('streams exactly what comes before the first stop string', () => {
    const textOf = (minLength, maxLength) =>
      fc.string({
        unit: fc.constantFrom('a', '\n', 'é', '駅', '🙂'),
        minLength,
        maxLength,
      });
    fc.assert(
      fc.property(textOf(0, 12), textOf(1, 3), (text, stop) => {
        expect(write(text, { stop: [stop] })).toEqual({
          text: text.split(stop)[0],
          cutOff: false,
        });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('is cut off at its limit, without half a character', () => {
    expect(write('駅はどこ', { maxTokens: 7 })).toEqual({
      text: '駅は',
      cutOff: true,
    });
  });

  it('is whole when its last allowed token is a stop string', () => {
    expect(write('hi\nthere', { maxTokens: 3, stop: ['\n'] })).toEqual({
      text: 'hi',
      cutOff: false,
    });
  });

  it.each(['{"a": ["}"]}', 'true', '125\n'])(
    'ends as soon as %j is whole JSON',
    json => {
      expect(
        write(`${json}\n\n\n`, { jsonSchema: {}, maxTokens: json.length }),
      ).toEqual({
        text: json,
        cutOff: false,
      });
    },
  );
});
