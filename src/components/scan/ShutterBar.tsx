import Images from 'lucide-react-native/icons/images';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { memo } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Camera } from '../../services/capture';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { scanFromGallery, scanWithCamera } from '../../store/scanPhoto';
import { scanChanged } from '../../store/slices/scan';
import { corner, space, themedStyles } from '../../theme';
import { IconButton, Inline, Tappable } from '../ui';

const SHUTTER = 72;

interface Props {
  /** None until the preview runs. */
  camera: Camera | undefined;
}

export default memo(function ShutterBar({ camera }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const flash = useAppSelector(state => state.scan.flash);
  return (
    <Inline style={styles.bar}>
      <IconButton
        glyph={Images}
        ground="field"
        label="Choose a photo"
        disabled={!isOnline}
        onPress={() => dispatch(scanFromGallery())}
      />
      <Tappable
        aria-label="Take photo"
        disabled={!camera || !isOnline}
        onPress={() => camera && dispatch(scanWithCamera(camera))}
        style={styles.ring}
      >
        <View style={styles.disc} />
      </Tappable>
      <IconButton
        glyph={flash ? Zap : ZapOff}
        filled={flash}
        tone={flash ? 'onAccent' : 'text'}
        ground={flash ? 'accent' : 'field'}
        label={flash ? 'Turn flash off' : 'Turn flash on'}
        disabled={!camera?.hasFlash}
        onPress={() => dispatch(scanChanged({ flash: !flash }))}
      />
    </Inline>
  );
});

const useStyles = themedStyles(colors => ({
  bar: {
    justifyContent: 'space-around',
    padding: space.lg,
    backgroundColor: colors.ground,
  },
  ring: {
    width: SHUTTER,
    height: SHUTTER,
    padding: space.xs,
    borderWidth: space.xs,
    borderRadius: corner.pill,
    borderColor: colors.text,
  },
  disc: { flex: 1, borderRadius: corner.pill, backgroundColor: colors.text },
}));
