import { execFileSync } from 'node:child_process';
import { findProgram } from './findProgram';

const HEADER_BYTES = 44;

/** A 22 kHz mono WAV file of espeak-ng saying `text`, a little slower than its default. */
export function synthesiseSpeech(text: string, voice = 'en-us'): Buffer {
  const wav = execFileSync(
    findProgram('espeak-ng') ?? 'espeak-ng',
    ['-v', voice, '-s', '145', '--stdin', '--stdout'],
    { input: text, maxBuffer: Infinity },
  );
  // On a pipe, espeak-ng can't go back to fill in the two lengths.
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(wav.length - HEADER_BYTES, HEADER_BYTES - 4);
  return wav;
}
