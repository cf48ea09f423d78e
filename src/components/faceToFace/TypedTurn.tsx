import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  editTurnDraft,
  selectCanTakeTurn,
  sendTurnDraft,
} from '../../store/faceToFace';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Side } from '../../store/slices/faceToFace';
import ServerNotice from '../common/ServerNotice';
import { Button, Field } from '../ui';

interface Props {
  side: Side;
  onSent: () => void;
}

/** Typing in place of talking. The text is still there if the sheet is closed and opened again. */
export default memo(function TypedTurn({ side, onSent }: Props) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.faceToFace.drafts[side]);
  const canTakeTurn = useAppSelector(selectCanTakeTurn);
  return (
    <>
      <Field
        autoFocus
        multiline
        label="Message"
        variant="lead"
        value={draft}
        onChangeText={text => dispatch(editTurnDraft(side, text))}
        style={styles.input}
      />
      <ServerNotice engine="translate" />
      <Button
        label="Translate"
        disabled={!draft.trim() || !canTakeTurn}
        onPress={() => {
          dispatch(sendTurnDraft(side));
          onSent();
        }}
      />
    </>
  );
});

const styles = StyleSheet.create({
  input: { minHeight: 86, maxHeight: 146 },
});
