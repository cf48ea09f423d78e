import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { endOfDay } from 'date-fns/endOfDay';
import type { Schedule } from '../types/card';

export const RATINGS = ['Again', 'Hard', 'Good'] as const;
export type Rating = (typeof RATINGS)[number];

export const AGAIN_MINUTES = 10;
const FIRST_EASE = 2.5;
const MIN_EASE = 1.3;
const EASE_LOST = { Again: 0.2, Hard: 0.15, Good: 0 };
/** A century, which keeps every due date storable. */
const MAX_INTERVAL = 36_500;

export const firstSchedule = (now: Date): Schedule => ({
  ease: FIRST_EASE,
  intervalDays: 0,
  dueAt: now.toISOString(),
  reviewCount: 0,
});

export const scheduleOf = (card: Schedule): Schedule => ({
  ease: card.ease,
  intervalDays: card.intervalDays,
  dueAt: card.dueAt,
  reviewCount: card.reviewCount,
  scheduledAt: card.scheduledAt,
});

export function nextInterval({ intervalDays, ease }: Schedule, rating: Rating) {
  const days = {
    Again: 0,
    Hard: Math.max(1, Math.round(intervalDays * 1.2)),
    Good: intervalDays === 0 ? 1 : Math.round(intervalDays * ease),
  };
  return Math.min(days[rating], MAX_INTERVAL);
}

/** Simplified SM-2. Days are calendar days in the local zone, so a clock change moves no card. */
export function reschedule(
  card: Schedule,
  rating: Rating,
  now: Date,
): Schedule {
  const intervalDays = nextInterval(card, rating);
  const ease = Math.round((card.ease - EASE_LOST[rating]) * 100) / 100;
  const due =
    rating === 'Again'
      ? addMinutes(now, AGAIN_MINUTES)
      : addDays(now, intervalDays);
  return {
    ease: Math.max(MIN_EASE, ease),
    intervalDays,
    dueAt: due.toISOString(),
    reviewCount: card.reviewCount + 1,
    scheduledAt: now.toISOString(),
  };
}

/** Cards that are known already come up at about 20 a day, over 4 to 12 weeks. */
export const weeksToSpread = (count: number) =>
  Math.min(12, Math.max(4, Math.ceil(count / 20 / 7)));

/** The schedule for the card at `index` of `count` that the user already knows. */
export function knownSchedule(index: number, count: number, now: Date) {
  const days = 1 + Math.floor((index * weeksToSpread(count) * 7) / count);
  return {
    ...firstSchedule(addDays(now, days)),
    intervalDays: Math.max(7, days),
  };
}

export const isNew = (card: Schedule) =>
  card.reviewCount === 0 && card.intervalDays === 0;

/** Good rounds such a card's interval back to one day for ever. */
export const isDifficult = (card: Schedule) =>
  card.intervalDays <= 1 && card.ease < 1.5;

/** A card with an interval is due for the whole of its day, and a new one whatever the clock says. */
export function dueCards<T extends Schedule>(cards: readonly T[], now: Date) {
  const moment = now.toISOString();
  const tonight = endOfDay(now).toISOString();
  return cards.filter(
    card =>
      isNew(card) || card.dueAt <= (card.intervalDays > 0 ? tonight : moment),
  );
}
