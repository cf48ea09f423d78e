import { frontKey } from '../cards/content';
import { scheduleOf } from '../cards/schedule';
import type { Card } from '../types/card';
import {
  RECORD_KINDS,
  type RecordKind,
  type RecordLists,
  type RecordOf,
} from '../types/records';

interface Dated {
  id: string;
  createdAt?: string;
  updatedAt?: string;
}

/** Gives the records to store, from the phone's and a backup's. */
type Merge<T> = (mine: T[], theirs: T[]) => T[];

const changedAt = (record: Dated) => record.updatedAt ?? record.createdAt ?? '';

/** In a tie, the phone's own. */
const newer = <T extends Dated>(mine: T, theirs: T) =>
  changedAt(theirs) > changedAt(mine) ? theirs : mine;

const indexById = <T extends Dated>(records: T[]) =>
  new Map(records.map(record => [record.id, record]));

const byId =
  <T extends Dated>(combine: (mine: T, theirs: T) => T): Merge<T> =>
  (mine, theirs) => {
    const own = indexById(mine);
    return theirs.map(record => {
      const twin = own.get(record.id);
      return twin ? combine(twin, record) : record;
    });
  };

/** Of two that were never rated, one marked as known is ahead. */
const isAhead = (card: Card, other: Card) =>
  card.scheduledAt === other.scheduledAt
    ? (card.reviewCount - other.reviewCount ||
        card.intervalDays - other.intervalDays) > 0
    : (card.scheduledAt ?? '') > (other.scheduledAt ?? '');

/** A card's twin has its id or else its front. The later wording and the later progress each win, whichever side they are on. */
const mergeCards: Merge<Card> = (mine, theirs) => {
  const cards = indexById(mine);
  const owners = new Map(mine.map(card => [frontKey(card), card.id]));
  let hasFreedFront = false;
  const isKnown = (card: Card) => Number(cards.has(card.id));
  // A change of front frees the old one for another card, so known cards go first, and all get another turn.
  for (const card of [...theirs].sort((a, b) => isKnown(b) - isKnown(a))) {
    const owner = owners.get(frontKey(card));
    const twin = cards.get(card.id) ?? cards.get(owner ?? card.id) ?? card;
    const wouldDuplicate = owner && owner !== twin.id;
    const merged = {
      ...(wouldDuplicate ? twin : newer(twin, card)),
      ...scheduleOf(isAhead(card, twin) ? card : twin),
      id: twin.id,
    };
    cards.set(merged.id, merged);
    owners.delete(frontKey(twin));
    owners.set(frontKey(merged), merged.id);
    hasFreedFront ||= !owners.has(frontKey(twin));
  }
  const all = [...cards.values()];
  return hasFreedFront ? mergeCards(all, theirs) : all;
};

/** For the kinds where the newer record alone would lose something. */
const SPECIAL: { [Kind in RecordKind]?: Merge<RecordOf<Kind>> } = {
  cards: mergeCards,
  // A sum would count the same reviews again at each restore.
  reviews: byId((mine, theirs) => (theirs.count > mine.count ? theirs : mine)),
  messages: byId((mine, theirs) =>
    mine.status !== 'sent' && theirs.status === 'sent' ? theirs : mine,
  ),
  translations: byId((mine, theirs) => ({
    ...newer(mine, theirs),
    isFavourite: mine.isFavourite || theirs.isFavourite,
    inHistory: mine.inHistory || theirs.inHistory,
  })),
};

/** Field by field, since neither the order of keys nor an undefined one is a difference. */
const isSame = <T extends object>(a: T, b: T) =>
  (Object.keys({ ...a, ...b }) as (keyof T)[]).every(key => a[key] === b[key]);

function mergeKind<Kind extends RecordKind>(
  kind: Kind,
  mine: RecordOf<Kind>[] = [],
  theirs: RecordOf<Kind>[] = [],
) {
  const own = indexById(mine);
  const merge: Merge<RecordOf<Kind>> = SPECIAL[kind] ?? byId(newer);
  return merge(mine, theirs).filter(record => {
    const before = own.get(record.id);
    return !before || !isSame(before, record);
  });
}

/** The records that a backup adds or brings up to date. It deletes none, and a second time it changes none. */
export const mergeRecords = (
  mine: RecordLists,
  theirs: RecordLists,
): RecordLists =>
  Object.fromEntries(
    RECORD_KINDS.map(kind => [kind, mergeKind(kind, mine[kind], theirs[kind])]),
  );
