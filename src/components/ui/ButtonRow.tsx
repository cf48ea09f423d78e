import { Children, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

interface Props {
  children: ReactNode;
}

/** Buttons that share a line, or take one each where their labels need it. */
export default memo(function ButtonRow({ children }: Props) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button => button && <View style={styles.share}>{button}</View>,
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1, maxWidth: '100%' },
});
