import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { Permissions } from '../capture';

export const permissions: Permissions = {
  isGranted: async name =>
    VisionCamera[`${name}PermissionStatus`] === 'authorized',
  // On Android, asking pauses the app even when the answer is known.
  request: async name =>
    (await permissions.isGranted(name)) ||
    (name === 'camera'
      ? VisionCamera.requestCameraPermission()
      : VisionCamera.requestMicrophonePermission()),
  openSettings: () => Linking.openSettings(),
};
