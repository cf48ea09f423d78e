import type { ComponentType } from 'react';
import type { Upload } from './backend/types';

export type Permission = 'camera' | 'microphone';

export interface Permissions {
  /** Never prompts. */
  isGranted(permission: Permission): Promise<boolean>;
  /** Prompts, unless the system already has its answer. True if granted. */
  request(permission: Permission): Promise<boolean>;
  /** Opens the system's settings for this app. Rejects if they can't be opened. */
  openSettings(): Promise<void>;
}

/** A file of the app's own, in a folder that `clearTemporaryFiles` empties. */
export interface TemporaryFile {
  /** An address that `Image` can show, with its scheme. */
  uri: string;
  upload: Upload;
  /** Deletes the file. Called once. */
  discard(): Promise<void>;
}

/** A picture's pixels, already turned upright. */
export interface Photo {
  width: number;
  height: number;
  /** Encodes the pixels afresh at this exact size, so that no metadata survives. `quality` is 0 to 100. */
  saveJpeg(format: {
    width: number;
    height: number;
    quality: number;
  }): Promise<TemporaryFile>;
  /** Frees the pixels and any copy that a picker made, never a gallery original or a saved JPEG. Called once. */
  discard(): Promise<void>;
}

export interface Camera {
  hasFlash: boolean;
  /** `flash` is true only where `hasFlash` is. */
  takePhoto(options: { flash: boolean }): Promise<Photo>;
}

/** Both callbacks keep their identity between renders. */
export interface CameraPreviewProps {
  /** While false, the camera is off. */
  isActive: boolean;
  /** Called each time the preview starts to run. */
  onReady(camera: Camera): void;
  /** There is no camera, or it could not start or go on. To try again, the preview is mounted afresh. */
  onUnavailable(): void;
}

export interface Gallery {
  /** Needs no permission. Gives nothing if the user backs out, and rejects if the file is no picture. */
  pickPhoto(): Promise<Photo | undefined>;
}

/** Loudness, from 0 (silence) to 1 (a loud voice close by), as often as the device reports it. */
export type LevelListener = (level: number) => void;

/** Events may repeat, come in any order, or come after `release`: the caller copes. */
export interface RecognizerListener {
  /** All that was heard since `start`, whether partial or final. */
  onText(text: string): void;
  onLevel: LevelListener;
  /** No more text will come: the final text was given, or no speech was heard. */
  onEnd(): void;
  /** Any other error, such as a language that turns out not to be installed. */
  onFailure(): void;
}

/** Speech recognition that runs on the device, and never through its maker's servers. */
export interface Recognizer {
  /**
   * Listens in a locale such as `es-ES`; the microphone is already granted.
   * Where the device can't, this rejects or `onFailure` follows.
   */
  start(locale: string, listener: RecognizerListener): Promise<void>;
  /** Stops listening and asks for the final text, without waiting for it. */
  stop(): Promise<void>;
  /** Gives up the microphone and the audio session. It follows every `start`, and is also called when idle. */
  release(): Promise<void>;
}

export interface Recording {
  /** Gives up the microphone and the audio session, and gives a WAV file. Called once, also to cancel. */
  stop(): Promise<TemporaryFile>;
}

export interface Recorder {
  /**
   * Records until stopped, in 16 kHz 16-bit mono where the device can; the
   * microphone is already granted. Rejects if it is missing or in use.
   */
  start(onLevel: LevelListener): Promise<Recording>;
}

/** The camera, the gallery and the microphone. These decide nothing: sizes, timers and fallbacks are the caller's. */
export interface CaptureServices {
  permissions: Permissions;
  /** The back camera's picture, cropped to fill its parent. Mounted only once the camera is granted. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  gallery: Gallery;
  recognizer: Recognizer;
  recorder: Recorder;
}
