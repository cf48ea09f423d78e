import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { rotate } from '../../../server/src/engines/ocr/box';
import { layOut } from '../../../server/src/engines/ocr/layout/layOut';

/** Lines as they stand in the drawing, where three spaces part two boxes. */
const page = (rows, angle = 0) =>
  rows
    .flatMap((row, index) =>
      [...row.matchAll(/\S+( \S+)*/g)].map(({ 0: text, index: left }) => ({
        text,
        box: {
          ...rotate({ x: (left + text.length / 2) * 10, y: index * 28 }, angle),
          width: text.length * 10,
          height: 22,
          angle,
        },
      })),
    )
    .reverse();
const read = (rows, angle) => layOut(page(rows, angle)).split('\n');

describe('layOut', () => {
  it.each([
    [
      [
        'Guests who arrive after ten must ring the',
        'bell beside the side door.',
      ],
      'Guests who arrive after ten must ring the bell beside the side door.',
    ],
    [
      ['Please show your reser-', 'vation to the driver.'],
      'Please show your reservation to the driver.',
    ],
    [
      ['Willkommen in Baden-', 'Württemberg'],
      'Willkommen in Baden-Württemberg',
    ],
    [
      ['Bitte die Ein-', 'und Ausfahrt freihalten'],
      'Bitte die Ein- und Ausfahrt freihalten',
    ],
    [
      ['Fahrräder bitte nicht vor diesem', 'Schaufenster abstellen.'],
      'Fahrräder bitte nicht vor diesem Schaufenster abstellen.',
    ],
    [
      ['The tower was finished in 1874', 'and restored after the war.'],
      'The tower was finished in 1874 and restored after the war.',
    ],
    [['KEEP THIS GATE', 'CLOSED AT NIGHT.'], 'KEEP THIS GATE CLOSED AT NIGHT.'],
    [['请勿在车厢内', '饮食。'], '请勿在车厢内饮食。'],
  ])('joins the wrapped prose %j', (rows, text) => {
    expect(read(rows)).toEqual([text]);
  });

  it.each([
    [['Tomato soup 4.50', 'Fish pie 9.00']],
    [
      [
        'tomato soup with basil and cream 4.50',
        'fish pie with garden peas and dill 9.00',
      ],
    ],
    [['Grilled salmon with lemon butter', 'Roast chicken with garden herbs']],
    [['bread', 'cheese', 'red wine']],
    [['The pool is closed.', 'Ask at the desk.']],
    [['Before you leave the apartment', '• close all of the windows.']],
    [['Не прислоняться к дверям вагона', 'Do not lean on the doors.']],
  ])('keeps the lines of %j apart', rows => {
    expect(read(rows)).toEqual(rows);
  });

  it.each([0, 0.2, Math.PI / 2, Math.PI])(
    'keeps a dish beside its price at an angle of %f',
    angle => {
      const menu = [
        'Lentil soup          4.50',
        'Fish pie           € 9.00',
        'Tea           1.20   2.00',
      ];
      expect(read(menu, angle)).toEqual([
        'Lentil soup 4.50',
        'Fish pie € 9.00',
        'Tea 1.20 2.00',
      ]);
    },
  );

  it('gives a price to the dish before it, not to the nearer one in the next column', () => {
    expect(
      read([
        'Soup          4.50   Tea        2.00',
        'Stew          8.00   Juice      3.00',
      ]),
    ).toEqual(['Soup 4.50', 'Stew 8.00', 'Tea 2.00', 'Juice 3.00']);
  });

  it('reads two columns one after the other, between their heading and their footer', () => {
    expect(
      read([
        '          Notes For Our Guests',
        '',
        'Breakfast is served    Towels are changed',
        'in the garden room.    every second day.',
        '',
        'Dogs are welcome.      Parking is free.',
        '',
        '          Thank You For Staying',
      ]),
    ).toEqual([
      'Notes For Our Guests',
      'Breakfast is served in the garden room.',
      'Dogs are welcome.',
      'Towels are changed every second day.',
      'Parking is free.',
      'Thank You For Staying',
    ]);
  });

  it('does not take a loose line of justified text for columns', () => {
    expect(
      read([
        'Visitors must all carry',
        'their     own     valid',
        'identification with them.',
      ]),
    ).toEqual([
      'Visitors must all carry their own valid identification with them.',
    ]);
  });

  it('starts a right-to-left page on the right', () => {
    expect(read(['יציאה      כניסה'])).toEqual(['כניסה', 'יציאה']);
    expect(read(['12      شاي', '15     قهوة'])).toEqual(['شاي 12', 'قهوة 15']);
  });

  it('neither loses nor repeats a line, wherever the boxes lie', () => {
    const size = fc.integer({ min: 5, max: 200 });
    const box = fc.record({
      x: fc.nat(500),
      y: fc.nat(500),
      width: size,
      height: size,
      angle: fc.constantFrom(0, 0.1, Math.PI / 2),
    });
    fc.assert(
      fc.property(
        fc.array(fc.tuple(box, fc.constantFrom('Words', '')), {
          maxLength: 30,
          size: 'max',
        }),
        items => {
          const lines = items.map(([at, word], index) => ({
            box: at,
            text: word + index,
          }));
          expect((layOut(lines).match(/\S+/g) ?? []).sort()).toEqual(
            lines.map(line => line.text).sort(),
          );
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});
