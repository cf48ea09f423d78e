import { memo } from 'react';
import { Animated, View } from 'react-native';
import { corner, themedStyles } from '../../theme';
import { useGlide } from '../ui';

/** How tall each bar grows at full loudness. */
const REACH = [0.5, 0.8, 1, 0.7, 0.45];
const AT_REST = 0.2;

interface Props {
  /** From 0 to 1. */
  level: number;
}

/** Shows that the microphone hears something. */
export default memo(function LevelBars({ level }: Props) {
  const styles = useStyles();
  const loudness = useGlide(level);
  return (
    <View aria-hidden style={styles.bars}>
      {REACH.map(reach => {
        const scaleY = loudness.interpolate({
          inputRange: [0, 1],
          outputRange: [AT_REST, reach],
        });
        return (
          <Animated.View
            key={reach}
            style={[styles.bar, { transform: [{ scaleY }] }]}
          />
        );
      })}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  bars: { flexDirection: 'row', gap: 2 },
  bar: {
    width: 3,
    height: 22,
    borderRadius: corner.pill,
    backgroundColor: colors.accent,
  },
}));
