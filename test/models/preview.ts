import { runPreview } from '../../dev/run/preview';

await runPreview({
  kind: 'test-models',
  serverEntry: new URL('server.ts', import.meta.url),
});
