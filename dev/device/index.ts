import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DATABASE_NAME } from '../../src/services/storage/keyValue';
import type { Services } from '../../src/services/types';
import { capture } from './capture';
import { documents } from './documents';
import { speaker } from './speaker';

/** What a browser offers in place of a phone. */
export const browserDevice: Omit<Services, 'backend' | 'build'> = {
  ...capture,
  documents,
  speaker,
  keyValue: createAsyncStorage(DATABASE_NAME),
  clipboard: {
    read: async () => navigator.clipboard.readText(),
    write: async text => navigator.clipboard.writeText(text),
  },
  connectivity: {
    watch(listener) {
      const watching = new AbortController();
      const report = () => listener(navigator.onLine);
      window.addEventListener('online', report, watching);
      window.addEventListener('offline', report, watching);
      report();
      return () => watching.abort();
    },
  },
  // Photos and recordings are blobs here, which never touch a disk.
  clearTemporaryFiles: async () => {},
  deviceLocale: navigator.language,
};
