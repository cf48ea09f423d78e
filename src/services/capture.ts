/** The camera, the gallery and the microphone. */
export interface CaptureServices {
  recognizer: {
    /** Gives up the microphone and the audio session. */
    release(): Promise<void>;
  };
}
