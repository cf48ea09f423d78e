import fc from 'fast-check';
import { splitIntoChunks } from '../../src/translate/chunks';

const textsOf = (text, lang) =>
  splitIntoChunks(text, lang).map(chunk => chunk.text);

test('450 bytes are one chunk, and 451 are two', () => {
  expect(textsOf('é'.repeat(225))).toHaveLength(1);
  expect(textsOf('é'.repeat(225) + 'a')).toHaveLength(2);
});

test.each([
  [
    'sentences, not abbreviations or ordinals',
    'Herr Dr. Kurz fährt am 9. Juli mit ca. 30 Schülern. ',
    /^Herr.*Schülern\.$/,
  ],
  ['lines', 'Suppe mit Brot 4,50\n', /^Suppe[^]*4,50$/],
  ['clauses', 'wir zahlen 1,50 für den Bus, ', /^wir.*Bus,$/],
  ['Chinese clauses', '我们明天去北京，', /^我们.*北京，$/],
  [
    'spaces, not inside an address',
    'https://example.org/a,b;c?d=e ',
    /^https.*d=e$/,
  ],
  [
    'spaces, not inside a number',
    'a 1 000 000 000 ',
    /^[a1].*(a|000 000 000)$/,
  ],
  [
    'the edge of a number in text without spaces',
    '价1234567890123',
    /^[价1].*(价|0123)$/,
  ],
  ['whole graphemes', '👨‍👩‍👧', /^(👨‍👩‍👧)+$/u],
])('long text is cut at %s', (_, piece, shape) => {
  const chunks = textsOf(piece.repeat(40), 'de');
  expect(chunks.length).toBeGreaterThan(1);
  chunks.forEach(chunk => expect(chunk).toMatch(shape));
});

test('any text gives chunks that fit and that rebuild it', () => {
  const unit = fc.oneof(
    fc.constantFrom(
      ' ',
      '\n',
      '. ',
      ', ',
      '，',
      '。',
      'Word',
      '12',
      'น้ำ',
      '\u0301',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const run = fc
    .tuple(unit, fc.constantFrom(1, 1, 2, 40, 460))
    .map(([piece, count]) => piece.repeat(count));
  fc.assert(
    fc.property(fc.array(run), runs => {
      const text = runs.join('');
      const chunks = splitIntoChunks(text);
      expect(chunks.map(chunk => chunk.text + chunk.gap).join('')).toBe(text);
      for (const chunk of chunks) {
        expect(Buffer.byteLength(chunk.text)).toBeLessThanOrEqual(450);
        expect(chunk.gap.trim()).toBe('');
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});
