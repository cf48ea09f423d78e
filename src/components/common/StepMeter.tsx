import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { numberLabel } from '../../text/labels';
import { AppText, Inline, Meter } from '../ui';

interface Props {
  done: number;
  total: number;
}

/** A progress bar with its count. */
export default memo(function StepMeter({ done, total }: Props) {
  return (
    <Inline>
      <View style={styles.meter}>
        <Meter label="Progress" value={total && done / total} />
      </View>
      <AppText variant="smallStrong" tone="secondary">
        {`${numberLabel(done)} / ${numberLabel(total)}`}
      </AppText>
    </Inline>
  );
});

const styles = StyleSheet.create({ meter: { flex: 1 } });
