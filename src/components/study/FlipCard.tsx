import { memo, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Panel, useGlide } from '../ui';

interface Props {
  isFlipped: boolean;
  children: ReactNode;
}

/** The large card. Its content changes at once, so the turn shows only its second half, from edge-on. */
export default memo(function FlipCard({ isFlipped, children }: Props) {
  const rotateY = useGlide(Number(isFlipped)).interpolate({
    inputRange: [0, 1],
    outputRange: [isFlipped ? '-90deg' : '0deg', '0deg'],
  });
  return (
    <Animated.View
      style={[styles.grow, { transform: [{ perspective: 2400 }, { rotateY }] }]}
    >
      <Panel style={[styles.grow, styles.card]}>{children}</Panel>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  card: { paddingTop: space.sm },
});
