import type { LanguageCode } from '@wayword/contract/languages';
import { NO_VOICE } from '../constants/messages';
import { utterancesOf } from '../speech/utterances';
import { chooseVoices } from '../speech/voices';
import { statusChanged } from './slices/status';
import { showToast } from './slices/toast';
import type { AppThunk, RootState } from './types';

/** Speaking and listening share this task, so that starting one ends the other. */
export const AUDIO_TASK = 'audio';

export const selectHasVoice = (state: RootState, lang: LanguageCode) =>
  lang in state.status.voices;

export const refreshVoices =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { speaker }) => {
    // A phone with no speech engine has no voices.
    const voices = await speaker.voices().catch(() => []);
    dispatch(statusChanged({ voices: chooseVoices(voices) }));
  };

/** Reads a text aloud, and settles when that ends. With no voice for the language, it does nothing. */
export const speak =
  (text: string, lang: LanguageCode): AppThunk<Promise<void>> =>
  async (dispatch, getState, { speaker, recognizer, tasks }) => {
    const { settings, status } = getState();
    const voiceId = status.voices[lang];
    if (!voiceId) {
      return;
    }
    const signal = tasks.begin(AUDIO_TASK);
    const stop = () => {
      speaker.stop();
      dispatch(statusChanged({ speaking: undefined }));
    };
    signal.addEventListener('abort', stop);
    dispatch(statusChanged({ speaking: text }));
    try {
      // On iOS, speech is inaudible while the recogniser holds the audio session.
      await recognizer.release();
      await speaker.claimAudio();
      for (const part of utterancesOf(text, lang)) {
        if (signal.aborted) {
          return;
        }
        await speaker.speak({ text: part, voiceId, rate: settings.speechRate });
      }
    } catch {
      dispatch(
        showToast({
          message: "Couldn't read that aloud",
          detail: "Check the voices in your phone's settings.",
        }),
      );
    }
    if (!signal.aborted) {
      signal.removeEventListener('abort', stop);
      dispatch(statusChanged({ speaking: undefined }));
    }
  };

/** For a result that has just arrived, which must neither sound from a pocket nor cut a speaker off. */
export const speakUnprompted =
  (text: string, lang: LanguageCode): AppThunk =>
  (dispatch, getState) => {
    const { status, dictation } = getState();
    if (status.isForeground && !dictation.current) {
      dispatch(speak(text, lang));
    }
  };

/** For a menu item, which can't be greyed out as a Speak button is. */
export const speakOrExplain =
  (text: string, lang: LanguageCode): AppThunk =>
  (dispatch, getState) =>
    selectHasVoice(getState(), lang)
      ? dispatch(speak(text, lang))
      : dispatch(showToast({ message: NO_VOICE }));

/** Stops any speech, or only that of `text`. */
export const stopSpeaking =
  (text?: string): AppThunk =>
  (_, getState, { tasks }) => {
    const { speaking } = getState().status;
    if (speaking !== undefined && speaking === (text ?? speaking)) {
      tasks.cancel(AUDIO_TASK);
    }
  };
