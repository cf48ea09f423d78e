import { LIMITS } from '@wayword/contract/limits';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  corner,
  space,
  TAP_TARGET,
  themedStyles,
  typeScale,
} from '../../theme';
import Counter from '../common/Counter';
import ServerNotice from '../common/ServerNotice';
import { IconButton, TextBox } from '../ui';

const NEAR_LIMIT = LIMITS.userMessage * 0.8;

interface Props {
  draft: string;
  isReplying: boolean;
  onChange: (draft: string) => void;
  onSend: () => void;
  onStop: () => void;
}

export default memo(function ChatComposer({
  draft,
  isReplying,
  onChange,
  onSend,
  onStop,
}: Props) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <>
      <ServerNotice engine="tutor" />
      {draft.length > NEAR_LIMIT && (
        <Counter length={draft.length} max={LIMITS.userMessage} />
      )}
      <View style={styles.composer}>
        <TextBox
          multiline
          label="Message"
          placeholder="Ask your tutor"
          editable={isOnline}
          aria-disabled={!isOnline}
          value={draft}
          onChangeText={onChange}
          style={styles.input}
        />
        {isReplying ? (
          <IconButton
            glyph={Square}
            filled
            tone="ground"
            ground="text"
            label="Stop"
            onPress={onStop}
          />
        ) : (
          <IconButton
            glyph={ArrowUp}
            tone="onAccent"
            ground="accent"
            label="Send"
            disabled={!isOnline || !draft.trim()}
            onPress={onSend}
          />
        )}
      </View>
    </>
  );
});

const useStyles = themedStyles(colors => ({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: corner.xl,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    maxHeight: 140,
    paddingVertical: (TAP_TARGET - typeScale.body.lineHeight) / 2,
  },
}));
