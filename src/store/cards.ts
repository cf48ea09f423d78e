import { frontKey, updateOf } from '../cards/content';
import { deckIdOf, inDeck } from '../cards/decks';
import { firstSchedule } from '../cards/schedule';
import type { Card, CardContent } from '../types/card';
import { loadRecords, newRecord, saveWithUndo, selectTable } from './records';
import type { AppThunk, RootState } from './types';

export const selectCard = (state: RootState, id: string) =>
  selectTable(state, 'cards').get(id);

export const selectDeck = (state: RootState, deckId: string | undefined) =>
  inDeck([...selectTable(state, 'cards').values()], deckId);

const rewritten = (card: Card, content: CardContent): Card => ({
  ...card,
  ...content,
  updatedAt: new Date().toISOString(),
});

/**
 * Adds a card, or rewrites the card `id` and keeps its schedule. If another
 * card has that front, it saves nothing and gives that card.
 */
export const saveUnlessDuplicate =
  (content: CardContent, id?: string): AppThunk<Promise<Card | undefined>> =>
  async (dispatch, getState) => {
    await dispatch(loadRecords('cards'));
    const key = frontKey(content);
    const duplicate = selectDeck(getState(), deckIdOf(content)).find(
      other => other.id !== id && frontKey(other) === key,
    );
    if (duplicate) {
      return duplicate;
    }
    const old = id ? selectCard(getState(), id) : undefined;
    const card = old
      ? rewritten(old, content)
      : { ...content, ...newRecord(), ...firstSchedule(new Date()) };
    dispatch(
      saveWithUndo(old ? 'Card updated' : 'Added to cards', {
        put: { cards: [card] },
      }),
    );
  };

/** If it was an edit that made the duplicate, the two become one. */
export const updateDuplicate = (
  duplicate: Card,
  content: CardContent,
  editedId?: string,
) =>
  saveWithUndo('Card updated', {
    put: { cards: [rewritten(duplicate, updateOf(duplicate, content))] },
    remove: { cards: editedId ? [editedId] : [] },
  });

export const deleteCard = (id: string) =>
  saveWithUndo('Card deleted', { remove: { cards: [id] } });

export function startAfresh(card: Card) {
  const now = new Date();
  const schedule = { ...firstSchedule(now), scheduledAt: now.toISOString() };
  return saveWithUndo('Card started afresh', {
    put: { cards: [{ ...card, ...schedule }] },
  });
}
