import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import type { Card, ReviewTally } from '../types/card';
import { dueCards } from './schedule';

export interface DayCount {
  day: Date;
  count: number;
}

export const PAST_WEEKS = 4;
export const COMING_DAYS = 7;

export const localDate = (day: Date) =>
  formatISO(day, { representation: 'date' });

const daysFrom = (first: Date, length: number) =>
  Array.from({ length }, (_, index) => addDays(first, index));

function reviewCounter(tallies: readonly ReviewTally[]) {
  const counts = new Map(tallies.map(({ id, count }) => [id, count]));
  return (day: Date) => counts.get(localDate(day)) ?? 0;
}

/** Days in a row with a review. It stands until a whole day has been missed. */
export function streakOf(tallies: readonly ReviewTally[], now: Date) {
  const reviewsOn = reviewCounter(tallies);
  let before = 0;
  while (reviewsOn(addDays(now, -before - 1)) > 0) {
    before++;
  }
  return before + Number(reviewsOn(now) > 0);
}

/** Reviews a day, ending today. */
export function pastReviews(
  tallies: readonly ReviewTally[],
  now: Date,
): DayCount[] {
  const reviewsOn = reviewCounter(tallies);
  const length = PAST_WEEKS * 7;
  return daysFrom(addDays(now, 1 - length), length).map(day => ({
    day,
    count: reviewsOn(day),
  }));
}

/** Cards that fall due on each day from today, which takes the overdue ones too. */
export function comingCards(cards: readonly Card[], now: Date): DayCount[] {
  let counted = 0;
  return daysFrom(now, COMING_DAYS).map(day => {
    const count = dueCards(cards, endOfDay(day)).length - counted;
    counted += count;
    return { day, count };
  });
}
