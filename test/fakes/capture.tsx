import { useEffect } from 'react';

/** The user grants whatever `answers` allows, once asked. */
function fakePermissions() {
  const answers = { camera: true, microphone: true };
  const asked = new Set();
  return {
    answers,
    isGranted: jest.fn(async name => asked.has(name) && answers[name]),
    request: jest.fn(async name => {
      asked.add(name);
      return answers[name];
    }),
    openSettings: jest.fn(async () => {}),
  };
}

/** A test speaks through `listener`. */
function fakeRecognizer(inUse) {
  const recognizer = {
    listener: undefined,
    start: jest.fn(async (_, listener) => {
      recognizer.listener = listener;
      inUse.add('recogniser');
    }),
    stop: jest.fn(async () => recognizer.listener.onEnd()),
    release: jest.fn(async () => {
      inUse.delete('recogniser');
    }),
  };
  return recognizer;
}

/** `inUse` names each device that is on, and each photo or file that is not yet discarded. */
export function fakeCapture() {
  const inUse = new Set();
  let serial = 0;

  function temporary(kind) {
    const uri = `file:///${kind}-${++serial}`;
    inUse.add(uri);
    return { uri, upload: { uri }, discard: async () => inUse.delete(uri) };
  }

  const saveJpeg = jest.fn(async () => temporary('jpeg'));
  const newPhoto = async () => ({
    ...temporary('photo'),
    width: 3024,
    height: 4032,
    saveJpeg,
  });
  const camera = {
    isPresent: true,
    hasFlash: true,
    takePhoto: jest.fn(newPhoto),
  };

  function CameraPreview({ isActive, onReady, onUnavailable }) {
    useEffect(() => {
      if (!camera.isPresent) {
        onUnavailable();
      } else if (isActive) {
        inUse.add('camera');
        onReady(camera);
        return () => inUse.delete('camera');
      }
    }, [isActive, onReady, onUnavailable]);
    return null;
  }

  return {
    inUse,
    camera,
    newPhoto,
    saveJpeg,
    CameraPreview,
    permissions: fakePermissions(),
    gallery: { pickPhoto: jest.fn(newPhoto) },
    recognizer: fakeRecognizer(inUse),
    recorder: {
      start: jest.fn(async () => {
        inUse.add('recorder');
        return {
          async stop() {
            inUse.delete('recorder');
            return temporary('wav');
          },
        };
      }),
    },
  };
}
