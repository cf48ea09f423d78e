import { runPreview } from './preview';

await runPreview({
  kind: 'default-models',
  serverEntry: new URL('../../server/src/main.ts', import.meta.url),
});
