import {
  createContext,
  memo,
  useCallback,
  useRef,
  type ReactNode,
} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { space } from '../../theme';
import { useReducedMotion } from './motion';

/** In a browser, content with no control can be scrolled by keyboard only if it takes focus. */
const KEYBOARD_STOP = Platform.select({ web: 0 as const });

/** Keeps one row above a revealed view in sight, which shows that the page has moved. */
const LEAD_IN = 72;

/** A browser has only the older name. */
const focusedInput =
  TextInput.State.currentlyFocusedInput ??
  TextInput.State.currentlyFocusedField;

/** Scrolls down to all of a view, or to its start if it is too tall, unless the user is typing. */
export const RevealContext = createContext((_view: View) => {});

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The padded, scrolling body of a page or a sheet. */
export default memo(function Scroller({ children, style }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const sight = useRef({ top: 0, height: Infinity });
  const animated = !useReducedMotion();

  const reveal = useCallback(
    (view: View) =>
      view.measureLayout(content.current!, (_left, top, _width, height) => {
        const room = sight.current.height - height - space.md;
        const y = top - Math.max(LEAD_IN, room);
        if (y > sight.current.top && !focusedInput()) {
          scroller.current?.scrollTo({ y, animated });
        }
      }),
    [animated],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={KEYBOARD_STOP}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        sight.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        sight.current.height = nativeEvent.layout.height;
      }}
      contentContainerStyle={styles.fill}
    >
      <View ref={content} collapsable={false} style={[styles.content, style]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    paddingTop: space.md,
  },
});
