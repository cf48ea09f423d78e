import { WaveFile } from 'wavefile';
import type { Recorder } from '../../src/services/capture';
import { blobFile } from './blobFile';
import { closeStream, openStream } from './permissions';

const SAMPLE_RATE = 16_000;
const METER_MS = 50;

/** MediaRecorder writes no WAV. A recording too short to decode becomes a moment of silence. */
async function asWav(recording: Blob) {
  const samples = await new OfflineAudioContext(1, 1, SAMPLE_RATE)
    .decodeAudioData(await recording.arrayBuffer())
    .then(
      decoded => decoded.getChannelData(0),
      () => new Float32Array(SAMPLE_RATE / 10),
    );
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '32f', samples);
  wav.toBitDepth('16');
  return new Blob([new Uint8Array(wav.toBuffer())], { type: 'audio/wav' });
}

export const recorder: Recorder = {
  async start(onLevel) {
    const stream = await openStream('microphone');
    const tape = new MediaRecorder(stream);
    const taped = new Promise<Blob>(resolve => {
      tape.ondataavailable = ({ data }) => resolve(data);
    });
    tape.start();

    const audio = new AudioContext();
    const meter = audio.createAnalyser();
    audio.createMediaStreamSource(stream).connect(meter);
    const block = new Float32Array(meter.fftSize);
    const metering = setInterval(() => {
      meter.getFloatTimeDomainData(block);
      onLevel(Math.min(1, Math.sqrt(Math.max(0, ...block))));
    }, METER_MS);
    return {
      async stop() {
        clearInterval(metering);
        tape.stop();
        closeStream(stream);
        audio.close();
        return blobFile(await asWav(await taped));
      },
    };
  },
};
