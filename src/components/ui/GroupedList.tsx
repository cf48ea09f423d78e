import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Caption from './Caption';
import GroupCell from './GroupCell';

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
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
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
  groupStart: { paddingTop: space.md },
});
