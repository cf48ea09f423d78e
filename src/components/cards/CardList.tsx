import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { newestFirst } from '../../store/records';
import { countLabel } from '../../text/labels';
import { search, searchIndexer } from '../../text/search';
import { space } from '../../theme';
import type { Card } from '../../types/card';
import { GroupedList, StateView } from '../ui';
import CardRow from './CardRow';

const indexCards = searchIndexer<Card>(card => [
  card.front,
  card.back,
  card.frontReading,
  card.backReading,
]);

interface Props {
  cards: Card[];
  query: string;
  now: Date;
  onClearSearch: () => void;
  /** Stands above the cards, and makes way for a search's results. */
  children: ReactNode;
}

export default memo(function CardList({
  cards,
  query,
  now,
  onClearSearch,
  children,
}: Props) {
  const index = useMemo(
    () => indexCards([...cards].sort(newestFirst)),
    [cards],
  );
  const found = useMemo(() => search(index, query), [index, query]);
  const caption = countLabel(found.length, 'card');
  return (
    <GroupedList
      items={found}
      keyOf={card => card.id}
      captionOf={() => caption}
      renderRow={card => <CardRow card={card} now={now} />}
      header={query ? undefined : <View style={styles.header}>{children}</View>}
      empty={
        <StateView
          glyph={SearchX}
          message="No card matches that search."
          action={{ label: 'Show all', onPress: onClearSearch }}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: space.md, paddingTop: space.sm },
});
