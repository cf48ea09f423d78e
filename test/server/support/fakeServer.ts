import { onTestFinished } from 'vitest';
import { startServer } from '../../../server/src/server';
import { readSettings } from '../../../server/src/settings';
import { clientOf } from './client';
import { fakeSources } from './fakeEngines';

/** The real server on canned engines, for as long as the test runs. */
export async function startFakeServer({ env = {}, ...sources } = {}) {
  const logs = [];
  const { url, close } = await startServer(
    readSettings({ PORT: '0', ...env }),
    fakeSources(sources),
    line => logs.push(line),
  );
  onTestFinished(close);
  return { ...clientOf(url), logs, close };
}
