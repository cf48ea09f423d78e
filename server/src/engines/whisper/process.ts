import { existsSync } from 'node:fs';
import { hostEngine } from '../isolate';
import { writeGraphs } from './convert/writeGraphs';
import type { WhisperFiles } from './files';
import { createListener } from './listener';
import { openNetwork } from './network';
import { createTranscriber } from './transcriber';
import { readVocabulary } from './vocabulary';

hostEngine(async (files: WhisperFiles, cpu) => {
  if (!existsSync(files.graphs)) {
    writeGraphs(files);
  }
  const vocabulary = readVocabulary(files);
  const listen = createListener(await openNetwork(files, cpu), vocabulary);
  if (await listen(new Float32Array())) {
    throw new Error(
      `The model hears words in silence. Delete ${files.graphs} to have it rebuilt.`,
    );
  }
  return createTranscriber(listen, vocabulary);
});
