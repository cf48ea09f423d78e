import { LIMITS } from '@wayword/contract/limits';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Mic from 'lucide-react-native/icons/mic';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDictationScope } from '../../hooks/useDictationScope';
import { useHeardText } from '../../hooks/useHeardText';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  editDraft,
  pasteIntoDraft,
  translateDraft,
} from '../../store/composer';
import { dictateDraft } from '../../store/dictation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { space } from '../../theme';
import Counter from '../common/Counter';
import { Button, IconButton, Inline, Panel, TextBox } from '../ui';
import DictationControls from '../voice/DictationControls';
import HeardText from '../voice/HeardText';
import MicrophoneNotice from '../voice/MicrophoneNotice';

/** Past this, the text gets smaller type. */
const LONG_TEXT = 70;

function Entry({ draft }: { draft: string }) {
  const dispatch = useAppDispatch();
  const isLong = draft.length > LONG_TEXT || draft.includes('\n');
  return (
    <View style={styles.entry}>
      <TextBox
        multiline
        label="Text to translate"
        placeholder="Type, paste or speak"
        variant={isLong ? 'large' : 'lead'}
        value={draft}
        onChangeText={text => dispatch(editDraft(text))}
        style={styles.input}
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
  );
}

function Actions({ draft }: { draft: string }) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isRunning = useAppSelector(
    state => state.translate.outcomes.translate?.status === 'running',
  );
  const leaveKeyboardFor = (action: AppThunk<unknown>) => {
    Keyboard.dismiss();
    dispatch(action);
  };
  return (
    <>
      <Counter length={draft.length} max={LIMITS.text} />
      <Inline wrap style={styles.actions}>
        <IconButton
          glyph={ClipboardPaste}
          ground="field"
          label="Paste"
          onPress={() => dispatch(pasteIntoDraft())}
        />
        <IconButton
          glyph={Mic}
          tone={draft ? 'accent' : 'onAccent'}
          ground={draft ? 'accentTint' : 'accent'}
          label="Mic"
          disabled={!isOnline}
          onPress={() => leaveKeyboardFor(dictateDraft())}
        />
        <Button
          label="Translate"
          busy={isRunning}
          disabled={!draft.trim() || !isOnline}
          onPress={() => leaveKeyboardFor(translateDraft())}
          style={styles.translate}
        />
      </Inline>
    </>
  );
}

export default memo(function Composer() {
  const draft = useAppSelector(state => state.translate.draft);
  const heard = useHeardText('composer');
  const isDictating = heard !== undefined;
  useDictationScope();
  return (
    <Panel>
      {(!!draft || !isDictating) && <Entry draft={draft} />}
      {isDictating ? (
        <>
          {(!!heard || !draft) && <HeardText text={heard} />}
          <DictationControls />
        </>
      ) : (
        <Actions draft={draft} />
      )}
      <MicrophoneNotice />
    </Panel>
  );
});

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'flex-start' },
  input: { flex: 1, minHeight: 92, maxHeight: 208 },
  clear: { marginTop: -space.sm, marginRight: -space.sm },
  actions: { rowGap: space.sm },
  translate: { flexGrow: 1 },
});
