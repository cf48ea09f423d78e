import { existsSync } from 'node:fs';
import path from 'node:path';
import type { TranscribeReply } from '@wayword/contract/api';
import { whileLocked } from '../../models/lock';
import { createCpu } from '../cpu';
import { isolate } from '../isolate';
import type { CpuShare, EngineSource, Transcriber } from '../types';
import type { WhisperFiles } from './files';
import { hubFiles, WHISPER_SMALL } from './models';

/** Raise it whenever convert/ comes to write something else. */
const GRAPHS_VERSION = 2;
const ENTRY = new URL('./process.ts', import.meta.url);

export const whisperSource = (
  model = WHISPER_SMALL,
): EngineSource<Transcriber> => ({
  model: model.repo,

  async prepare(store) {
    const [config, generation, preprocessor, tokenizer, weights] =
      await store.fetch(hubFiles(model));
    const graphs = path.join(
      store.folder,
      model.repo,
      `onnx-v${GRAPHS_VERSION}-${model.revision.slice(0, 8)}`,
    );

    async function load(cpu: CpuShare) {
      const { run, dispose } = await isolate<WhisperFiles, TranscribeReply>(
        ENTRY,
        { config, generation, preprocessor, tokenizer, weights, graphs },
        cpu,
      );
      return { transcribe: run, dispose };
    }

    // The engine's process writes the graphs when it first loads. No request should wait for that.
    if (!existsSync(graphs)) {
      await whileLocked(graphs, new AbortController().signal, async () => {
        const engine = await load(createCpu(1).share());
        await engine.dispose();
      });
    }
    return { load };
  },
});
