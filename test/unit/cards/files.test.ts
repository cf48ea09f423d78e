import { LANGUAGE_CODES } from '@wayword/contract/languages';
import fc from 'fast-check';
import Papa from 'papaparse';
import { frontKey } from '../../../src/cards/content';
import {
  cardFileFormat,
  previewImport,
} from '../../../src/cards/files/cardFile';
import { toAnkiText, toCsv } from '../../../src/cards/files/exports';
import { readFile } from '../../../src/text/fileText';
import { card } from '../../fakes/cards';

const FORMAT = cardFileFormat({ sourceLang: 'en', targetLang: 'es' });
const read = (content, existing = []) =>
  previewImport(readFile(Buffer.from(content), FORMAT), existing);
const sidesIn = content =>
  read(content).cards.map(({ front, back }) => [front, back]);

test.each([
  ['tabs', 'niño\tchild\nsí, claro\tyes; sure'],
  ['quoted commas', 'niño,child\n"sí, claro",yes; sure\n'],
  ['unquoted commas', 'niño,child\nsí, claro,yes; sure\n'],
  ['spaces round quotes', 'niño , child\n "sí, claro" , "yes; sure"\n'],
  [
    'semicolons and CRLF',
    'front;back\r\nniño;child\r\n"sí, claro";"yes; sure"\r\n',
  ],
  ['dashes', 'niño - child\nsí, claro - yes; sure'],
  ...[' – ', '=', ': ', '::', ' -> ', '##'].map(mark => [
    `"${mark}" between the sides`,
    `niño${mark}child\nsí, claro${mark}yes; sure`,
  ]),
  ['its own mark between the cards', 'niño\tchild||sí, claro\tyes; sure||'],
  [
    'a Markdown table',
    '| Term | Meaning |\n|---|:-:|\n| niño | child |\n| sí, claro | yes; sure |',
  ],
  [
    "Anki's comments and rarer headers",
    '# Week 3; revised\n#separator:Semicolon\n#if matches:keep both\n#match scope:notetype\n#columns:Front;Back\nniño;child\nsí, claro;"yes; sure"',
  ],
  ['a byte-order mark', '\uFEFFfront,back\nniño,child\n"sí, claro",yes; sure'],
  [
    'empty rows and columns',
    '\n,,\n,niño,child,\n\n,"sí, claro",yes; sure,\n,,\n',
  ],
  [
    'a title and a header',
    'Week 3, revised\n\nTERM\tDefinition\nniño\tchild\nsí, claro\tyes; sure',
  ],
  [
    'a header in another order',
    'Notes\tBack\tFront\nx\tchild\tniño\ny\tyes; sure\tsí, claro',
  ],
  ['numbered rows', '1\tniño\tchild\n2\tsí, claro\tyes; sure'],
  ["Excel's hint", 'sep=;\nniño;child\nsí, claro;"yes; sure"'],
  ['loose accents', 'nin\u0303o\tchild\nsi\u0301,\u00a0claro\tyes;  sure'],
  [
    "Anki's columns",
    '#separator:Tab\n#html:true\n#guid column:1\n#deck column:2\n"a#1"\tTrip\tniño[sound:n.mp3]\t<b>child</b>\nb2\tHome\t{{c1::sí::yes}},&nbsp;claro\t<div>yes; sure</div>',
  ],
])('a file with %s gives the same cards', (_, text) => {
  expect(sidesIn(text)).toEqual([
    ['niño', 'child'],
    ['sí, claro', 'yes; sure'],
  ]);
  expect(read(text).skipped).toEqual([]);
});

test.each([
  ['give <sb> a hand', 'give <sb> a hand'],
  ['1 < 2 & R&D', '1 < 2 & R&D'],
  ['one<br>two<img src="a.jpg"><style>b{}</style>', 'one\ntwo'],
  ['{{c1::a {{c2::big}} dog::pet}} &lt;3', 'a big dog <3'],
  ['"Stop" he said', '"Stop" he said'],
])('the cell %s becomes %j', (cell, back) => {
  expect(sidesIn(`a\t${cell}\nb\tc`)).toEqual([
    ['a', back],
    ['b', 'c'],
  ]);
});

test.each([
  'cat,gato,Spanish\nword,palabra,Spanish',
  '#deck column:1\nTrip\tcat\tgato\nSpanish\tword\tpalabra',
])('a card that looks like a header stays a card in %j', text => {
  expect(sidesIn(text)).toEqual([
    ['cat', 'gato'],
    ['word', 'palabra'],
  ]);
});

