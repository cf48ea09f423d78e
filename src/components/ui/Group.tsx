import { Children, isValidElement, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import AppText from './AppText';
import Caption from './Caption';
import GroupCell from './GroupCell';

interface Props {
  caption?: string;
  footnote?: string;
  children: ReactNode;
}

/** A few rows in a rounded group. For many, use `GroupedList`. */
export default memo(function Group({ caption, footnote, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {!!caption && <Caption>{caption}</Caption>}
      {rows.map((row, index) => (
        <GroupCell
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </GroupCell>
      ))}
      {!!footnote && (
        <AppText variant="small" tone="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: space.xs, paddingTop: space.sm },
});
