import { createSelector, nanoid } from '@reduxjs/toolkit';
import { AUTO, type LanguageCode } from '@wayword/contract/languages';
import { LIMITS } from '@wayword/contract/limits';
import type { Origin } from '../types/translation';
import { setPair } from './composer';
import { dictate } from './dictation';
import { reportFailure } from './failures';
import { limitText } from './limitText';
import { selectOtherLanguage } from './settings';
import {
  turnAdded,
  turnChanged,
  turnDrafted,
  turnsCleared,
  type Side,
  type Turn,
} from './slices/faceToFace';
import { selectHasVoice, speakUnprompted, stopSpeaking } from './speech';
import { translateAndRecord } from './translation';
import type { AppThunk, RootState } from './types';

const TURN_TASK = 'faceToFace';
const ACROSS = { near: 'far', far: 'near' } as const;

/** The pair on Translate, made into two different, named languages. */
export const selectSideLanguages = createSelector(
  (state: RootState) => {
    const { source, target } = state.settings;
    return source === AUTO || source === target
      ? selectOtherLanguage(state, target)
      : source;
  },
  (state: RootState) => state.settings.target,
  (near, far): Record<Side, LanguageCode> => ({ near, far }),
);

/** One turn at a time, so that no translation is spoken over the next speaker. */
export const selectCanTakeTurn = ({
  status,
  dictation,
  faceToFace,
}: RootState) =>
  status.isOnline &&
  !dictation.current &&
  faceToFace.turns.every(turn => turn.status !== 'translating');

/** The latest translation, if the phone has no voice to speak it. */
export function selectUnspokenTranslation(state: RootState) {
  const turn = state.faceToFace.turns.at(-1);
  return turn?.status === 'done' && !selectHasVoice(state, turn.targetLang)
    ? turn.translatedText
    : undefined;
}

/** Choosing the other side's language swaps the two. */
export const chooseSideLanguage =
  (side: Side, lang: LanguageCode): AppThunk =>
  (dispatch, getState) => {
    const languages = { ...selectSideLanguages(getState()) };
    if (languages[ACROSS[side]] === lang) {
      languages[ACROSS[side]] = languages[side];
    }
    languages[side] = lang;
    dispatch(setPair({ source: languages.near, target: languages.far }));
  };

/** Translates a new or failed turn, then records and speaks it. */
export const translateTurn =
  (turn: Turn): AppThunk<Promise<void>> =>
  async (dispatch, _, { tasks }) => {
    const signal = tasks.begin(TURN_TASK);
    const show = (status: Turn['status'], translatedText = '') =>
      dispatch(turnChanged({ ...turn, status, translatedText }));
    const { sourceText: text, sourceLang: source, targetLang: target } = turn;
    show('translating');
    try {
      const result = await dispatch(
        translateAndRecord(
          { text, source, target, origin: turn.origin },
          { signal, onProgress: soFar => show('translating', soFar.text) },
        ),
      );
      const translatedText = result?.translatedText ?? text;
      show('done', translatedText);
      dispatch(speakUnprompted(translatedText, target));
    } catch (error) {
      show('failed');
      dispatch(reportFailure(error));
    }
  };

const takeTurn =
  (side: Side, text: string, origin: Origin): AppThunk =>
  (dispatch, getState) => {
    const languages = selectSideLanguages(getState());
    const turn: Turn = {
      id: nanoid(),
      status: 'translating',
      sourceText: text.trim(),
      translatedText: '',
      sourceLang: languages[side],
      targetLang: languages[ACROSS[side]],
      origin,
    };
    dispatch(turnAdded(turn));
    dispatch(translateTurn(turn));
  };

export const talk =
  (side: Side): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const lang = selectSideLanguages(getState())[side];
    const text = await dispatch(dictate(side, lang));
    if (text) {
      dispatch(takeTurn(side, text, 'voice'));
    }
  };

export const editTurnDraft =
  (side: Side, typed: string): AppThunk =>
  (dispatch, getState) => {
    const before = getState().faceToFace.drafts[side];
    const text = dispatch(limitText(before, typed, LIMITS.text));
    dispatch(turnDrafted({ side, text }));
  };

export const sendTurnDraft =
  (side: Side): AppThunk =>
  (dispatch, getState) => {
    dispatch(takeTurn(side, getState().faceToFace.drafts[side], 'text'));
    dispatch(turnDrafted({ side, text: '' }));
  };

/** Ends the speech and the translation under way. An unfinished turn can be retried. */
export const hushConversation =
  (): AppThunk =>
  (dispatch, _, { tasks }) => {
    tasks.cancel(TURN_TASK);
    dispatch(stopSpeaking());
  };

export const clearConversation = (): AppThunk => dispatch => {
  dispatch(hushConversation());
  dispatch(turnsCleared());
};
