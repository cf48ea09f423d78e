import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../theme';
import { AppText } from '../ui';

const SIZE = 112;
const STROKE = 10;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const LENGTH = 2 * Math.PI * RING.r;

interface Props {
  /** From 0 to 1. */
  share: number;
}

export default memo(function ScoreRing({ share }: Props) {
  const colors = useColors();
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.fromTop}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.accentTint} />
          {share > 0 && (
            <Circle
              {...RING}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[share * LENGTH, LENGTH]}
            />
          )}
        </Svg>
      </View>
      <AppText
        variant="heading"
        tone="accent"
        tight
      >{`${Math.round(share * 100)}%`}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
