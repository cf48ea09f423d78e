import { createSelector } from '@reduxjs/toolkit';
import type { Message } from '../types/chat';
import { earliestFirst, latestFirst } from '../types/fields';
import { loadRecords, saveRecords, saveWithUndo, selectTable } from './records';
import type { AppThunk, RootState } from './types';

export const selectConversation = (state: RootState, id: string) =>
  selectTable(state, 'conversations').get(id);

export const selectConversations = createSelector(
  (state: RootState) => selectTable(state, 'conversations'),
  table => [...table.values()].sort(latestFirst('updatedAt')),
);

/** A conversation's messages, oldest first. */
export const selectMessages = createSelector(
  (state: RootState) => selectTable(state, 'messages'),
  (_: RootState, conversationId: string) => conversationId,
  (table, id) =>
    [...table.values()]
      .filter(message => message.conversationId === id)
      .sort(earliestFirst('createdAt')),
);

export const renameConversation =
  (id: string, title: string): AppThunk =>
  (dispatch, getState) => {
    const conversation = selectConversation(getState(), id);
    if (conversation) {
      dispatch(
        saveRecords({
          put: { conversations: [{ ...conversation, title: title.trim() }] },
        }),
      );
    }
  };

export const deleteConversation =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(loadRecords('messages'));
    const messages = selectMessages(getState(), id).map(message => message.id);
    dispatch(
      saveWithUndo('Chat deleted', {
        remove: { conversations: [id], messages },
      }),
    );
  };

/** A message that was still sending when the app closed will get no reply. */
export const failAbandonedMessages = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const messages = [...selectTable(state, 'messages').values()]
    .filter(
      ({ status, conversationId }) =>
        status === 'sending' &&
        state.tutor.replies[conversationId] === undefined,
    )
    .map((message): Message => ({ ...message, status: 'failed' }));
  if (messages.length > 0) {
    dispatch(saveRecords({ put: { messages } }));
  }
};
