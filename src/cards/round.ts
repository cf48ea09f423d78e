import type { Card } from '../types/card';
import { earliestFirst } from '../types/fields';
import { sample } from './sample';
import { dueCards, isNew } from './schedule';

const ROUND_SIZE = 20;

const reviewsThenLongestDue = (a: Card, b: Card) =>
  Number(isNew(a)) - Number(isNew(b)) || earliestFirst('dueAt')(a, b);

/** The cards to study next. With none due, it is free practice, which reschedules nothing. */
export function planRound(cards: Card[], now: Date, random: () => number) {
  const due = dueCards(cards, now);
  const isPractice = due.length === 0;
  const chosen = isPractice
    ? sample(cards, ROUND_SIZE, random)
    : due.sort(reviewsThenLongestDue).slice(0, ROUND_SIZE);
  return { cardIds: chosen.map(card => card.id), isPractice };
}
