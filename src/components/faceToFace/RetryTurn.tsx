import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { selectCanTakeTurn, translateTurn } from '../../store/faceToFace';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Turn } from '../../store/slices/faceToFace';
import { AppText, Chip, Inline } from '../ui';

interface Props {
  turn: Turn;
}

export default memo(function RetryTurn({ turn }: Props) {
  const dispatch = useAppDispatch();
  const canTakeTurn = useAppSelector(selectCanTakeTurn);
  return (
    <Inline wrap style={styles.row}>
      <AppText variant="small" tight tone="danger">
        Not translated
      </AppText>
      <Chip
        glyph={RotateCw}
        label="Retry"
        disabled={!canTakeTurn}
        onPress={() => dispatch(translateTurn(turn))}
      />
    </Inline>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
});
