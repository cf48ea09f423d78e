import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@wayword/contract/errors';
import { hostEngine } from '../../../server/src/engines/isolate';

/** A canned engine in a process of its own. Its input names what it should do. */
hostEngine(async (setup, cpu) => {
  if (setup === 'broken') {
    throw new Error('The weights are missing.');
  }
  return async (data, { lang, signal }) => {
    switch (Buffer.from(data).toString()) {
      case 'refuse':
        throw new ApiError('unsupported_media', 'Not a photo.');
      case 'crash':
        return cpu.turn(async () => process.kill(process.pid, 'SIGKILL'));
      case 'wait':
        await Promise.all([once(signal, 'abort'), cpu.turn(async () => {})]);
        return cpu.turn(async () => 'ran after all', signal);
    }
    if (setup === 'slow') {
      console.log(`reading in ${process.pid}`);
      await sleep(1000);
      return { text: 'SALIDA' };
    }
    return cpu.turn(async () => ({
      bytes: [...data],
      lang,
      threads: cpu.threads,
      pid: process.pid,
      telemetryOff: process.env.ORT_DISABLE_TELEMETRY,
    }));
  };
});
