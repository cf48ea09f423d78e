import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, space, themedStyles } from '../../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Inline from '../Inline';
import { glide, useGlide, useReducedMotion } from '../motion';
import Scroller from '../Scroller';

const CLOSE_DISTANCE = 72;

interface Props {
  title: string;
  onClose: () => void;
  /** Keeps its full height, so that nothing jumps as its content changes. */
  tall?: boolean;
  /** Stands in the header, before Close. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** The panel that rises from the bottom of whatever holds it. Dragging its top down closes it. */
export default memo(function SheetFrame({
  title,
  onClose,
  tall,
  trailing,
  children,
}: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const translateY = useGlide(0, 160);
  const isReduced = useReducedMotion();
  const drag = usePanGesture({
    activeOffsetY: space.sm,
    onUpdate: event => translateY.setValue(Math.max(0, event.translationY)),
    onDeactivate: event => {
      // It returns in any case, since closing may ask a question first.
      glide(translateY, 0, isReduced);
      if (!event.canceled && event.translationY > CLOSE_DISTANCE) {
        onClose();
      }
    },
  });
  return (
    <Animated.View
      style={[
        styles.sheet,
        tall && styles.tall,
        { paddingBottom: bottom, transform: [{ translateY }] },
      ]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <Inline style={styles.header}>
            <AppText
              role="heading"
              variant="title"
              tight
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </AppText>
            {trailing}
            <IconButton
              glyph={X}
              tone="secondary"
              label="Close"
              onPress={onClose}
            />
          </Inline>
        </View>
      </GestureDetector>
      <Scroller style={styles.content}>{children}</Scroller>
    </Animated.View>
  );
});

const useStyles = themedStyles(colors => ({
  sheet: {
    maxHeight: '90%',
    marginTop: 'auto',
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    backgroundColor: colors.card,
  },
  tall: { height: '98%', maxHeight: '98%' },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: corner.pill,
    backgroundColor: colors.hairline,
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs },
  title: { flex: 1, marginVertical: space.sm },
  content: { paddingTop: space.xs },
}));
