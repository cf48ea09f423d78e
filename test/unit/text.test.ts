import { foldCase, foldForSearch } from '@wayword/contract/fold';
import fc from 'fast-check';
import { wordsToPractise } from '../../src/reading/ownWords';
import { fitEdit } from '../../src/text/fit';
import { adjustmentsOf } from '../../src/text/selection';
import { card } from '../fakes/cards';

describe('an edit past the limit', () => {
  test('loses the end of what was inserted, not of what was there', () => {
    expect(fitEdit('ab-yz', 'ab12345-yz', 7)).toEqual({
      text: 'ab12-yz',
      leftOut: '345',
    });
  });

  test('never cuts through a character', () => {
    expect(fitEdit('', 'hi👩‍👩‍👧', 5)).toEqual({ text: 'hi', leftOut: '👩‍👩‍👧' });
  });

  test('always fits, stays well formed, and accounts for every character', () => {
    const text = fc.string({
      unit: fc.constantFrom('a', 'b', ' ', '😀', '😁', '🈀', '語'),
    });
    fc.assert(
      fc.property(text, text, text, fc.nat(4), (head, inserted, tail, room) => {
        const max = head.length + tail.length + room;
        const after = head + inserted + tail;
        const fitted = fitEdit(head + tail, after, max);
        expect(fitted.text.length).toBeLessThanOrEqual(max);
        expect(fitted.text.isWellFormed()).toBe(true);
        expect(fitted.text.length + fitted.leftOut.length).toBe(after.length);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

test('case folds by the language, and keeps accents', () => {
  expect(['İlaç', 'Işık'].map(word => foldCase(word, 'tr'))).toEqual([
    'ilaç',
    'ışık',
  ]);
  expect(foldCase(' Sí ', 'es')).toBe('sí');
});

test('search ignores accents, but not the marks that make another letter', () => {
  expect(
    ['İlaç', 'Işık', 'Tiếng Việt', 'Đà Nẵng', 'Straße'].map(foldForSearch),
  ).toEqual(['ilac', 'isik', 'tieng viet', 'da nang', 'strasse']);
  expect(foldForSearch('ข้าว')).not.toBe(foldForSearch('ขาว'));
});

test('a wrongly split Chinese word can be adjusted a character at a time', () => {
  const tokens = ['研究生', '命'].map(text => ({ text, isWord: true }));
  expect(
    adjustmentsOf(tokens, { start: 0, end: 4 }, { start: 3, end: 4 }, 'zh'),
  ).toEqual([{ kind: 'add', word: '生', span: { start: 2, end: 4 } }]);
});

test.each([
  ['fa', 'می\u200cخواهم', 'من آب می\u200cخواهم.'],
  ['ca', 'col·legi', 'el col·legi és gran'],
  ['zh', '火车站', '请问最近的火车站在哪里呢'],
])(
  'in %s, a passage practises a word but no sentence',
  (lang, word, sentence) => {
    const cards = [word, sentence].map(back =>
      card(back, back, { targetLang: lang }),
    );
    expect(wordsToPractise(cards, lang, new Date())).toEqual([word]);
  },
);
