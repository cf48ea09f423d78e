import { memo, useCallback, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { Camera } from '../../services/capture';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { scanChanged } from '../../store/slices/scan';
import { dark, PaletteContext, space } from '../../theme';
import ServerNotice from '../common/ServerNotice';
import AimGuide from './AimGuide';
import ScanPair from './ScanPair';
import ShutterBar from './ShutterBar';
import Still from './Still';

interface Props {
  isInView: boolean;
}

/** The camera's picture and what lies over it, dark in either theme. */
export default memo(function Viewfinder({ isInView }: Props) {
  const dispatch = useAppDispatch();
  const { CameraPreview } = useServices();
  const isGranted = useAppSelector(state => state.scan.camera === 'granted');
  const step = useAppSelector(state => state.scan.step);
  const [camera, setCamera] = useState<Camera>();
  const isActive = isInView && step.name !== 'review';
  const giveUp = useCallback(
    () => dispatch(scanChanged({ camera: 'unavailable' })),
    [dispatch],
  );
  // A camera that was off can't take a photo until it reports that it runs again.
  useEffect(() => () => setCamera(undefined), [isActive]);

  return (
    <PaletteContext value={dark}>
      <View style={styles.stage}>
        <View style={StyleSheet.absoluteFill}>
          {isGranted && (
            <CameraPreview
              isActive={isActive}
              onReady={setCamera}
              onUnavailable={giveUp}
            />
          )}
        </View>
        {step.name === 'aiming' && (
          <>
            <ScrollView
              alwaysBounceVertical={false}
              style={styles.top}
              contentContainerStyle={styles.topContent}
            >
              <ScanPair />
              <ServerNotice engine="ocr" />
            </ScrollView>
            <AimGuide />
            <ShutterBar camera={camera} />
          </>
        )}
        {step.name === 'reading' && <Still uri={step.still} />}
      </View>
    </PaletteContext>
  );
});

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: dark.card },
  // A long notice scrolls, and never pushes the shutter off the screen.
  top: { flexGrow: 0 },
  topContent: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
