import { LIMITS } from '@wayword/contract/limits';
import { excerpt, startOf } from '../text/fit';
import { contextOf, momentAfter } from '../tutor/context';
import type { Message } from '../types/chat';
import { callBackend } from './backend';
import { selectConversation, selectMessages } from './conversations';
import { reportFailure } from './failures';
import { loadRecords, newRecord, saveRecords } from './records';
import { hideFailure } from './slices/toast';
import { replyChanged } from './slices/tutor';
import type { AppThunk } from './types';

const TITLE_LENGTH = 60;

const taskOf = (conversationId: string) => `chat/${conversationId}`;

/** The tutor's reply: what there was of it if stopped, and nothing if it failed. */
const streamReply =
  (conversationId: string, signal: AbortSignal): AppThunk<Promise<string>> =>
  async (dispatch, getState) => {
    const state = getState();
    const request = {
      messages: contextOf(selectMessages(state, conversationId)),
      about: selectConversation(state, conversationId)?.about,
      learning: state.settings.learningLang,
      native: state.settings.nativeLang,
    };
    let text = '';
    try {
      const { reply } = await dispatch(
        callBackend('chat', request, {
          signal,
          // Words reach us in a few batches a second, and React renders each batch once.
          onUpdate: update =>
            dispatch(
              replyChanged({
                conversationId,
                text: (text += update.text ?? ''),
              }),
            ),
        }),
      );
      return reply;
    } catch (error) {
      dispatch(reportFailure(error));
      return signal.aborted ? text : '';
    }
  };

/**
 * Sends a message, or sends a failed one again if given its id. A conversation
 * is stored with its first message, which also gives it its title.
 */
export const sendMessage =
  (
    draft: Pick<Message, 'conversationId' | 'text'> & { id?: string },
    about?: string,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, { tasks }) => {
    const { conversationId } = draft;
    const signal = tasks.begin(taskOf(conversationId));
    dispatch(hideFailure());
    dispatch(replyChanged({ conversationId, text: '' }));
    await dispatch(loadRecords('conversations', 'messages'));

    const createdAt = momentAfter(
      selectMessages(getState(), conversationId).at(-1),
    );
    const question: Message = {
      ...newRecord(),
      ...draft,
      role: 'user',
      status: 'sending',
      createdAt,
    };
    const conversation = selectConversation(getState(), conversationId) ?? {
      id: conversationId,
      title: excerpt(draft.text, TITLE_LENGTH),
      about: about && startOf(about, LIMITS.about),
      createdAt,
    };
    dispatch(
      saveRecords({
        put: {
          messages: [question],
          conversations: [{ ...conversation, updatedAt: createdAt }],
        },
      }),
    );

    const text = (await dispatch(streamReply(conversationId, signal))).trim();
    const answer: Message = {
      ...newRecord(),
      conversationId,
      role: 'assistant',
      status: 'sent',
      text,
      createdAt: momentAfter(question),
    };
    dispatch(replyChanged({ conversationId }));
    dispatch(
      saveRecords({
        put: {
          messages: text
            ? [{ ...question, status: 'sent' }, answer]
            : [{ ...question, status: 'failed' }],
        },
      }),
    );
  };

export const stopReply =
  (conversationId: string): AppThunk =>
  (_, __, { tasks }) =>
    tasks.cancel(taskOf(conversationId));
