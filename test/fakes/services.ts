import { fakeBackend } from './backend';
import { fakeCapture } from './capture';
import { fakeDocuments } from './documents';

const voice = (locale, more = {}) => ({
  id: locale,
  locale,
  worksOffline: true,
  quality: 1,
  ...more,
});

/** Speech lasts until `finish` or `stop` is called. */
function fakeSpeaker() {
  const speaker = {
    finish: () => {},
    voices: jest.fn(async () =>
      ['en-US', 'es-ES', 'fr-FR', 'ja-JP', 'ar-SA'].map(locale =>
        voice(locale),
      ),
    ),
    claimAudio: jest.fn(async () => {}),
    speak: jest.fn(() => new Promise(resolve => (speaker.finish = resolve))),
    stop: jest.fn(() => speaker.finish()),
  };
  return speaker;
}

function fakeClipboard() {
  const clipboard = {
    text: '',
    read: async () => clipboard.text,
    write: async text => {
      clipboard.text = text;
    },
  };
  return clipboard;
}

function fakeConnectivity() {
  const listeners = new Set();
  let isConnected = true;
  return {
    watch(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    set(next) {
      isConnected = next;
      listeners.forEach(listener => listener(next));
    },
  };
}

export const fakeServices = keyValue => ({
  ...fakeCapture(),
  keyValue,
  backend: fakeBackend(),
  speaker: fakeSpeaker(),
  clipboard: fakeClipboard(),
  connectivity: fakeConnectivity(),
  documents: fakeDocuments(),
  clearTemporaryFiles: jest.fn(async () => {}),
  deviceLocale: 'en-GB',
  build: { serverAddress: 'https://wayword.test', allowsPlainHttp: false },
});
