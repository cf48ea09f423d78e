import path from 'node:path';
import { expect, it } from 'vitest';
import { readSettings } from '../../../server/src/settings';

it('is private and unlimited by default, and takes empty for unset', () => {
  expect(readSettings({ PORT: '', ACCESS_TOKEN: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    dailyLimit: 0,
    allowedOrigins: [],
    accessToken: undefined,
    translator: undefined,
  });
});

it.each([
  [{ HOST: 'localhost' }, 0],
  [{ HOST: '::1' }, 0],
  [{ HOST: '0.0.0.0' }, 2000],
  [{ HOST: '127.example.org' }, 2000],
  [{ TRUSTED_PROXIES: '127.0.0.1' }, 2000],
  [{ HOST: '::', DAILY_LIMIT: '0' }, 0],
  [{ DAILY_LIMIT: '5' }, 5],
])('gives %o a daily limit of %i', (env, limit) => {
  expect(readSettings(env).dailyLimit).toBe(limit);
});

it('takes another model as a file, or by name on a server', () => {
  expect(
    readSettings({
      TRANSLATE_MODEL: 'other.gguf',
      TUTOR_URL: 'http://localhost:11434/v1/',
      TUTOR_MODEL: 'gemma',
      TUTOR_API_KEY: 'key',
    }),
  ).toMatchObject({
    translator: { file: path.resolve('other.gguf') },
    tutor: { url: 'http://localhost:11434/v1', model: 'gemma', apiKey: 'key' },
  });
});

it('writes origins as browsers send them', () => {
  const ALLOWED_ORIGINS = 'https://App.example:443/, http://localhost:5173';
  expect(readSettings({ ALLOWED_ORIGINS }).allowedOrigins).toEqual([
    'https://app.example',
    'http://localhost:5173',
  ]);
});

it('names every wrong setting at once', () => {
  const read = () =>
    readSettings({
      PORT: 'eighty',
      THREADS: '0',
      TUTOR_URL: 'localhost:11434',
      TLS_CERT: 'missing.pem',
      TRUSTED_PROXIES: 'all',
      ACCESS_TOKEN: 'two words',
      ALLOWED_ORIGINS: '*',
    });
  expect(read).toThrow(
    [
      'PORT must be a whole number from 0 to 65535.',
      'THREADS must be a whole number from 1 to 256.',
      'TUTOR_URL must start with http:// or https://.',
      'TLS_CERT must name a readable file, which missing.pem is not.',
      'TRUSTED_PROXIES must list IP addresses or ranges.',
      'ACCESS_TOKEN must be ASCII with no spaces.',
      'ALLOWED_ORIGINS must start with http:// or https://.',
      'TLS_CERT needs TLS_KEY too.',
      'TUTOR_URL needs TUTOR_MODEL too.',
    ].join('\n'),
  );
});
