import { memo } from 'react';
import { View } from 'react-native';
import { corner, themedStyles } from '../../theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
}

/** A progress bar. */
export default memo(function Meter({ label, value }: Props) {
  const styles = useStyles();
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  track: {
    height: 6,
    alignSelf: 'stretch',
    borderRadius: corner.pill,
    backgroundColor: colors.hairline,
  },
  fill: { flex: 1, borderRadius: corner.pill, backgroundColor: colors.accent },
}));
