import fc from 'fast-check';
import { makeQuiz } from '../../../src/cards/quiz';
import { sidesOf } from '../../../src/cards/sides';
import { judgeAnswer, markSlips } from '../../../src/cards/typedAnswer';
import { card } from '../../fakes/cards';

const randomness = fc
  .infiniteStream(fc.noBias(fc.nat(999)))
  .map(stream => () => stream.next().value / 1000);
const fold = text => text.trim().toLowerCase();

test('every question has four different choices from its own pair, one of them right', () => {
  const cards = fc
    .array(
      fc.record({
        back: fc.constantFrom(
          'car',
          'Car',
          ' car ',
          'bread',
          'water',
          'salt',
          'milk',
        ),
        sourceLang: fc.constantFrom('fr', 'de'),
      }),
      { maxLength: 24, size: 'max' },
    )
    .map(list => list.map((more, index) => card(`word ${index}`, '', more)));
  fc.assert(
    fc.property(cards, randomness, (all, random) => {
      const backsBeside = one =>
        new Set(
          all
            .filter(other => other.sourceLang === one.sourceLang)
            .map(other => fold(other.back)),
        );
      const askable = all.filter(one => backsBeside(one).size >= 4);
      const quiz = makeQuiz(all, random);
      expect(new Set(quiz.map(question => question.card)).size).toBe(
        Math.min(10, askable.length),
      );
      for (const { card: asked, choices, correctIndex } of quiz) {
        expect(new Set(choices.map(fold)).size).toBe(4);
        expect(choices[correctIndex]).toBe(asked.back);
        expect([...backsBeside(asked)]).toEqual(
          expect.arrayContaining(choices.map(fold)),
        );
      }
    }),
    { seed: 5 },
  );
});

test('the right answer turns up in every position', () => {
  const cards = ['a', 'b', 'c', 'd'].map(text => card(text, text));
  const positions = fc
    .sample(randomness, { seed: 5, numRuns: 10 })
    .flatMap(random => makeQuiz(cards, random).map(each => each.correctIndex));
  expect(new Set(positions)).toEqual(new Set([0, 1, 2, 3]));
});

test.each([
  ['en', 'es', 'es'],
  ['es', 'en', 'es'],
  ['en', 'ja', 'ja'],
  ['ja', 'en', 'ja'],
  ['fr', 'es', 'es'],
])(
  'on a card from %s to %s, an English speaker hears and types %s',
  (sourceLang, targetLang, foreign) => {
    const sides = mode =>
      sidesOf(card('a', 'b', { sourceLang, targetLang }), mode, {
        nativeLang: 'en',
        learningLang: 'es',
      });
    expect(sides('listening').prompt.lang).toBe(foreign);
    expect(sides('typing').answer.lang).toBe(foreign);
  },
);

test.each([
  ['dónde está', '¿Dónde está?', 'right'],
  ['donde esta', '¿Dónde está?', 'accents'],
  ['estasión', 'estación', 'near'],
  ['sol', 'sal', 'wrong'],
  ['carro', 'coche; carro (México)', 'right'],
  ['?', 'sal', 'wrong'],
  ['かき', 'かぎ', 'wrong'],
])('typing "%s" for "%s" is %s', (typed, text, verdict) => {
  expect(judgeAnswer(typed, { text, lang: 'es' })).toBe(verdict);
});

test('a reading can be typed in place of its script', () => {
  const side = { text: '谢谢', lang: 'zh', reading: 'xiè xie' };
  expect(judgeAnswer('xièxie', side)).toBe('right');
  expect(judgeAnswer('xiexie', side)).toBe('accents');
});

test('only the missed letters are marked', () => {
  const pieces = markSlips('la estasion', {
    text: '¡La estación!',
    lang: 'es',
  });
  expect(
    pieces
      .map(({ text, isMissed }) => (isMissed ? `[${text}]` : text))
      .join(''),
  ).toBe('¡La esta[c]i[ó]n!');
});
