import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import Voice from '@react-native-voice/voice';
import { NativeModules, Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import Tts from 'react-native-tts';
import { serverAddress } from '../../../app.json';
import { debugBuild, releaseBuild } from '../../settings/build';
import { httpBackend } from '../backend/httpBackend';
import { DATABASE_NAME } from '../storage/keyValue';
import type { Services } from '../types';
import CameraPreview from './CameraPreview';
import { connectivityOn } from './connectivity';
import { documents } from './documents';
import { gallery } from './gallery';
import { permissions } from './permissions';
import { deletePickerCopies } from './pickers';
import { recognizerOn } from './recognizer';
import { recorder } from './recorder';
import { speakerOn } from './speaker';
import { deleteTemporaryFolder } from './temporaryFiles';

export const phoneServices: Services = {
  backend: httpBackend,
  keyValue: createAsyncStorage(DATABASE_NAME),
  speaker: speakerOn(Tts, Platform.OS),
  recognizer: recognizerOn(Voice, Platform.OS),
  connectivity: connectivityOn(NetInfo),
  permissions,
  CameraPreview,
  gallery,
  recorder,
  documents,
  clipboard: {
    read: () => Clipboard.getString(),
    write: async text => Clipboard.setString(text),
  },
  async clearTemporaryFiles() {
    await Promise.all([deleteTemporaryFolder(), deletePickerCopies()]);
  },
  // On iOS, Intl gives the app's language and not the user's.
  deviceLocale: getLocales()[0]?.languageTag ?? 'en',
  build: __DEV__
    ? debugBuild(NativeModules.SourceCode.getConstants().scriptURL)
    : releaseBuild(serverAddress),
};
