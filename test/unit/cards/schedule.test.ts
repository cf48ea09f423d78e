import { execFileSync } from 'node:child_process';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import fc from 'fast-check';
import { comingCards, streakOf } from '../../../src/cards/progress';
import { planRound } from '../../../src/cards/round';
import {
  dueCards,
  isDifficult,
  knownSchedule,
  RATINGS,
  reschedule,
} from '../../../src/cards/schedule';
import { cardSchema } from '../../../src/types/card';
import { card, numberedCards } from '../../fakes/cards';

const NOW = new Date(2027, 2, 10, 12);

test.each([
  [0, 2.5, 'Good', 1, 2.5],
  [1, 2.5, 'Good', 3, 2.5],
  [10, 2.35, 'Good', 24, 2.35],
  [0, 2.5, 'Hard', 1, 2.35],
  [8, 1.4, 'Hard', 10, 1.3],
  [30, 2.3, 'Again', 0, 2.1],
  [30, 1.35, 'Again', 0, 1.3],
])(
  '%i days at ease %d, rated %s, gives %i days at %d',
  (intervalDays, ease, rating, days, nextEase) => {
    expect(
      reschedule(card('a', 'b', { intervalDays, ease }), rating, NOW),
    ).toMatchObject({
      intervalDays: days,
      ease: nextEase,
      reviewCount: 1,
    });
  },
);

test('any run of ratings leaves a storable card that is due when it says', () => {
  const rating = fc.oneof(fc.constantFrom(...RATINGS), {
    arbitrary: fc.constant('Good'),
    weight: 2,
  });
  fc.assert(
    fc.property(fc.array(rating, { maxLength: 60, size: 'max' }), ratings => {
      let current = card('a', 'b');
      for (const each of ratings) {
        const next = { ...current, ...reschedule(current, each, NOW) };
        const due = new Date(next.dueAt);
        const isAgain = each === 'Again';
        expect(cardSchema.parse(next)).toEqual(next);
        expect(next.ease).toBeGreaterThanOrEqual(1.3);
        expect(Number(next.ease.toFixed(2))).toBe(next.ease);
        expect(next.intervalDays).toBeGreaterThanOrEqual(
          isAgain ? 0 : current.intervalDays || 1,
        );
        expect(differenceInCalendarDays(due, NOW)).toBe(next.intervalDays);
        expect(due - NOW === 600_000).toBe(isAgain);
        expect(dueCards([next], NOW)).toEqual([]);
        expect(dueCards([next], due)).toEqual([next]);
        current = next;
      }
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('a card is difficult exactly when Good cannot lengthen its interval', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 4 }),
      fc.integer({ min: 130, max: 170 }),
      (intervalDays, hundredths) => {
        const before = card('a', 'b', { intervalDays, ease: hundredths / 100 });
        const isStuck =
          reschedule(before, 'Good', NOW).intervalDays === intervalDays;
        expect(isDifficult(before)).toBe(isStuck);
      },
    ),
    { seed: 5 },
  );
});

test('clock changes and travel leave a card on its day', () => {
  // Jest can't change the zone of its own process.
  const script = `
    const { dueCards, firstSchedule, reschedule } = require('./src/cards/schedule');
    const good = time => reschedule(firstSchedule(new Date(0)), 'Good', new Date(time));
    process.env.TZ = 'Europe/Madrid';
    const dates = ['2027-03-27T23:30', '2027-10-31T00:30'].map(time =>
      new Date(good(time).dueAt).toLocaleDateString('sv'));
    process.env.TZ = 'Europe/Lisbon';
    const rated = good('2027-02-10T08:00');
    process.env.TZ = 'Asia/Seoul';
    const due = ['2027-02-10T23:00', '2027-02-11T09:00'].map(time =>
      dueCards([rated], new Date(time)).length);
    console.log(JSON.stringify({ dates, due }));`;
  const output = execFileSync(process.execPath, [
    '-r',
    'tsx/cjs',
    '-e',
    script,
  ]);
  expect(JSON.parse(output)).toEqual({
    dates: ['2027-03-28', '2027-11-01'],
    due: [0, 1],
  });
});

test('a new card is due even after the clock is set back', () => {
  expect(dueCards([card('a', 'b')], new Date(2020, 0, 1))).toHaveLength(1);
});

test('a round is 20 cards, the longest-due reviews before any new one', () => {
  const review = (front, day) =>
    card(front, 'x', {
      intervalDays: 3,
      reviewCount: 2,
      dueAt: new Date(2027, 2, day).toISOString(),
    });
  const cards = [
    ...numberedCards(30),
    review('today', 10),
    review('later', 11),
    review('overdue', 5),
  ];
  const { cardIds, isPractice } = planRound(cards, NOW, Math.random);
  expect(isPractice).toBe(false);
  expect(cardIds).toHaveLength(20);
  expect(cardIds.slice(0, 3)).toEqual(['overdue', 'today', 'word 0']);
  expect(comingCards(cards, NOW).map(day => day.count)).toEqual([
    32, 1, 0, 0, 0, 0, 0,
  ]);
});

test.each([
  [56, 28],
  [8400, 84],
])('%i known cards are spread over %i days from tomorrow', (count, span) => {
  const days = Array.from({ length: count }, (_, index) =>
    differenceInCalendarDays(knownSchedule(index, count, NOW).dueAt, NOW),
  );
  expect([days[0], days.at(-1), new Set(days).size]).toEqual([1, span, span]);
});

test.each([
  [{ '08': 1, '09': 4, 10: 2 }, 3],
  [{ '08': 1, '09': 4 }, 2],
  [{ '07': 1, '08': 4 }, 0],
  [{ '08': 1, '09': 0, 10: 2 }, 1],
])('reviews %j make a streak of %i on the 10th', (counts, streak) => {
  const tallies = Object.entries(counts).map(([day, count]) => ({
    id: `2027-03-${day}`,
    count,
  }));
  expect(streakOf(tallies, NOW)).toBe(streak);
});
