import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { numberLabel } from '../../text/labels';
import { AppText } from '../ui';

interface Props {
  length: number;
  max: number;
}

export default memo(function Counter({ length, max }: Props) {
  return (
    <AppText
      variant="small"
      tone={length < max ? 'secondary' : 'danger'}
      style={styles.counter}
    >
      {`${numberLabel(length)} / ${numberLabel(max)}`}
    </AppText>
  );
});

const styles = StyleSheet.create({
  counter: { alignSelf: 'flex-end' },
});
