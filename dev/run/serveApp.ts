import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, createServer, preview } from 'vite';

export type PreviewKind = 'default-models' | 'test-models' | 'stand-in';

export interface AppOptions {
  kind: PreviewKind;
  webPort: number;
  serverUrl: string;
  /** A production build, in place of the reloading dev server. */
  production?: boolean;
}

/** Serves the app's browser entry, and gives the function that stops it. */
export async function serveApp({
  kind,
  webPort,
  serverUrl,
  production,
}: AppOptions) {
  const address = { host: '127.0.0.1', port: webPort, strictPort: true };
  const config = {
    configFile: path.join(import.meta.dirname, '../vite.config.ts'),
    logLevel: 'warn' as const,
    server: address,
    preview: address,
    define: {
      'import.meta.env.VITE_PREVIEW_KIND': JSON.stringify(kind),
      'import.meta.env.VITE_SERVER_URL': JSON.stringify(serverUrl),
    },
  };
  if (!production) {
    const server = await (await createServer(config)).listen();
    return () => server.close();
  }
  // Under a test runner this is "test", which would give React's development build.
  process.env.NODE_ENV = 'production';
  const outDir = await mkdtemp(path.join(tmpdir(), 'wayword-web-'));
  const built = { ...config, build: { outDir, emptyOutDir: false } };
  await build(built);
  const server = await preview(built);
  return async () => {
    await server.close();
    await rm(outDir, { recursive: true });
  };
}
