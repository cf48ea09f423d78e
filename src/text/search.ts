import { foldForSearch } from '@wayword/contract/fold';

export type SearchIndex<T> = { item: T; folded: string }[];

/** Makes an indexer that folds each record once, however often its list changes. */
export function searchIndexer<T extends object>(
  textsOf: (item: T) => (string | undefined)[],
) {
  const known = new WeakMap<T, string>();
  return <Item extends T>(items: readonly Item[]): SearchIndex<Item> =>
    items.map(item => {
      let folded = known.get(item);
      if (folded === undefined) {
        folded = foldForSearch(textsOf(item).join('\n'));
        known.set(item, folded);
      }
      return { item, folded };
    });
}

/** The items that hold the query, ignoring case and accents. */
export function search<T>(index: SearchIndex<T>, query: string) {
  const wanted = foldForSearch(query);
  return index
    .filter(entry => entry.folded.includes(wanted))
    .map(entry => entry.item);
}
