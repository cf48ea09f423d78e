import {
  AudioManager,
  AudioRecorder,
  FileDirectory,
  FileFormat,
  FilePreset,
  type Result,
} from 'react-native-audio-api';
import type { Recorder } from '../capture';
import { FOLDER_NAME, temporaryFile } from './temporaryFiles';

const SAMPLE_RATE = 16_000;
const METER = {
  sampleRate: SAMPLE_RATE,
  channelCount: 1,
  bufferLength: SAMPLE_RATE / 10,
};

function orThrow<Value>(result: Result<Value>) {
  if (result.status === 'error') {
    throw new Error(result.message);
  }
  return result;
}

/** Lets other apps' sound resume. A recording stands even if that fails. */
const releaseAudio = () =>
  AudioManager.setAudioSessionActivity(false).catch(() => {});

export const recorder: Recorder = {
  async start(onLevel) {
    const tape = new AudioRecorder();
    orThrow(
      tape.enableFileOutput({
        format: FileFormat.Wav,
        channelCount: 1,
        preset: { ...FilePreset.Medium, sampleRate: SAMPLE_RATE },
        directory: FileDirectory.Cache,
        subDirectory: FOLDER_NAME,
      }),
    );
    tape.onAudioReady(METER, ({ buffer }) =>
      onLevel(Math.min(1, Math.sqrt(Math.max(0, ...buffer.getChannelData(0))))),
    );
    const release = () => {
      tape.clearOnAudioReady();
      return releaseAudio();
    };

    try {
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playAndRecord',
        iosMode: 'default',
        iosOptions: ['defaultToSpeaker'],
      });
      await AudioManager.setAudioSessionActivity(true);
      orThrow(await tape.start());
    } catch (error) {
      await release();
      throw error;
    }
    return {
      async stop() {
        const { paths } = orThrow(await tape.stop().finally(release));
        return temporaryFile(paths[0]!, 'audio/wav');
      },
    };
  },
};
