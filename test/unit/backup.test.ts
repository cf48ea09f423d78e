import fc from 'fast-check';
import { mergeRecords } from '../../src/backup/merge';
import { frontKey } from '../../src/cards/content';
import { card } from '../fakes/cards';

const on = day => `2027-03-0${day}T09:00:00.000Z`;
const ratedOn = (day, intervalDays) => ({
  scheduledAt: on(day),
  intervalDays,
  reviewCount: 1,
});

/** The records of a kind after a restore. */
function restored(kind, mine, theirs) {
  const put = mergeRecords({ [kind]: mine }, { [kind]: theirs })[kind];
  return [...new Map([...mine, ...put].map(each => [each.id, each])).values()];
}

test('the later wording and the later progress both survive, from either side', () => {
  const edited = card('cat', 'el gato', {
    ...ratedOn(2, 30),
    updatedAt: on(5),
  });
  const lapsed = card('cat', 'gato', ratedOn(4, 0));
  const both = [{ back: 'el gato', intervalDays: 0, scheduledAt: on(4) }];
  expect(restored('cards', [edited], [lapsed])).toMatchObject(both);
  expect(restored('cards', [lapsed], [edited])).toMatchObject(both);
});

test('a word added again on a new phone gets its old progress, not a twin', () => {
  const again = card('Cat', 'gato', { id: 'new', createdAt: on(9) });
  expect(
    restored('cards', [again], [card('cat', 'gato', ratedOn(3, 8))]),
  ).toMatchObject([{ id: 'new', intervalDays: 8 }]);
});

test('any restore keeps every card and its progress, makes no duplicate, and settles at once', () => {
  const day = fc.integer({ min: 1, max: 9 });
  const phone = fc
    .tuple(
      fc.shuffledSubarray(['a', 'b', 'c', 'd']),
      fc.shuffledSubarray(['1', '2', '3', '4'], { minLength: 4 }),
      fc.array(fc.tuple(day, day), { minLength: 4 }),
    )
    .map(([fronts, ids, days]) =>
      fronts.map((front, index) =>
        card(front, 'x', {
          id: ids[index],
          updatedAt: on(days[index][0]),
          ...ratedOn(days[index][1], 1),
        }),
      ),
    );
  fc.assert(
    fc.property(phone, phone, (mine, theirs) => {
      const after = restored('cards', mine, theirs);
      expect(new Set(after.map(frontKey)).size).toBe(after.length);
      for (const before of [...mine, ...theirs]) {
        const heirs = after.filter(
          each => each.id === before.id || each.front === before.front,
        );
        expect(heirs.some(each => each.scheduledAt >= before.scheduledAt)).toBe(
          true,
        );
      }
      expect(mergeRecords({ cards: after }, { cards: theirs }).cards).toEqual(
        [],
      );
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test("a day's tally is the larger of the two", () => {
  const tallies = counts =>
    counts.map((count, index) => ({ id: `2027-03-0${index + 1}`, count }));
  expect(restored('reviews', tallies([5, 1]), tallies([2, 7, 3]))).toEqual(
    tallies([5, 7, 3]),
  );
});

test('a star on either side stays', () => {
  const record = flags => [{ id: 't', createdAt: on(1), ...flags }];
  const starred = record({ isFavourite: true, inHistory: false });
  const plain = record({ isFavourite: false, inHistory: true });
  const both = record({ isFavourite: true, inHistory: true });
  expect(restored('translations', starred, plain)).toEqual(both);
  expect(restored('translations', plain, starred)).toEqual(both);
});

test('of any other kind, the record that changed last stays', () => {
  const old = [{ id: 'c', title: 'Old', updatedAt: on(1) }];
  const renamed = [{ id: 'c', title: 'New', updatedAt: on(2) }];
  expect(restored('conversations', old, renamed)).toEqual(renamed);
  expect(restored('conversations', renamed, old)).toEqual(renamed);
});
