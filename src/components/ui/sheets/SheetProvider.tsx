import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PHONE_WIDTH, themedStyles } from '../../../theme';
import { useGlide } from '../motion';
import Toaster from '../Toaster';
import PopoverFrame from './PopoverFrame';
import SheetFrame from './SheetFrame';

export interface SheetRequest {
  title: string;
  render: (close: () => void) => ReactNode;
  /** Makes it a popover at this height in the window. */
  anchorY?: number;
  /** Called however the sheet goes, also when another takes its place. */
  onClose?: () => void;
}

export const ShowSheetContext = createContext<(sheet: SheetRequest) => void>(
  () => {},
);

export const IsSheetOpenContext = createContext(false);

/** Dims the page: only a little under a popover, whose sentence is still being read. */
function Backdrop({
  isFaint,
  onPress,
}: {
  isFaint: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  const opacity = useGlide(isFaint ? 0.4 : 1, 0);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.scrim, { opacity }]} />
    </Pressable>
  );
}

/** Holds the app's only modal: iOS drops one that opens while another is closing. */
export default function SheetProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [{ sheet, serial }, setShown] = useState<{
    sheet?: SheetRequest;
    serial: number;
  }>({ serial: 0 });
  const latest = useRef(sheet);

  const show = useCallback((next?: SheetRequest) => {
    latest.current?.onClose?.();
    latest.current = next;
    setShown(shown => ({ sheet: next, serial: shown.serial + 1 }));
  }, []);
  const close = useCallback(() => show(), [show]);

  return (
    <ShowSheetContext value={show}>
      <IsSheetOpenContext value={!!sheet}>{children}</IsSheetOpenContext>
      {sheet && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={sheet.title}
          onRequestClose={close}
        >
          {/* On Android a modal is a window of its own, outside the app's gesture root. */}
          <GestureHandlerRootView>
            <KeyboardAvoidingView behavior="padding" style={styles.layer}>
              <Backdrop isFaint={sheet.anchorY !== undefined} onPress={close} />
              <View
                key={serial}
                style={[styles.column, { paddingTop: top }]}
                onAccessibilityEscape={close}
              >
                {sheet.anchorY === undefined ? (
                  <SheetFrame title={sheet.title} onClose={close}>
                    {sheet.render(close)}
                  </SheetFrame>
                ) : (
                  <PopoverFrame anchorY={sheet.anchorY}>
                    {sheet.render(close)}
                  </PopoverFrame>
                )}
                <Toaster floats />
              </View>
            </KeyboardAvoidingView>
          </GestureHandlerRootView>
        </Modal>
      )}
    </ShowSheetContext>
  );
}

const useStyles = themedStyles(colors => ({
  layer: { flex: 1, overflow: 'hidden' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: PHONE_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
}));
