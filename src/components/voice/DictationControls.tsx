import CircleStop from 'lucide-react-native/icons/circle-stop';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { cancelDictation, stopListening } from '../../store/dictation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button, IconButton, Inline } from '../ui';
import DictationStatus from './DictationStatus';

interface Props {
  stopStyle?: StyleProp<ViewStyle>;
}

/** Takes the place of the button that began the dictation. */
export default memo(function DictationControls({ stopStyle }: Props) {
  const dispatch = useAppDispatch();
  const dictation = useAppSelector(state => state.dictation.current);
  return dictation ? (
    <>
      <DictationStatus {...dictation} />
      <Inline>
        <IconButton
          glyph={X}
          ground="field"
          label="Cancel"
          onPress={() => dispatch(cancelDictation())}
        />
        <Button
          glyph={CircleStop}
          label="Stop"
          disabled={dictation.phase !== 'listening'}
          onPress={() => dispatch(stopListening())}
          style={[styles.stop, stopStyle]}
        />
      </Inline>
    </>
  ) : null;
});

const styles = StyleSheet.create({
  stop: { flex: 1 },
});
