import { isolate } from '../../../server/src/engines/isolate';
import { runServer } from '../../../server/src/run';
import { fakeSources } from '../support/fakeEngines';

const ENTRY = new URL('./hostedEngine.ts', import.meta.url);

async function load(cpu) {
  const { run, dispose } = await isolate(ENTRY, 'slow', cpu);
  return { read: run, dispose };
}

await runServer(() =>
  fakeSources({
    ocr: { model: 'Slow canned reader', prepare: async () => ({ load }) },
  }),
);
