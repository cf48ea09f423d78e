import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { numberLabel } from '../../text/labels';
import { space, type Tone } from '../../theme';
import { AppText } from '../ui';

interface Props {
  figures: { label: string; value: number; tone?: Tone }[];
}

/** A few counts side by side, each over its name. */
export default memo(function Figures({ figures }: Props) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}
        >
          <AppText variant="display" tone={value ? tone : 'secondary'}>
            {numberLabel(value)}
          </AppText>
          <AppText variant="small" tone="secondary" tight>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
  },
  figure: { flexGrow: 1, minWidth: '33%', alignItems: 'center' },
});
