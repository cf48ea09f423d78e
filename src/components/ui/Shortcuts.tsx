import { memo } from 'react';
import { corner, space, themedStyles } from '../../theme';
import AppText from './AppText';
import ButtonRow from './ButtonRow';
import Icon, { type Glyph } from './Icon';
import Tappable from './Tappable';

interface Props {
  items: { glyph: Glyph; label: string; onPress: () => void }[];
}

/** A few actions side by side, each a tile with its icon over its name. */
export default memo(function Shortcuts({ items }: Props) {
  const styles = useStyles();
  return (
    <ButtonRow>
      {items.map(({ glyph, label, onPress }) => (
        <Tappable key={label} onPress={() => onPress()} style={styles.tile}>
          <Icon glyph={glyph} tone="accent" />
          <AppText variant="smallStrong" centred>
            {label}
          </AppText>
        </Tappable>
      ))}
    </ButtonRow>
  );
});

const useStyles = themedStyles(colors => ({
  tile: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: corner.lg,
    backgroundColor: colors.card,
  },
}));
