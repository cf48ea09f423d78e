import { runPreview } from './preview';

await runPreview({
  kind: 'stand-in',
  serverEntry: new URL('../standIn/main.ts', import.meta.url),
});
