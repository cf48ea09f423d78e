import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export type KeyValueStore = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'
>;

/** Renaming the database would orphan what users have stored. */
export const DATABASE_NAME = 'wayword';

/** Under SQLite's limit on variables, and quick enough to parse between two keystrokes. */
const BATCH = 400;

export const inBatches = <T>(items: T[]) =>
  Array.from({ length: Math.ceil(items.length / BATCH) }, (_, index) =>
    items.slice(index * BATCH, (index + 1) * BATCH),
  );
