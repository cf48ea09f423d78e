import type { WordReply, WordRequest } from '@wayword/contract/api';
import { callBackend } from './backend';
import { selectPassage } from './passages';
import { saveRecords } from './records';
import type { AppThunk } from './types';

/** Looks a word up once; the answer is kept with its passage. */
export const lookUpInPassage =
  (
    passageId: string,
    request: WordRequest,
    signal: AbortSignal,
  ): AppThunk<Promise<WordReply>> =>
  async (dispatch, getState) => {
    const { word, sentence, target } = request;
    const known = selectPassage(getState(), passageId)?.lookUps.find(
      lookUp =>
        lookUp.word === word &&
        lookUp.sentence === sentence &&
        lookUp.target === target,
    );
    if (known) {
      return known.reply;
    }
    const reply = await dispatch(callBackend('word', request, { signal }));
    const passage = selectPassage(getState(), passageId);
    if (passage) {
      const lookUps = [...passage.lookUps, { word, sentence, target, reply }];
      dispatch(saveRecords({ put: { passages: [{ ...passage, lookUps }] } }));
    }
    return reply;
  };
