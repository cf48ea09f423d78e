import { localDate } from '../cards/progress';
import { makeQuiz, type QuizQuestion } from '../cards/quiz';
import { planRound } from '../cards/round';
import { reschedule, scheduleOf, type Rating } from '../cards/schedule';
import { selectCard, selectDeck } from './cards';
import { loadRecords, saveRecords, selectTable } from './records';
import { cardReviewed, reviewUndone, roundStarted } from './slices/study';
import type { AppThunk, RootState } from './types';

/** Undefined once the round is over. A card that was deleted meanwhile is passed over. */
export function selectCurrentCard(state: RootState) {
  const { cardIds, reviews } = state.study.round;
  return cardIds
    .filter(id => !reviews.some(review => review.cardId === id))
    .map(id => selectCard(state, id))
    .find(Boolean);
}

function tallyAfter(state: RootState, day: string, change: number) {
  const count = selectTable(state, 'reviews').get(day)?.count ?? 0;
  return { id: day, count: Math.max(0, count + change) };
}

export const startRound =
  (deckId: string | undefined): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(loadRecords('cards', 'reviews'));
    const cards = selectDeck(getState(), deckId);
    dispatch(
      roundStarted({ deckId, ...planRound(cards, new Date(), Math.random) }),
    );
  };

/** Writes one card and one tally, however many cards there are. A second tap on a rated card does nothing. */
export const rateCard =
  (cardId: string, rating: Rating): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const card = selectCurrentCard(state);
    if (card?.id !== cardId) {
      return;
    }
    const now = new Date();
    const day = localDate(now);
    dispatch(cardReviewed({ cardId, rating, day, before: scheduleOf(card) }));
    const cards = state.study.round.isPractice
      ? undefined
      : [{ ...card, ...reschedule(card, rating, now) }];
    dispatch(
      saveRecords({ put: { cards, reviews: [tallyAfter(state, day, 1)] } }),
    );
  };

export const undoRating = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const last = state.study.round.reviews.at(-1);
  if (last) {
    const card = selectCard(state, last.cardId);
    dispatch(reviewUndone());
    dispatch(
      saveRecords({
        put: {
          cards: card && [{ ...card, ...last.before }],
          reviews: [tallyAfter(state, last.day, -1)],
        },
      }),
    );
  }
};

export const drawQuiz =
  (deckId: string | undefined): AppThunk<QuizQuestion[]> =>
  (_, getState) =>
    makeQuiz(selectDeck(getState(), deckId), Math.random);
