import {
  AUTO,
  type LanguageCode,
  type SourceCode,
} from '@wayword/contract/languages';
import { LIMITS } from '@wayword/contract/limits';
import { SAME_LANGUAGE } from '../constants/messages';
import type { Requests } from '../services/backend/types';
import { discardAfter } from '../services/discardAfter';
import { listen } from '../services/listen';
import { listeningLocale } from '../speech/locale';
import { callBackend } from './backend';
import { addToDraft, translateDraft } from './composer';
import { reportFailure } from './failures';
import { noteLanguagesUsed } from './settings';
import {
  dictationChanged,
  dictationEnded,
  dictationStarted,
  microphoneDenied,
  type Dictation,
} from './slices/dictation';
import { hideToast, showToast } from './slices/toast';
import { AUDIO_TASK } from './speech';
import type { AppThunk, RootState } from './types';

/** Cancelling this drops what was heard; cancelling `AUDIO_TASK` only stops the listening. */
const DICTATION_TASK = 'dictation';
const TICK_MS = 200;

const NOTHING_HEARD = {
  message: "Didn't catch that",
  detail: 'Try again, a little closer to the phone.',
};
const NO_MICROPHONE = {
  message: "Couldn't use the microphone",
  detail: 'It may be missing, or in use by another app. You can type instead.',
};

export const selectIsDictating = (state: RootState) =>
  !!state.dictation.current;

/** Listens until Stop, speech or the time limit, and keeps the store up to date meanwhile. */
const listenInTime =
  (lang?: LanguageCode): AppThunk<ReturnType<typeof listen>> =>
  async (dispatch, _, services) => {
    const until = services.tasks.begin(AUDIO_TASK);
    let startedAt: number | undefined;
    let peak = 0;
    const clock = setInterval(() => {
      if (startedAt === undefined || until.aborted) {
        return;
      }
      const seconds = Math.floor((Date.now() - startedAt) / 1000);
      dispatch(dictationChanged({ seconds, level: peak }));
      peak = 0;
      if (seconds >= LIMITS.audioSeconds) {
        dispatch(stopListening());
      }
    }, TICK_MS);
    const locale = lang && listeningLocale(lang, services.deviceLocale);
    return listen(services, locale, {
      until,
      onStart() {
        startedAt = Date.now();
        dispatch(dictationChanged({ phase: 'listening' }));
      },
      onText: text => dispatch(dictationChanged({ text })),
      onLevel: level => (peak = Math.max(peak, level)),
    }).finally(() => clearInterval(clock));
  };

const transcribe =
  (
    request: Requests['transcribe'],
    signal: AbortSignal,
  ): AppThunk<Promise<string>> =>
  async dispatch => {
    dispatch(dictationChanged({ phase: 'transcribing' }));
    const { text, detectedLang } = await dispatch(
      callBackend('transcribe', request, { signal }),
    );
    if (detectedLang && !request.lang) {
      // As a recent language, it wins if the text alone leaves doubt.
      dispatch(noteLanguagesUsed(detectedLang));
    }
    return text.trim();
  };

/** Turns speech into text. If there is none, it has told the user why and gives nothing. */
export const dictate =
  (
    owner: Dictation['owner'],
    source: SourceCode,
  ): AppThunk<Promise<string | undefined>> =>
  async (dispatch, getState, { permissions, tasks }) => {
    if (selectIsDictating(getState())) {
      return;
    }
    const signal = tasks.begin(DICTATION_TASK);
    const isGranted = await permissions
      .request('microphone')
      .catch(() => false);
    if (signal.aborted) {
      return;
    }
    if (!isGranted) {
      dispatch(microphoneDenied());
      return;
    }
    // An earlier toast could cover Stop.
    dispatch(hideToast());
    dispatch(dictationStarted(owner));
    try {
      const lang = source === AUTO ? undefined : source;
      const heard = await dispatch(listenInTime(lang));
      const text =
        typeof heard === 'string'
          ? heard
          : await discardAfter(heard, ({ upload }) =>
              dispatch(transcribe({ audio: upload, lang }, signal)),
            );
      if (signal.aborted) {
        return;
      }
      if (text) {
        return text;
      }
      dispatch(showToast(NOTHING_HEARD));
    } catch (error) {
      if (!signal.aborted) {
        dispatch(reportFailure(error, NO_MICROPHONE));
      }
    } finally {
      dispatch(dictationEnded());
    }
  };

/** Closes the microphone, and goes on with what was heard. */
export const stopListening =
  (): AppThunk =>
  (_, getState, { tasks }) => {
    if (selectIsDictating(getState())) {
      tasks.cancel(AUDIO_TASK);
    }
  };

/** Drops what was heard, or the notice that the microphone is denied. */
export const cancelDictation =
  (): AppThunk =>
  (dispatch, getState, { tasks }) => {
    tasks.cancel(DICTATION_TASK);
    dispatch(stopListening());
    if (getState().dictation.isDenied) {
      dispatch(dictationEnded());
    }
  };

/** The Mic on Translate: fills the box, and translates. */
export const dictateDraft =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const { settings } = getState();
    if (settings.source === settings.target) {
      dispatch(showToast({ message: SAME_LANGUAGE }));
      return;
    }
    const text = await dispatch(dictate('composer', settings.source));
    if (text) {
      dispatch(addToDraft(text));
      await dispatch(translateDraft('voice'));
    }
  };
