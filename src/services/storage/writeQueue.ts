import { inBatches, type KeyValueStore } from './keyValue';

/** A key with its new value, or with null to delete it. */
export type Write = [key: string, value: string | null];

/** Writes in order. What fails to be written is kept, and goes out with the next write. */
export function createWriteQueue(store: KeyValueStore) {
  const unwritten = new Map<string, string | null>();
  let last: Promise<unknown> = Promise.resolve();

  async function flush(writes: Write[]) {
    writes.forEach(([key, value]) => unwritten.set(key, value));
    const entries = [...unwritten];
    const values = entries.filter(
      (entry): entry is [string, string] => entry[1] !== null,
    );
    if (values.length > 0) {
      // One call is one transaction, so related records land together or not at all.
      await store.setMany(Object.fromEntries(values));
    }
    for (const batch of inBatches(
      entries.filter(([, value]) => value === null),
    )) {
      await store.removeMany(batch.map(([key]) => key));
    }
    unwritten.clear();
  }

  function enqueue(work: () => Promise<void>) {
    const done = last.then(work);
    last = done.catch(() => {});
    return done;
  }

  return {
    write: (writes: Write[]) => enqueue(() => flush(writes)),
    deleteAllBut: (kept: string[]) =>
      enqueue(async () => {
        const keys = [...(await store.getAllKeys()), ...unwritten.keys()];
        await flush(
          keys.filter(key => !kept.includes(key)).map(key => [key, null]),
        );
      }),
  };
}
