import { configureStore } from '@reduxjs/toolkit';
import { createRecordStorage } from '../services/storage/recordStorage';
import type { Services } from '../services/types';
import { reducer } from './reducer';
import { statusChanged } from './slices/status';
import { createTasks } from './tasks';
import type { ThunkServices } from './types';

export function createStore(services: Services) {
  const extraArgument: ThunkServices = {
    ...services,
    storage: createRecordStorage(services.keyValue, storageProblem => {
      store.dispatch(statusChanged({ storageProblem }));
    }),
    tasks: createTasks(),
    loads: {},
  };
  const store = configureStore({
    reducer,
    devTools: false,
    // Both checks would walk every stored record on every action.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
