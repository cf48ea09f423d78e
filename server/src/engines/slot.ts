import type { EngineHealth } from '@wayword/contract/api';
import { ApiError } from '@wayword/contract/errors';
import type { ModelStore } from '../models/types';
import type {
  CpuShare,
  Engine,
  EngineSource,
  PreparedEngine,
  WithEngine,
} from './types';

/** A failed load is tried again, since memory or a remote server may have come back. */
const RETRY_LOAD_MS = 30_000;
const WITHHELD = "A model is missing or won't load. The server's log says why.";

interface SlotOptions<T extends Engine> {
  source: EngineSource<T>;
  cpu: CpuShare;
  /** Loads as soon as it is prepared, and stays loaded. */
  resident: boolean;
  /** Zero never unloads. */
  idleUnloadMs: number;
  /** Another way out, told when the model can't be had. */
  advice?: string;
  /** Reasons name local paths and addresses, so strangers are not told them. `onChange` is. */
  isShared: boolean;
  onChange: (health: EngineHealth) => void;
}

const reasonOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

/** Refusals and cancellations say nothing against the engine. */
const isFault = (error: unknown) =>
  !(error instanceof ApiError) && (error as Error)?.name !== 'AbortError';

/** The life of one engine: prepared once, then loaded and unloaded as needed. */
export function createSlot<T extends Engine>({
  source,
  cpu,
  resident,
  idleUnloadMs,
  advice = '',
  isShared,
  onChange,
}: SlotOptions<T>) {
  let health: EngineHealth = { state: 'loading', model: source.model };
  let prepared: PreparedEngine<T> | undefined;
  let loaded: Promise<T> | undefined;
  let unloaded: Promise<unknown> = Promise.resolve();
  let retryAt = 0;
  let users = 0;
  let faulted = false;
  let idleTimer: NodeJS.Timeout | undefined;

  function report(change: Omit<EngineHealth, 'model'>) {
    const whole = { model: source.model, ...prepared?.fallback, ...change };
    health = isShared && whole.reason ? { ...whole, reason: WITHHELD } : whole;
    onChange(whole);
  }

  function notReady() {
    const { state, model, progress, reason } = health;
    const doing =
      progress === undefined
        ? 'getting ready'
        : `downloading (${Math.floor(progress * 100)}%)`;
    return new ApiError(
      'not_ready',
      state === 'failed'
        ? `${model} is not available. ${reason}`
        : `${model} is still ${doing}.`,
    );
  }

  async function load(from: PreparedEngine<T>) {
    // Two copies of a model may not fit in memory.
    await unloaded;
    try {
      const engine = await from.load(cpu);
      report({ state: 'ready' });
      return engine;
    } catch (error) {
      loaded = undefined;
      retryAt = Date.now() + RETRY_LOAD_MS;
      report({ state: 'failed', reason: reasonOf(error) });
      throw notReady();
    }
  }

  async function unload() {
    clearTimeout(idleTimer);
    if (loaded) {
      // An engine that fails to load or to dispose is gone all the same.
      unloaded = loaded.then(engine => engine.dispose()).catch(() => {});
    }
    loaded = undefined;
    faulted = false;
    await unloaded;
  }

  const withEngine: WithEngine<T> = async work => {
    if (!prepared || Date.now() < retryAt) {
      throw notReady();
    }
    clearTimeout(idleTimer);
    users++;
    try {
      loaded ??= load(prepared);
      return await work(await loaded);
    } catch (error) {
      faulted ||= isFault(error);
      throw error;
    } finally {
      users--;
      if (users === 0 && faulted) {
        unload();
      } else if (users === 0 && !resident && idleUnloadMs > 0) {
        idleTimer = setTimeout(unload, idleUnloadMs).unref();
      }
    }
  };

  return {
    withEngine,
    unload,
    health: () => health,
    reportProgress: (progress: number) =>
      report({ state: 'loading', progress }),

    /** Never throws: a failure shows in `health`. */
    async prepare(models: ModelStore) {
      try {
        prepared = await source.prepare(models);
      } catch (error) {
        const reason = `${reasonOf(error)} ${advice}`.trim();
        return report({ state: 'failed', reason });
      }
      if (resident) {
        withEngine(async () => {}).catch(() => {});
      } else {
        report({ state: 'ready' });
      }
    },
  };
}
