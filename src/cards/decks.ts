import type { Card } from '../types/card';
import type { LanguagePair } from '../types/fields';

/** The cards of one language pair. */
export interface Deck extends LanguagePair {
  id: string;
  cards: Card[];
}

export const deckIdOf = ({ sourceLang, targetLang }: LanguagePair) =>
  `${sourceLang}>${targetLang}`;

export const swapped = (pair: LanguagePair): LanguagePair => ({
  sourceLang: pair.targetLang,
  targetLang: pair.sourceLang,
});

/** One deck's cards, or with no deck named, all of them. */
export const inDeck = (cards: Card[], deckId: string | undefined) =>
  deckId ? cards.filter(card => deckIdOf(card) === deckId) : cards;

/** The largest deck comes first. */
export function decksOf(cards: readonly Card[]) {
  const decks = new Map<string, Deck>();
  for (const card of cards) {
    const id = deckIdOf(card);
    const { sourceLang, targetLang } = card;
    const deck = decks.get(id) ?? { id, sourceLang, targetLang, cards: [] };
    deck.cards.push(card);
    decks.set(id, deck);
  }
  return [...decks.values()].sort((a, b) => b.cards.length - a.cards.length);
}
