import { memo } from 'react';
import { View, type ViewProps } from 'react-native';
import { corner, space, themedStyles } from '../../theme';

/** A padded card on the ground. */
export default memo(function Panel({ style, ...view }: ViewProps) {
  return <View {...view} style={[useStyles().panel, style]} />;
});

const useStyles = themedStyles(colors => ({
  panel: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: corner.xl,
    backgroundColor: colors.card,
  },
}));
