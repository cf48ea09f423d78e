import type { Card } from '../types/card';
import type { LanguagePair } from '../types/fields';

/** The cards of one language pair. */
export interface Deck extends LanguagePair {
  id: string;
  cards: Card[];
}

export const deckIdOf = ({ sourceLang, targetLang }: LanguagePair) =>
  `${sourceLang}>${targetLang}`;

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
