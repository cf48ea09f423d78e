import { memo } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveRecords } from '../../store/records';
import { hideToast } from '../../store/slices/toast';
import { corner, space, themedStyles } from '../../theme';
import AppText from './AppText';
import Tappable from './Tappable';

/** The current toast, at the bottom of whatever holds it. */
export default memo(function Toaster() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const action = toast?.action;
  return (
    <View style={styles.layer}>
      {toast && (
        <View role="alert" style={styles.toast}>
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
    </View>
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
    margin: space.lg,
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
