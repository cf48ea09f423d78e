import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { bundle, PLATFORMS, ROOT } from './bundle';

const NOT_FOR_PHONES = /^(dev|test|bench|server)\//;
const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  COMPILERS[process.platform] ?? 'linux64-bin/hermesc',
);

for (const platform of PLATFORMS) {
  const { file, sources } = bundle(platform);
  const strays = sources.filter(source => NOT_FOR_PHONES.test(source));
  if (strays.length > 0) {
    throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  }
  const bytecode = `${file}.hbc`;
  execFileSync(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, file]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} files, ${megabytes} MB of bytecode`,
  );
}
