import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import AppText from './AppText';

interface Props {
  children: string;
}

/** The small upper-case title over a group. */
export default memo(function Caption({ children }: Props) {
  return (
    <AppText
      role="heading"
      variant="caption"
      tone="secondary"
      style={styles.caption}
    >
      {children}
    </AppText>
  );
});

const styles = StyleSheet.create({
  caption: {
    textTransform: 'uppercase',
    letterSpacing: 0.6,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
});
