import { foldCase } from '@wayword/contract/fold';
import type { Card } from '../types/card';
import { decksOf } from './decks';
import { sample } from './sample';

const CHOICES = 4;
const QUIZ_LENGTH = 10;

export interface QuizQuestion {
  card: Card;
  choices: string[];
  correctIndex: number;
}

const backKey = (card: Card) => foldCase(card.back, card.targetLang);

/** Wrong choices come from the card's own pair, so a pair with under four different backs gives no question. */
export function makeQuiz(cards: Card[], random: () => number): QuizQuestion[] {
  const askable = decksOf(cards).flatMap(deck => {
    const backs = [
      ...new Map(deck.cards.map(card => [backKey(card), card.back])),
    ];
    return backs.length < CHOICES
      ? []
      : deck.cards.map(card => ({ card, backs }));
  });
  return sample(askable, QUIZ_LENGTH, random).map(({ card, backs }) => {
    const wrong = sample(backs, CHOICES, random)
      .filter(([key]) => key !== backKey(card))
      .slice(0, CHOICES - 1)
      .map(([, back]) => back);
    const choices = sample([card.back, ...wrong], CHOICES, random);
    return { card, choices, correctIndex: choices.indexOf(card.back) };
  });
}
