import { LIMITS } from '@wayword/contract/limits';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  editDraft,
  pasteIntoDraft,
  translateDraft,
} from '../../store/composer';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { numberLabel } from '../../text/labels';
import { space } from '../../theme';
import { AppText, Button, IconButton, Inline, Panel, TextBox } from '../ui';

/** Past this, the text gets smaller type and more room. */
const LONG_TEXT = 70;

export default memo(function Composer() {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const draft = useAppSelector(state => state.translate.draft);
  const isRunning = useAppSelector(
    state => state.translate.outcomes.translate?.status === 'running',
  );
  const isLong = draft.length > LONG_TEXT || draft.includes('\n');

  const translate = () => {
    Keyboard.dismiss();
    dispatch(translateDraft());
  };

  return (
    <Panel>
      <View style={styles.entry}>
        <TextBox
          multiline
          label="Text to translate"
          placeholder="Type, paste or speak"
          variant={isLong ? 'large' : 'lead'}
          value={draft}
          onChangeText={text => dispatch(editDraft(text))}
          style={[styles.input, isLong && styles.longInput]}
        />
        {!!draft && (
          <View style={styles.clear}>
            <IconButton
              glyph={X}
              tone="secondary"
              label="Clear text"
              onPress={() => dispatch(editDraft(''))}
            />
          </View>
        )}
      </View>
      <AppText
        variant="small"
        tone={draft.length < LIMITS.text ? 'secondary' : 'danger'}
        style={styles.counter}
      >
        {`${numberLabel(draft.length)} / ${numberLabel(LIMITS.text)}`}
      </AppText>
      <Inline wrap style={styles.actions}>
        <IconButton
          glyph={ClipboardPaste}
          ground="field"
          label="Paste"
          onPress={() => dispatch(pasteIntoDraft())}
        />
        <Button
          label="Translate"
          busy={isRunning}
          disabled={!draft.trim() || !isOnline}
          onPress={translate}
          style={styles.translate}
        />
      </Inline>
    </Panel>
  );
});

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'flex-start' },
  input: { flex: 1, minHeight: 92, maxHeight: 208 },
  longInput: { minHeight: 156 },
  clear: { marginTop: -space.sm, marginRight: -space.sm },
  counter: { alignSelf: 'flex-end' },
  actions: { rowGap: space.sm },
  translate: { flexGrow: 1 },
});
