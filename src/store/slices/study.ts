import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Rating } from '../../cards/schedule';
import type { StudyMode } from '../../cards/sides';
import type { Schedule } from '../../types/card';

/** A rating, with what Undo needs. */
interface Review {
  cardId: string;
  rating: Rating;
  before: Schedule;
  /** The local date that it was counted on. */
  day: string;
}

interface Round {
  /** Undefined for every deck. */
  deckId: string | undefined;
  cardIds: string[];
  /** Free practice reschedules nothing. */
  isPractice: boolean;
  reviews: Review[];
}

interface StudyState {
  mode: StudyMode;
  round: Round;
}

const initialState: StudyState = {
  mode: 'flip',
  round: { deckId: undefined, cardIds: [], isPractice: false, reviews: [] },
};

export const studySlice = createSlice({
  name: 'study',
  initialState,
  reducers: {
    modeChosen(state, { payload }: PayloadAction<StudyMode>) {
      state.mode = payload;
    },
    roundStarted(state, { payload }: PayloadAction<Omit<Round, 'reviews'>>) {
      state.round = { ...payload, reviews: [] };
    },
    cardReviewed(state, { payload }: PayloadAction<Review>) {
      state.round.reviews.push(payload);
    },
    reviewUndone(state) {
      state.round.reviews.pop();
    },
  },
});

export const { modeChosen, roundStarted, cardReviewed, reviewUndone } =
  studySlice.actions;
