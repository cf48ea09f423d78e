import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { useReplyMenu } from '../../hooks/useReplyMenu';
import { corner, space, TAP_TARGET, themedStyles } from '../../theme';
import { IconButton, Spinner } from '../ui';
import Markdown from './Markdown';

interface Props {
  text: string;
  isBeingWritten?: boolean;
}

export default memo(function TutorMessage({ text, isBeingWritten }: Props) {
  const styles = useStyles();
  const openMenu = useReplyMenu();
  return (
    <View style={styles.side}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        testID="tutor reply"
        onLongPress={() => text && openMenu(text)}
        style={styles.bubble}
      >
        {text ? (
          <Markdown text={text} />
        ) : (
          <Spinner label="The tutor is writing" />
        )}
      </Pressable>
      <View style={styles.margin}>
        {!isBeingWritten && (
          <IconButton
            glyph={Ellipsis}
            tone="secondary"
            label="More for this reply"
            onPress={() => openMenu(text)}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  side: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: space.md },
  bubble: {
    flexShrink: 1,
    padding: space.md,
    borderRadius: corner.lg,
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.card,
  },
  margin: { width: TAP_TARGET },
}));
