import { foldCase } from '@wayword/contract/fold';
import { LIMITS } from '@wayword/contract/limits';
import * as z from 'zod';
import { SAME_LANGUAGE } from '../constants/messages';
import type { CardContent } from '../types/card';
import { languagePair } from '../types/fields';
import { deckIdOf } from './decks';

export const MAX_SIDE = 200;

const text = (name: string, max: number) =>
  z.string().trim().max(max, `The ${name} is over ${max} characters`);

const side = (name: string) =>
  text(name, MAX_SIDE).min(1, `The ${name} is required`);

/** What makes a card valid, whether it is typed, added in one tap or imported. */
export const cardForm = languagePair
  .extend({
    front: side('front'),
    back: side('back'),
    frontReading: text('reading', LIMITS.text),
    backReading: text('reading', LIMITS.text),
    sentence: text('sentence', LIMITS.text),
  })
  .refine(card => card.sourceLang !== card.targetLang, {
    path: ['targetLang'],
    message: SAME_LANGUAGE,
  });
export type CardForm = z.infer<typeof cardForm>;

export const formOf = (card: CardContent): CardForm => ({
  sourceLang: card.sourceLang,
  targetLang: card.targetLang,
  front: card.front,
  back: card.back,
  frontReading: card.frontReading ?? '',
  backReading: card.backReading ?? '',
  sentence: card.sentence ?? '',
});

export const contentOf = (form: CardForm): CardContent => ({
  ...form,
  frontReading: form.frontReading || undefined,
  backReading: form.backReading || undefined,
  sentence: form.sentence || undefined,
});

/** `before` as the form changed it. A reading that was left alone while its text changed would mislead, so it goes. */
export function applyForm(before: CardContent, form: CardForm): CardContent {
  const readingOf = (name: 'front' | 'back') =>
    form[name] !== before[name].trim() &&
    form[`${name}Reading`] === before[`${name}Reading`]
      ? ''
      : form[`${name}Reading`];
  return {
    ...contentOf({
      ...form,
      frontReading: readingOf('front'),
      backReading: readingOf('back'),
    }),
    translationId: before.translationId,
  };
}

/** Equal for duplicates: cards of one pair whose fronts differ at most in case. */
export const frontKey = (card: CardContent) =>
  `${deckIdOf(card)} ${foldCase(card.front, card.sourceLang)}`;

/** New content for a duplicate, which keeps what it had and the newcomer lacks. */
export const updateOf = (old: CardContent, next: CardContent): CardContent => ({
  ...next,
  sentence: next.sentence ?? old.sentence,
  translationId: next.translationId ?? old.translationId,
  frontReading: next.frontReading ?? old.frontReading,
  backReading:
    next.backReading ?? (next.back === old.back ? old.backReading : undefined),
});