test('a cloze note with no back asks for its gaps', () => {
  expect(
    sidesIn('#separator:tab\n{{c1::Hace}} {{c2::frío::cold}} hoy\t'),
  ).toEqual([['[…] [cold] hoy', 'Hace frío hoy']]);
});

test("Quizlet's semicolons between cards are rows", () => {
  expect(sidesIn('pan,bread;sal,salt;')).toEqual([
    ['pan', 'bread'],
    ['sal', 'salt'],
  ]);
});

test.each([
  [
    'English,French,cat,chat\nGerman,Chinese (Traditional),Hund,狗',
    ['en fr', 'de zh-Hant'],
  ],
  [
    'Englisch,Deutsch,dog,Hund\nChinesisch (traditionell),Französisch,貓,chat',
    ['en de', 'zh-Hant fr'],
  ],
  ['英語,日本語,dog,犬', ['en ja']],
  ['Deutsch;french\nHund;chien', ['de fr']],
  ['Spanish,Meaning\nperro,dog', ['es en']],
  ['English,Elvish,cat,miog\nEnglish,Elvish,dog,hû', ['en es', 'en es']],
])('the languages in %j give the pairs %j', (text, pairs) => {
  expect(
    read(text).cards.map(each => `${each.sourceLang} ${each.targetLang}`),
  ).toEqual(pairs);
});

test('each skipped row has its number and reason', () => {
  const rows = [
    'cat,gato',
    'dog,',
    '',
    'CAT,minino',
    `${'x'.repeat(201)},y`,
    'run,correr,andar',
    'salt,sal',
  ];
  const { cards, skipped } = read(rows.join('\n'), [card('Salt', 'sal')]);
  expect(cards).toHaveLength(1);
  expect(skipped.map(({ row, reason }) => [row, reason])).toEqual([
    [2, 'The back is required'],
    [4, 'It has the same front as row 1'],
    [5, 'The front is over 200 characters'],
    [6, 'It has an extra separator, so its sides are unclear'],
    [7, 'It is already in your cards'],
  ]);
});

test.each([
  ['Latin-1', Buffer.from('niño,child', 'latin1'), /isn't UTF-8/],
  ['UTF-16', Buffer.from('cat,gato', 'utf16le'), /isn't UTF-8/],
  ['two likely separators', 'a,b;c\nd,e;f', /comma or the semicolon/],
  ['an open quote', 'a,b\nc,"d\ne,f', /Row 2 has a quotation mark/],
  ['one column', 'cat\ndog', /No cards found/],
  [
    'one column with a stray comma',
    'cat\ndog\nyes, please\nsalt\nsun',
    /No cards found/,
  ],
  ['a separator that words hold too', 'a-b\nc-d\ne-f, g', /No cards found/],
  ['nothing', '', /No cards found/],
  ['only a header', 'front,back\n', /only a header/],
  ['too many rows', 'a\tb\n'.repeat(50_001), /over 50,000 rows/],
  ['too many bytes', Buffer.alloc(10 * 1024 * 1024 + 1), /10 MB/],
])('a file of %s is refused with the cause', (_, content, message) => {
  expect(() => read(content)).toThrow(message);
});

describe('exports', () => {
  const text = fc
    .array(
      fc.constantFrom(
        ...'aé猫ب =+-@\'",;#|\t\n',
        '<b>',
        '&amp;',
        '[sound:a]',
        '{{c1::a}}',
        'English',
      ),
      { minLength: 1, maxLength: 6 },
    )
    .map(pieces => pieces.join('').trim())
    .filter(Boolean);
  const cards = fc.uniqueArray(
    fc
      .record(
        {
          front: text,
          back: text,
          sourceLang: fc.constantFrom(...LANGUAGE_CODES),
          targetLang: fc.constantFrom(...LANGUAGE_CODES),
          sentence: text,
          backReading: text,
        },
        { requiredKeys: ['front', 'back', 'sourceLang', 'targetLang'] },
      )
      .filter(each => each.sourceLang !== each.targetLang),
    { minLength: 1, selector: frontKey },
  );

  test.each([toCsv, toAnkiText])(
    '%p then import gives the same cards',
    write => {
      fc.assert(
        fc.property(cards, all => {
          expect(read(write(all))).toEqual({ cards: all, skipped: [] });
        }),
        { seed: 5, numRuns: 300 },
      );
    },
  );

  test('no CSV cell starts a formula', () => {
    fc.assert(
      fc.property(cards, all => {
        const cells = Papa.parse(toCsv(all), { delimiter: ',' }).data.flat();
        expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
      }),
      { seed: 5 },
    );
  });
});
