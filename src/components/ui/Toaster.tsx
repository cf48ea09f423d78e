import { memo } from 'react';
import { Animated, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveRecords } from '../../store/records';
import { hideToast, type Toast } from '../../store/slices/toast';
import { corner, space, themedStyles } from '../../theme';
import AppText from './AppText';
import { useGlide } from './motion';
import Tappable from './Tappable';

interface Props {
  /** Lies over the middle of whatever holds it. Otherwise it takes room, and so covers nothing. */
  floats?: boolean;
}

function ToastView({ message, detail, action }: Toast) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const opacity = useGlide(1, 0);
  return (
    <Animated.View role="alert" style={[styles.toast, { opacity }]}>
      <View style={styles.texts}>
        <AppText variant="strong" tone="ground" tight>
          {message}
        </AppText>
        {!!detail && (
          <AppText variant="small" tone="ground" tight>
            {detail}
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
            tight
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Animated.View>
  );
}

export default memo(function Toaster({ floats }: Props) {
  const styles = useStyles();
  const toast = useAppSelector(state => state.toast);
  return (
    toast && (
      <View style={floats && styles.layer}>
        <ToastView {...toast} />
      </View>
    )
  );
});

const useStyles = themedStyles(colors => ({
  layer: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    borderRadius: corner.md,
    backgroundColor: colors.text,
  },
  texts: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
