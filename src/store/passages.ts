import { createSelector } from '@reduxjs/toolkit';
import { scoreOf } from '../reading/score';
import { earliestFirst } from '../types/fields';
import {
  loadRecords,
  newestFirst,
  newRecord,
  saveRecords,
  saveWithUndo,
  selectTable,
} from './records';
import type { AppThunk, RootState } from './types';

export const selectPassage = (state: RootState, id: string) =>
  selectTable(state, 'passages').get(id);

export const selectPassages = createSelector(
  (state: RootState) => selectTable(state, 'passages'),
  table => [...table.values()].sort(newestFirst),
);

export const selectQuestions = createSelector(
  (state: RootState) => selectTable(state, 'questions'),
  (_: RootState, passageId: string) => passageId,
  (table, id) =>
    [...table.values()]
      .filter(question => question.passageId === id)
      .sort((a, b) => a.position - b.position),
);

/** By passage. */
export const selectLatestAttempts = createSelector(
  (state: RootState) => selectTable(state, 'attempts'),
  table =>
    new Map(
      [...table.values()]
        .sort(earliestFirst('finishedAt'))
        .map(attempt => [attempt.passageId, attempt]),
    ),
);

export const saveAttempt =
  (passageId: string, answers: number[]): AppThunk =>
  (dispatch, getState) => {
    const { id, createdAt: finishedAt } = newRecord();
    const attempt = {
      id,
      passageId,
      answers,
      finishedAt,
      ...scoreOf(selectQuestions(getState(), passageId), answers),
    };
    dispatch(saveRecords({ put: { attempts: [attempt] } }));
  };

export const deletePassage =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(loadRecords('questions', 'attempts'));
    const idsOf = (kind: 'questions' | 'attempts') =>
      [...selectTable(getState(), kind).values()]
        .filter(record => record.passageId === id)
        .map(record => record.id);
    dispatch(
      saveWithUndo('Passage deleted', {
        remove: {
          passages: [id],
          questions: idsOf('questions'),
          attempts: idsOf('attempts'),
        },
      }),
    );
  };

export const selectLatestLevel = (state: RootState) =>
  selectPassages(state).find(passage => passage.level)?.level ?? 'A2';
