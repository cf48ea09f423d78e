import type { Permission, Permissions } from '../../src/services/capture';

const DEVICES: Record<Permission, MediaStreamConstraints> = {
  camera: { video: { facingMode: 'environment', width: 1920 } },
  // These filters are for calls; the server gets the sound as it is.
  microphone: {
    audio: {
      echoCancellation: false,
      noiseSuppression: false,
      autoGainControl: false,
    },
  },
};

export const openStream = (device: Permission) =>
  navigator.mediaDevices.getUserMedia(DEVICES[device]);

export const closeStream = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

/** A browser may go on reporting "prompt" for what was allowed for this visit only. */
const allowedOnce = new Set<Permission>();

export const permissions: Permissions = {
  async isGranted(name) {
    const { state } = await navigator.permissions.query({ name });
    return state === 'prompt' ? allowedOnce.has(name) : state === 'granted';
  },
  async request(name) {
    if (await permissions.isGranted(name)) {
      return true;
    }
    const error = await openStream(name).then(closeStream, (e: Error) => e);
    // A missing device is no refusal: it is reported when it is used.
    if (error?.name === 'NotAllowedError') {
      return false;
    }
    allowedOnce.add(name);
    return true;
  },
  async openSettings() {
    throw new Error("A page can't open the browser's settings.");
  },
};
