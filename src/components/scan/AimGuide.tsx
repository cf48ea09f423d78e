import { memo } from 'react';
import { View } from 'react-native';
import { corner, space, themedStyles } from '../../theme';
import { AppText } from '../ui';

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
].map((place, turns) => ({
  ...place,
  transform: [{ rotate: `${90 * turns}deg` }],
}));

/** Four corners over the preview, and what to put between them. Touches reach the preview. */
export default memo(function AimGuide() {
  const styles = useStyles();
  return (
    <View style={styles.guide}>
      {CORNERS.map((place, index) => (
        <View key={index} style={[styles.corner, place]} />
      ))}
      <View style={styles.hint}>
        <AppText variant="smallStrong" centred tight>
          Point at a sign, menu or label
        </AppText>
      </View>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  guide: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: space.xl,
    padding: space.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: corner.lg,
    borderColor: colors.accent,
  },
  hint: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.lg,
    backgroundColor: colors.scrim,
  },
}));
