import { inBatches, type KeyValueStore } from './keyValue';

/** A key with its new value, or with null to delete it. */
export type Write = [key: string, value: string | null];

/** Writes in order. What fails to be written is kept, and goes out with the next write. */
export function createWriteQueue(store: KeyValueStore) {
  const unwritten = new Map<string, string | null>();
  let last: Promise<unknown> = Promise.resolve();

  async function remove(keys: string[]) {
    for (const batch of inBatches(keys)) {
      await store.removeMany(batch);
    }
  }

  async function flush(writes: Write[]) {
    writes.forEach(([key, value]) => unwritten.set(key, value));
    const values = [...unwritten].filter(
      (entry): entry is [string, string] => entry[1] !== null,
    );
    if (values.length > 0) {
      // One call is one transaction, so related records land together or not at all.
      await store.setMany(Object.fromEntries(values));
    }
    await remove(
      [...unwritten.keys()].filter(key => unwritten.get(key) === null),
    );
    unwritten.clear();
  }

  function enqueue(work: () => Promise<void>) {
    const done = last.then(work);
    last = done.catch(() => {});
    return done;
  }

  return {
    write: (writes: Write[]) => enqueue(() => flush(writes)),
    /** Writes nothing, so that it works on a full phone. */
    deleteAllBut: (kept: string[]) =>
      enqueue(async () => {
        const goes = (key: string) => !kept.includes(key);
        [...unwritten.keys()]
          .filter(goes)
          .forEach(key => unwritten.delete(key));
        await remove((await store.getAllKeys()).filter(goes));
      }),
  };
}
