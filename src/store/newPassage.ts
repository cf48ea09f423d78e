import type { PassageReply, PassageRequest } from '@wayword/contract/api';
import { AUTO, type SourceCode } from '@wayword/contract/languages';
import { isValidQuestion, MIN_QUESTIONS } from '@wayword/contract/questions';
import type { CallContext } from '@wayword/contract/stream';
import { BackendError } from '../services/backend/BackendError';
import type { Passage } from '../types/passage';
import { callBackend } from './backend';
import { selectPassages } from './passages';
import { loadRecords, newRecord, saveRecords } from './records';
import { selectLikelyLanguages } from './settings';
import type { AppThunk } from './types';

const TRIES = 2;
const TOO_FEW_QUESTIONS =
  "The tutor couldn't write good questions. Try again, or choose another topic.";

const askForPassage =
  (
    request: PassageRequest,
    context: CallContext,
  ): AppThunk<Promise<PassageReply>> =>
  async dispatch => {
    for (let tried = 0; tried < TRIES; tried++) {
      const reply = await dispatch(callBackend('passage', request, context));
      const questions = reply.questions.filter(isValidQuestion);
      if (questions.length >= MIN_QUESTIONS) {
        return { ...reply, questions };
      }
    }
    throw new BackendError('bad_model_output', TOO_FEW_QUESTIONS);
  };

/** Has a passage written, and stores it with its questions. */
export const writePassage =
  (request: PassageRequest, context: CallContext): AppThunk<Promise<Passage>> =>
  async dispatch => {
    const { words: ownWords = [], ...subject } = request;
    const {
      body,
      tokens = [{ text: body, isWord: false }],
      questions,
    } = await dispatch(askForPassage(request, context));
    const passage = {
      ...newRecord(),
      ...subject,
      body,
      tokens,
      ownWords,
      lookUps: [],
    };
    await dispatch(
      saveRecords({
        put: {
          passages: [passage],
          questions: questions.map((question, position) => ({
            ...question,
            id: newRecord().id,
            passageId: passage.id,
            position,
          })),
        },
      }),
    );
    return passage;
  };

/** The user's own text as a passage. It is stored only if they choose to keep it. */
export const passageOfText =
  (
    text: string,
    source: SourceCode,
    signal: AbortSignal,
  ): AppThunk<Promise<Passage>> =>
  async (dispatch, getState) => {
    await dispatch(loadRecords('passages'));
    const kept = selectPassages(getState()).find(
      ({ body, lang }) => body === text && (source === AUTO || source === lang),
    );
    if (kept) {
      return kept;
    }
    const likely = selectLikelyLanguages(getState());
    const { tokens, detectedLang } = await dispatch(
      callBackend('tokens', { text, source, likely }, { signal }),
    );
    return {
      ...newRecord(),
      lang: detectedLang,
      body: text,
      tokens,
      ownWords: [],
      lookUps: [],
    };
  };
