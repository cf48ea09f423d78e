import { memo, useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../capture';
import { photoOf } from './photo';

async function takePhoto(output: CameraPhotoOutput, flash: boolean) {
  const shot = await output.capturePhoto(
    { flashMode: flash ? 'on' : 'off', enableShutterSound: false },
    {},
  );
  try {
    return photoOf(await shot.toImageAsync());
  } finally {
    shot.dispose();
  }
}

export default memo(function CameraPreview({
  isActive,
  onReady,
  onUnavailable,
}: CameraPreviewProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });
  // The library's own hook can't tell "no camera" from "still looking".
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      found => (found ? setDevice(found) : onUnavailable()),
      onUnavailable,
    );
  }, [onUnavailable]);
  const handOver = useCallback(
    () =>
      onReady({
        hasFlash: !!device?.hasFlash,
        takePhoto: ({ flash }) => takePhoto(output, flash),
      }),
    [device, output, onReady],
  );

  return (
    device && (
      <Camera
        device={device}
        outputs={[output]}
        isActive={isActive}
        resizeMode="cover"
        enableNativeTapToFocusGesture
        enableNativeZoomGesture
        onStarted={handOver}
        onError={onUnavailable}
        style={StyleSheet.absoluteFill}
      />
    )
  );
});
