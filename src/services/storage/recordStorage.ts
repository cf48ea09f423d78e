import type * as z from 'zod';
import {
  FORMAT_VERSION,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordChange,
  type RecordKind,
  type RecordOf,
} from '../../types/records';
import { settingsSchema, type Settings } from '../../types/settings';
import { inBatches, type KeyValueStore } from './keyValue';
import { createWriteQueue, type Write } from './writeQueue';

const FORMAT_KEY = 'format';
const SETTINGS_KEY = 'settings';
const keyOf = (kind: RecordKind, id: string) => `${kind}/${id}`;

/** `newer` and `unreadable` stop all writing; `damaged` concerns single records. */
export type StorageProblem = 'newer' | 'unreadable' | 'damaged';

/** A write that would risk data which could not be read. Trying again won't help. */
export class WriteRefusal extends Error {}

export type RecordStorage = ReturnType<typeof createRecordStorage>;

/** Keeps each record as JSON under its own key, and never writes over what it could not read. */
export function createRecordStorage(
  store: KeyValueStore,
  onProblem: (problem: StorageProblem) => void,
) {
  const queue = createWriteQueue(store);
  const unread = new Set<string>();
  let isOpen = false;
  let keysAtStart: Promise<string[]> | undefined;

  function close(problem: StorageProblem) {
    isOpen = false;
    onProblem(problem);
  }

  async function readValues(
    keys: string[],
  ): Promise<Record<string, string | null>> {
    try {
      return await store.getMany(keys);
    } catch {
      if (keys.length > 1) {
        // One bad row fails its whole batch.
        return Object.assign(
          {},
          ...(await Promise.all(keys.map(key => readValues([key])))),
        );
      }
      keys.forEach(key => unread.add(key));
      onProblem('damaged');
      return {};
    }
  }

  async function read<T>(keys: string[], schema: z.ZodType<T>) {
    const records: T[] = [];
    const setAside: Write[] = [];
    for (const batch of inBatches(isOpen ? keys : [])) {
      for (const [key, value] of Object.entries(await readValues(batch))) {
        try {
          if (value !== null) {
            records.push(schema.parse(JSON.parse(value)));
          }
        } catch {
          setAside.push([`damaged/${key}`, value], [key, null]);
        }
      }
    }
    if (setAside.length > 0) {
      onProblem('damaged');
      // If this fails, the queue moves them with the next write.
      await queue.write(setAside).catch(() => {});
    }
    return records;
  }

  async function write(writes: Write[]) {
    const safe = writes.filter(([key]) => isOpen && !unread.has(key));
    await queue.write(safe);
    if (safe.length < writes.length) {
      throw new WriteRefusal();
    }
  }

  return {
    /** Checks the format and gives the stored settings. Call it before anything else. */
    async open(): Promise<Partial<Settings> | undefined> {
      try {
        const format = (await store.getMany([FORMAT_KEY]))[FORMAT_KEY];
        isOpen = true;
        if (!format) {
          queue.write([[FORMAT_KEY, String(FORMAT_VERSION)]]).catch(() => {});
        } else if (Number(format) > FORMAT_VERSION) {
          close('newer');
        }
      } catch {
        close('unreadable');
      }
      return (await read([SETTINGS_KEY], settingsSchema.partial()))[0];
    },

    async readAll(kind: RecordKind) {
      keysAtStart ??= store.getAllKeys().catch(() => {
        close('unreadable');
        return [];
      });
      const keys = (await keysAtStart).filter(key =>
        key.startsWith(keyOf(kind, '')),
      );
      return read<RecordOf<RecordKind>>(keys, RECORD_SCHEMAS[kind]);
    },

    saveSettings: (settings: Settings) =>
      write([[SETTINGS_KEY, JSON.stringify(settings)]]),

    save: ({ put, remove }: RecordChange) =>
      write(
        RECORD_KINDS.flatMap(kind => [
          ...(put?.[kind] ?? []).map((record): Write => [
            keyOf(kind, record.id),
            JSON.stringify(record),
          ]),
          ...(remove?.[kind] ?? []).map((id): Write => [keyOf(kind, id), null]),
        ]),
      ),

    /** Deletes every record, the damaged ones too. Settings stay. */
    async erase() {
      if (!isOpen) {
        throw new WriteRefusal();
      }
      await queue.deleteAllBut([FORMAT_KEY, SETTINGS_KEY]);
    },
  };
}
