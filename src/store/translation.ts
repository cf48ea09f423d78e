import type { TranslateRequest } from '@wayword/contract/api';
import { AUTO } from '@wayword/contract/languages';
import { SAME_LANGUAGE } from '../constants/messages';
import { BackendError } from '../services/backend/BackendError';
import { isSingleWord, otherMeanings } from '../translate/phrases';
import {
  NO_PROGRESS,
  translateInChunks,
  type ChunkOptions,
} from '../translate/translateInChunks';
import type { Phrase, Translation } from '../types/translation';
import { callBackend } from './backend';
import { reportFailure } from './failures';
import { recordTranslation } from './history';
import { loadRecords, saveRecords, selectTable } from './records';
import { selectLikelyLanguages } from './settings';
import { hideFailure, showToast } from './slices/toast';
import {
  outcomeChanged,
  type Outcome,
  type Surface,
  type TranslationJob,
} from './slices/translate';
import { speakUnprompted } from './speech';
import type { AppThunk } from './types';

type Options = ChunkOptions & { signal: AbortSignal };

const taskOf = (surface: Surface) => `translation/${surface}`;

/** Translates without showing or saving. Gives nothing for a text already in the target language. */
export const translateText =
  (
    { text, source, target }: TranslateRequest,
    { signal, ...options }: Options,
  ): AppThunk<Promise<Phrase | undefined>> =>
  (dispatch, getState) =>
    translateInChunks(
      {
        text,
        source,
        target,
        ...(source === AUTO && { likely: selectLikelyLanguages(getState()) }),
      },
      (chunk, onUpdate) =>
        dispatch(callBackend('translate', chunk, { signal, onUpdate })),
      options,
    );

/** As `translateText`, but the result becomes a record, unless it is no longer wanted. */
export const translateAndRecord =
  (
    job: TranslationJob,
    options: Options,
  ): AppThunk<Promise<Translation | undefined>> =>
  async dispatch => {
    dispatch(hideFailure());
    const phrase = await dispatch(translateText(job, options));
    await dispatch(loadRecords('translations'));
    if (options.signal.aborted) {
      throw new BackendError('cancelled');
    }
    return (
      phrase && dispatch(recordTranslation(phrase, job.origin, job.replaces))
    );
  };

export const clearOutcome =
  (surface: Surface): AppThunk =>
  (dispatch, _, { tasks }) => {
    tasks.cancel(taskOf(surface));
    dispatch(outcomeChanged({ surface }));
  };

/** Follows the result, so that it costs no waiting, and is kept with it, so that reopening needs no call. */
const addMeanings =
  (result: Translation, signal: AbortSignal): AppThunk<Promise<Translation>> =>
  async (dispatch, getState) => {
    const request = {
      word: result.sourceText,
      source: result.sourceLang,
      target: result.targetLang,
    };
    // The translation stands without them, so a failure is not reported.
    const reply = await dispatch(
      callBackend('word', request, { signal }),
    ).catch(() => undefined);
    const meanings = reply && otherMeanings(result, reply);
    const stored = selectTable(getState(), 'translations').get(result.id);
    if (stored && meanings?.length) {
      dispatch(
        saveRecords({ put: { translations: [{ ...stored, meanings }] } }),
      );
    }
    return { ...result, meanings };
  };

/** Translates for a screen: shows the text as it arrives, then records and speaks it. */
export const runTranslation =
  (
    surface: Surface,
    job: TranslationJob,
    resume = NO_PROGRESS,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, { tasks }) => {
    if (job.source === job.target) {
      dispatch(clearOutcome(surface));
      dispatch(showToast({ message: SAME_LANGUAGE }));
      return;
    }
    const signal = tasks.begin(taskOf(surface));
    const show = (outcome?: Outcome) =>
      signal.aborted || dispatch(outcomeChanged({ surface, outcome }));
    let progress = resume;
    show({ status: 'running', job, progress });
    try {
      const onProgress = (latest: typeof progress) =>
        show({ status: 'running', job, progress: (progress = latest) });
      const result = await dispatch(
        translateAndRecord(job, { signal, resume, onProgress }),
      );
      if (!result) {
        show({ status: 'alreadyInTarget', job });
        return;
      }
      const wasDetected = job.source === AUTO;
      show({ status: 'done', result, wasDetected });
      if (getState().settings.autoSpeak) {
        dispatch(speakUnprompted(result.translatedText, result.targetLang));
      }
      if (isSingleWord(result)) {
        show({
          status: 'done',
          result: await dispatch(addMeanings(result, signal)),
          wasDetected,
        });
      }
    } catch (error) {
      show({ status: 'incomplete', job, progress });
      dispatch(reportFailure(error));
    }
  };
