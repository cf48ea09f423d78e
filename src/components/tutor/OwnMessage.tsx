import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo } from 'react';
import { View } from 'react-native';
import { sendMessage } from '../../store/chat';
import { useAppDispatch } from '../../store/hooks';
import { corner, space, themedStyles } from '../../theme';
import type { Message } from '../../types/chat';
import { AppText, Chip, Inline } from '../ui';

interface Props {
  message: Message;
  canRetry: boolean;
}

export default memo(function OwnMessage({ message, canRetry }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.side}>
      <View style={styles.bubble}>
        <AppText tone="onBubble" selectable>
          {message.text}
        </AppText>
      </View>
      {message.status === 'failed' && (
        <Inline>
          <AppText variant="small" tone="danger">
            Failed
          </AppText>
          <Chip
            glyph={RotateCw}
            label="Retry"
            disabled={!canRetry}
            onPress={() => dispatch(sendMessage(message))}
          />
        </Inline>
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  side: { alignItems: 'flex-end', paddingTop: space.md },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.lg,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.bubble,
  },
}));
