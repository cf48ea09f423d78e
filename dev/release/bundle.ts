import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const PLATFORMS = ['android', 'ios'];

/** Builds a release bundle into dist/, and lists the files in it by their path from the root. */
export function bundle(platform: string) {
  const file = path.join(ROOT, 'dist', platform, 'index.bundle');
  mkdirSync(path.dirname(file), { recursive: true });
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in the native builds, which leave that to Hermes.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${file}`,
      `--assets-dest=${path.dirname(file)}`,
      `--sourcemap-output=${file}.map`,
    ],
    { cwd: ROOT, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const map: { sources: string[] } = JSON.parse(
    readFileSync(`${file}.map`, 'utf8'),
  );
  const sources = map.sources.map(source =>
    path.relative(ROOT, source).replaceAll(path.sep, '/'),
  );
  return { file, sources };
}
