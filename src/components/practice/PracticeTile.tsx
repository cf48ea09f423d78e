import { memo } from 'react';
import { View } from 'react-native';
import { numberLabel } from '../../text/labels';
import { corner, space, themedStyles } from '../../theme';
import { AppText, IconTile, Tappable, type Glyph } from '../ui';

interface Props {
  glyph: Glyph;
  title: string;
  /** Undefined while the records load. */
  count: number | undefined;
  /** What is counted. */
  unit: string;
  onPress: () => void;
}

export default memo(function PracticeTile({
  glyph,
  title,
  count,
  unit,
  onPress,
}: Props) {
  const styles = useStyles();
  const figure = count === undefined ? '…' : numberLabel(count);
  return (
    <Tappable
      aria-label={`${title}, ${figure} ${unit}`}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <IconTile glyph={glyph} large />
      <AppText variant="title" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.count}>
        <AppText variant="display" tone={count ? 'accent' : 'secondary'}>
          {figure}
        </AppText>
        <AppText variant="small" tone="secondary">
          {unit}
        </AppText>
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles(colors => ({
  tile: {
    flex: 1,
    padding: space.lg,
    paddingBottom: space.md,
    borderRadius: corner.xl,
    backgroundColor: colors.card,
  },
  title: { flexGrow: 1, paddingTop: space.md },
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
}));
