import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { tempFolder } from '../server/support/tempFolder';

/** Chromium's arguments for a camera that sees one JPEG, or a microphone that hears one WAV, once. */
export function fakeMedia(kind: 'video' | 'audio', content: Buffer) {
  const file = path.join(
    tempFolder(),
    kind === 'video' ? 'seen.mjpeg' : 'heard.wav',
  );
  writeFileSync(file, content);
  return [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-${kind}-capture=${file}${kind === 'audio' ? '%noloop' : ''}`,
  ];
}
