import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { RecordStorage } from '../services/storage/recordStorage';
import type { Services } from '../services/types';
import type { RecordKind } from '../types/records';
import type { RootState } from './reducer';
import type { Tasks } from './tasks';

export type { RootState };

export interface ThunkServices extends Services {
  storage: RecordStorage;
  tasks: Tasks;
  /** Each kind of record is read from storage once. */
  loads: Partial<Record<RecordKind, Promise<unknown>>>;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkServices,
  UnknownAction
>;
