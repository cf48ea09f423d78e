import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { PHONE_WIDTH, themedStyles } from '../../../theme';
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

/** Holds the app's only modal: iOS drops one that opens while another is closing. */
export default function SheetProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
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
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.layer, sheet.anchorY === undefined && styles.dimmed]}
          >
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={close}
              style={StyleSheet.absoluteFill}
            />
            <View
              key={serial}
              style={styles.column}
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
              <Toaster />
            </View>
          </KeyboardAvoidingView>
        </Modal>
      )}
    </ShowSheetContext>
  );
}

const useStyles = themedStyles(colors => ({
  layer: { flex: 1, overflow: 'hidden' },
  dimmed: { backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: PHONE_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
}));
