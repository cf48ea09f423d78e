import { gapIn, splitSentences } from '@wayword/contract/sentences';
import fc from 'fast-check';

describe('splitSentences', () => {
  test.each([
    [
      'en',
      ['Dr. Lee met J. K. Smith in the U.S. Senate.', 'Was it No. 5?', 'Yes!'],
    ],
    [
      'en',
      ['It costs 4.50 at example.org/a.b?c=d today.', '"Why?" she asked.'],
    ],
    ['en', ['She said "Go."', 'We went (by bus).', 'Well...', 'Fine.']],
    ['en', ['hello.', 'how are you?', 'i am fine']],
    ['en', ['Thanks for everything.', 'see you']],
    ['en', ['We were in room 12.', 'It was cold.']],
    ['en', ['1. Soup ..... 4.50']],
    [
      'de',
      ['Prof. Berg kommt am 3. Juni mit ca. 20 Leuten, z. B. Anna.', 'Gut.'],
    ],
    ['es', ['La Sra. Ruiz llegó.', '¿Y Ud. Gómez?']],
    ['fr', ['« Bonjour. »', 'M. Dupont est là ?', 'Oui !']],
    ['ru', ['Это ул. Мира, д. 5.', 'Входите.']],
    ['el', ['Πού είναι;', 'Εδώ.']],
    ['ar', ['أين الفندق؟', 'هنا.']],
    ['hi', ['यह घर है।', 'आइए।']],
    ['ko', ['네.', '알겠어요.']],
    ['zh', ['他说：“你好。”', '再见！']],
    ['ja', ['「行こう。」と言った。', 'はい。']],
  ])('%s: %j', (lang, sentences) => {
    const text = sentences.join(gapIn(lang, ' '));
    expect(splitSentences(text, lang).map(segment => segment.text)).toEqual(
      sentences,
    );
  });

  test('a line break always ends a sentence, and outer white space is kept', () => {
    expect(splitSentences('\n Ask Dr.\r\n\r\ntea  ', 'en')).toEqual([
      { text: '\n Ask Dr.', gap: '\r\n\r\n' },
      { text: 'tea', gap: '  ' },
    ]);
  });

  test('the pieces rebuild any text, and gaps are white space', () => {
    const unit = fc.constantFrom(...'aZ3 \n.?!…"»)。你😀');
    fc.assert(
      fc.property(fc.string({ unit, size: 'medium' }), text => {
        const segments = splitSentences(text);
        expect(segments.map(each => each.text + each.gap).join('')).toBe(text);
        expect(segments.filter(each => !each.text || each.gap.trim())).toEqual(
          [],
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

test.each([
  ['en', '', ' '],
  ['th', ' ', ' '],
  ['zh', ' ', ''],
  ['ja', '  ', ''],
  ['zh', '\n\n', '\n\n'],
])('in %s the gap %j becomes %j', (target, gap, expected) => {
  expect(gapIn(target, gap)).toBe(expected);
});
