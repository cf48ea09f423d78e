import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { countLabel } from '../text/labels';
import type { Schedule } from '../types/card';
import { AGAIN_MINUTES, dueCards, isDifficult, isNew } from './schedule';

const toTenths = (value: number) => Math.round(value * 10) / 10;

export function intervalLabel(days: number) {
  if (days === 0) {
    return `${AGAIN_MINUTES} min`;
  }
  if (days < 60) {
    return countLabel(days, 'day');
  }
  return days < 365
    ? countLabel(Math.round(days / 30.4), 'month')
    : countLabel(toTenths(days / 365), 'year');
}

/** Where a card stands, in a word or two. */
export function standingOf(card: Schedule, now: Date) {
  if (isDifficult(card)) {
    return { label: 'Difficult', tone: 'warning' } as const;
  }
  if (dueCards([card], now).length > 0) {
    return { label: isNew(card) ? 'New' : 'Due', tone: 'accent' } as const;
  }
  const days = card.intervalDays && differenceInCalendarDays(card.dueAt, now);
  return {
    label: ['Soon', 'Tomorrow'][days] ?? `In ${intervalLabel(days)}`,
    tone: 'secondary',
  } as const;
}
