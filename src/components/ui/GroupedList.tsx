import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Caption from './Caption';
import GroupCell from './GroupCell';
import Scroller from './Scroller';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Neighbours with the same caption form a group. */
  captionOf?: (item: Item) => string;
  header?: ReactElement;
  empty?: ReactElement;
}

/** New rows arrive at the top, and should be seen there. */
const LET_ROWS_SHIFT = { disabled: true };

/** Any number of rows in rounded groups; only those in view are mounted. */
export default function GroupedList<Item>({
  items,
  keyOf,
  renderRow,
  captionOf,
  header,
  empty,
}: Props<Item>) {
  const captionAt = (index: number) => {
    const item = items[index];
    return item === undefined ? undefined : (captionOf?.(item) ?? '');
  };
  if (items.length === 0) {
    // The list's own empty state can't fill the page.
    return (
      <Scroller style={styles.empty}>
        {header}
        {empty}
      </Scroller>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={LET_ROWS_SHIFT}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item, index }) => {
        const caption = captionAt(index);
        const isFirst = caption !== captionAt(index - 1);
        return (
          <View style={isFirst && styles.groupStart}>
            {isFirst && !!caption && <Caption>{caption}</Caption>}
            <GroupCell
              isFirst={isFirst}
              isLast={caption !== captionAt(index + 1)}
            >
              {renderRow(item)}
            </GroupCell>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.xxl },
  empty: { paddingTop: 0 },
  groupStart: { paddingTop: space.md },
});
