import { memo } from 'react';
import { View } from 'react-native';
import { corner, space, themedStyles } from '../../theme';
import AppText from './AppText';
import Icon, { type Glyph } from './Icon';
import Tappable from './Tappable';

interface Props {
  label: string;
  onPress: () => void;
  glyph?: Glyph;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  disabled?: boolean;
}

export default memo(function Chip({
  label,
  onPress,
  glyph,
  spokenLabel = label,
  disabled,
}: Props) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={styles.chip}>
        {glyph && <Icon glyph={glyph} size={16} tone="accent" />}
        <AppText variant="smallStrong" style={styles.label}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles(colors => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: space.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.xl,
    backgroundColor: colors.field,
  },
  label: { flexShrink: 1 },
}));
