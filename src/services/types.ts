import type { Voice } from '../speech/voices';
import type { BuildSettings } from '../types/settings';
import type { Backend } from './backend/types';
import type { CaptureServices } from './capture';
import type { Documents } from './documents';
import type { KeyValueStore } from './storage/keyValue';

export interface Speaker {
  voices(): Promise<Voice[]>;
  /** Takes the audio session, so that speech is heard with the silent switch on. */
  claimAudio(): Promise<void>;
  /** Settles when playback ends or is stopped. A rate of 1 is normal speed. */
  speak(utterance: {
    text: string;
    voiceId: string;
    rate: number;
  }): Promise<void>;
  stop(): void;
}

export interface Clipboard {
  read(): Promise<string>;
  write(text: string): Promise<void>;
}

export interface Connectivity {
  /** Reports the present state and each change, until the returned function is called. */
  watch(listener: (isConnected: boolean) => void): () => void;
}

/** Every side effect of the app. An entry point builds these and hands them to `App`. */
export interface Services extends CaptureServices {
  backend: Backend;
  keyValue: KeyValueStore;
  speaker: Speaker;
  clipboard: Clipboard;
  connectivity: Connectivity;
  documents: Documents;
  /** Deletes any photo, recording or export that was left behind. */
  clearTemporaryFiles(): Promise<void>;
  deviceLocale: string;
  build: BuildSettings;
}
