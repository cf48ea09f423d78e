import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { corner, themedStyles } from '../../theme';
import Hairline from './Hairline';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a rounded group. */
export default memo(function GroupCell({ isFirst, isLast, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Hairline />}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  cell: { overflow: 'hidden', backgroundColor: colors.card },
  first: { borderTopLeftRadius: corner.xl, borderTopRightRadius: corner.xl },
  last: {
    borderBottomLeftRadius: corner.xl,
    borderBottomRightRadius: corner.xl,
  },
}));
