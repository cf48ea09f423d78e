import {
  ENGINE_NAMES,
  type EngineHealth,
  type EngineName,
  type HealthReply,
} from '@wayword/contract/api';
import type { Log } from '../log';
import { createModelStore } from '../models/store';
import { createCpu } from './cpu';
import { createSlot } from './slot';
import type { EngineSources } from './types';

/**
 * Beside the tutor, a translation has three quarters of the CPU, and however
 * many translations come, the tutor keeps the other quarter.
 */
const CPU_WEIGHTS: Record<EngineName, number> = {
  translate: 3,
  ocr: 2,
  transcribe: 2,
  tutor: 1,
};
const ADVICE: Partial<Record<EngineName, string>> = {
  translate: 'To use another GGUF file, set TRANSLATE_MODEL.',
  tutor: 'To use another GGUF file, set TUTOR_MODEL.',
};
const LOGGED_PERCENT_STEP = 5;

interface PoolSettings {
  threads: number;
  idleUnloadMs: number;
  isShared: boolean;
  models: { folder: string; hub: string };
}

export type EnginePool = ReturnType<typeof createEnginePool>;

function describe({ state, model, progress, reason }: EngineHealth) {
  if (progress === undefined) {
    return `${state}, ${model}${reason ? `. ${reason}` : ''}`;
  }
  const percent = Math.floor(progress * 100);
  return `downloading ${model}, ${percent - (percent % LOGGED_PERCENT_STEP)}%`;
}

/** The four engines, on one CPU budget. */
export function createEnginePool(
  sources: EngineSources,
  { threads, idleUnloadMs, isShared, models }: PoolSettings,
  log: Log,
) {
  const cpu = createCpu(threads);
  const closing = new AbortController();

  function slotFor<Name extends EngineName>(name: Name) {
    let lastLine = '';
    return createSlot({
      source: sources[name],
      cpu: cpu.share(CPU_WEIGHTS[name]),
      resident: name === 'translate',
      idleUnloadMs,
      isShared,
      advice: ADVICE[name],
      onChange(health) {
        const line = `${name}: ${describe(health)}`;
        if (line !== lastLine && !closing.signal.aborted) {
          log(line);
        }
        lastLine = line;
      },
    });
  }

  const slots = {
    translate: slotFor('translate'),
    ocr: slotFor('ocr'),
    transcribe: slotFor('transcribe'),
    tutor: slotFor('tutor'),
  };

  async function prepare(name: EngineName) {
    const { signal } = closing;
    const onProgress = slots[name].reportProgress;
    if (!signal.aborted) {
      await slots[name].prepare(
        createModelStore({ ...models, signal, onProgress }),
      );
    }
  }

  return {
    slots,

    health: () =>
      Object.fromEntries(
        ENGINE_NAMES.map(name => [name, slots[name].health()]),
      ) as HealthReply['engines'],

    /** Translation has the network to itself first, since most of the app waits on it. */
    async prepareAll() {
      await prepare('translate');
      await Promise.all(
        ENGINE_NAMES.filter(name => name !== 'translate').map(prepare),
      );
    },

    async close() {
      closing.abort();
      await Promise.all(ENGINE_NAMES.map(name => slots[name].unload()));
    },
  };
}
