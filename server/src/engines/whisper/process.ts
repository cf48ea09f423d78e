import { existsSync } from 'node:fs';
import { hostEngine } from '../isolate';
import { writeGraphs } from './convert/writeGraphs';
import type { WhisperFiles } from './files';
import { openNetwork } from './network';
import { createTranscriber } from './transcriber';
import { readVocabulary } from './vocabulary';

hostEngine(async (files: WhisperFiles, cpu) => {
  if (!existsSync(files.graphs)) {
    writeGraphs(files);
  }
  return createTranscriber(
    await openNetwork(files, cpu),
    readVocabulary(files),
  );
});
