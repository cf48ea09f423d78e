import { memo, useEffect } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveRecords } from '../../store/records';
import { hideToast } from '../../store/slices/toast';
import { corner, space, themedStyles } from '../../theme';
import AppText from './AppText';
import Tappable from './Tappable';
import { useAnnouncement } from './useAnnouncement';

const BRIEF_MS = 3000;
const LONG_MS = 7000;
/** Clears the tab bar, and a page's footer. */
const LIFT = 76;

export default memo(function Toaster() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(toast ? [toast.message, toast.detail].join('. ') : undefined);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => dispatch(hideToast()),
        toast.detail || toast.action ? LONG_MS : BRIEF_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast, dispatch]);

  const action = toast?.action;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      {toast && (
        <View
          role="alert"
          style={[styles.toast, { marginBottom: bottom + LIFT }]}
        >
          <View style={styles.texts}>
            <AppText variant="strong" tone="ground">
              {toast.message}
            </AppText>
            {!!toast.detail && (
              <AppText variant="small" tone="ground">
                {toast.detail}
              </AppText>
            )}
          </View>
          {action && (
            <Tappable
              style={styles.action}
              onPress={() => {
                dispatch(hideToast());
                dispatch(saveRecords(action.change));
              }}
            >
              <AppText
                variant="strong"
                tone="ground"
                style={styles.actionLabel}
              >
                {action.label}
              </AppText>
            </Tappable>
          )}
        </View>
      )}
    </KeyboardAvoidingView>
  );
});

const useStyles = themedStyles(colors => ({
  layer: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    marginHorizontal: space.lg,
    borderRadius: corner.md,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  texts: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
