import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Translation } from '../../types/translation';

/** The half of the phone nearest its owner, and the half nearest the other person. */
export type Side = 'near' | 'far';

export interface Turn extends Pick<
  Translation,
  'sourceText' | 'translatedText' | 'sourceLang' | 'targetLang' | 'origin'
> {
  id: string;
  status: 'translating' | 'done' | 'failed';
}

interface FaceToFaceState {
  turns: Turn[];
  drafts: Record<Side, string>;
  /** Whether the far half faces the other person. */
  isTurned: boolean;
}

const initialState: FaceToFaceState = {
  turns: [],
  drafts: { near: '', far: '' },
  isTurned: false,
};

export const faceToFaceSlice = createSlice({
  name: 'faceToFace',
  initialState,
  reducers: {
    turnAdded(state, { payload }: PayloadAction<Turn>) {
      state.turns.push(payload);
    },
    turnChanged(state, { payload }: PayloadAction<Turn>) {
      state.turns = state.turns.map(turn =>
        turn.id === payload.id ? payload : turn,
      );
    },
    turnsCleared(state) {
      state.turns = [];
    },
    turnDrafted(
      state,
      { payload }: PayloadAction<{ side: Side; text: string }>,
    ) {
      state.drafts[payload.side] = payload.text;
    },
    farHalfTurned(state) {
      state.isTurned = !state.isTurned;
    },
  },
});

export const {
  turnAdded,
  turnChanged,
  turnsCleared,
  turnDrafted,
  farHalfTurned,
} = faceToFaceSlice.actions;
