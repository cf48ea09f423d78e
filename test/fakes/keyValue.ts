const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

/** async-storage in memory. Like Android's, it can't read a very large value. */
export function fakeKeyValue(entries = {}) {
  const data = new Map(Object.entries(entries));
  const read = key => {
    if (data.get(key)?.length > ANDROID_ROW_LIMIT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return [key, data.get(key) ?? null];
  };
  return {
    data,
    getAllKeys: jest.fn(async () => [...data.keys()].sort()),
    getMany: jest.fn(async keys => Object.fromEntries(keys.map(read))),
    setMany: jest.fn(async values =>
      Object.entries(values).forEach(([key, value]) => data.set(key, value)),
    ),
    removeMany: jest.fn(async keys => keys.forEach(key => data.delete(key))),
  };
}

/** Storage entries for records by kind, such as `{ cards: [...] }`. */
export const entriesOf = records =>
  Object.fromEntries(
    Object.entries(records).flatMap(([kind, list]) =>
      list.map(record => [`${kind}/${record.id}`, JSON.stringify(record)]),
    ),
  );
