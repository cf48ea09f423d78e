import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { Animated, useAnimatedValue, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { space, themedStyles } from '../../theme';
import Icon from './Icon';
import { glide, useReducedMotion } from './motion';

const DELETE_DISTANCE = 96;

interface Props {
  onDelete: () => void;
  testID?: string;
  children: ReactNode;
}

/** Deletes on a swipe to the left. The row must offer another way to delete as well. */
export default memo(function SwipeToDelete({
  onDelete,
  testID,
  children,
}: Props) {
  const styles = useStyles();
  const offset = useAnimatedValue(0);
  const isReduced = useReducedMotion();
  const swipe = usePanGesture({
    testID,
    activeOffsetX: -space.md,
    failOffsetY: [-space.md, space.md],
    onUpdate: event => offset.setValue(Math.min(0, event.translationX)),
    onDeactivate: event => {
      if (!event.canceled && event.translationX < -DELETE_DISTANCE) {
        // Lists reuse this row for the next item.
        offset.setValue(0);
        onDelete();
      } else {
        glide(offset, 0, isReduced);
      }
    },
  });
  return (
    <View>
      <View style={styles.behind}>
        <Icon glyph={Trash2} tone="danger" />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View
          style={[styles.front, { transform: [{ translateX: offset }] }]}
        >
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  behind: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xxl,
    backgroundColor: colors.dangerTint,
  },
  front: { backgroundColor: colors.card },
}));
