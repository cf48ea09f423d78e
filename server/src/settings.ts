import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import * as z from 'zod';
import type { ModelChoice } from './engines/language/sources';
import { DEFAULT_FOLDER, DEFAULT_HUB } from './models/store';

const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/i;
const PUBLIC_DAILY_LIMIT = 2000;
/** One core is left for HTTP: llama.cpp collapses with more threads than free cores. */
const DEFAULT_THREADS = Math.max(1, Math.min(availableParallelism() - 1, 8));

const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must start with http:// or https://' })
  .transform(url => url.replace(/\/+$/, ''));

const fileContents = z.string().transform((file, context) => {
  try {
    return readFileSync(file);
  } catch {
    context.addIssue(`must name a readable file, which ${file} is not`);
    return z.NEVER;
  }
});

const variables = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65535).default(8787),
  THREADS: whole(1, 256).default(DEFAULT_THREADS),
  QUEUE_SIZE: whole(6, 10_000).default(24),
  IDLE_UNLOAD_MINUTES: whole(0, 10_000).default(15),
  MODELS_DIR: z.string().default(DEFAULT_FOLDER),
  MODELS_HUB: webAddress.default(DEFAULT_HUB),
  TRANSLATE_MODEL: z.string().optional(),
  TRANSLATE_URL: webAddress.optional(),
  TRANSLATE_API_KEY: z.string().optional(),
  TUTOR_MODEL: z.string().optional(),
  TUTOR_URL: webAddress.optional(),
  TUTOR_API_KEY: z.string().optional(),
  TLS_CERT: fileContents.optional(),
  TLS_KEY: fileContents.optional(),
  TRUSTED_PROXIES: listOf(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      'must list IP addresses or ranges',
    ),
  ),
  ACCESS_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'must be ASCII with no spaces')
    .optional(),
  ALLOWED_ORIGINS: listOf(webAddress.transform(url => new URL(url).origin)),
  DAILY_LIMIT: whole(0, 1_000_000_000).optional(),
});

/** A setting, and another that it makes no sense without. */
const COMPANIONS = [
  ['TLS_CERT', 'TLS_KEY'],
  ['TLS_KEY', 'TLS_CERT'],
  ['TRANSLATE_URL', 'TRANSLATE_MODEL'],
  ['TRANSLATE_API_KEY', 'TRANSLATE_URL'],
  ['TUTOR_URL', 'TUTOR_MODEL'],
  ['TUTOR_API_KEY', 'TUTOR_URL'],
] as const;

/** With an address, `model` is a name on that server; without one, a GGUF file. */
function modelChoice(
  model?: string,
  url?: string,
  apiKey?: string,
): ModelChoice | undefined {
  if (!model) {
    return undefined;
  }
  return url ? { url, model, apiKey } : { file: path.resolve(model) };
}

export type Settings = ReturnType<typeof readSettings>;

/** An empty variable counts as unset. Throws one error that names every wrong setting. */
export function readSettings(env: Record<string, string | undefined>) {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, text]) => [
      name,
      text?.trim() || undefined,
    ]),
  );
  const { data, error } = variables.safeParse(given);
  const problems = [
    ...(error?.issues ?? []).map(
      issue => `${String(issue.path[0])} ${issue.message}.`,
    ),
    ...COMPANIONS.filter(([one, other]) => given[one] && !given[other]).map(
      ([one, other]) => `${one} needs ${other} too.`,
    ),
  ];
  if (!data || problems.length > 0) {
    throw new Error(problems.join('\n'));
  }

  const isShared = !LOOPBACK.test(data.HOST) || data.TRUSTED_PROXIES.length > 0;
  return {
    host: data.HOST,
    port: data.PORT,
    /** Other machines can reach the server, directly or through a proxy. */
    isShared,
    threads: data.THREADS,
    queueSize: data.QUEUE_SIZE,
    /** Zero keeps every engine loaded. */
    idleUnloadMs: data.IDLE_UNLOAD_MINUTES * 60_000,
    models: { folder: path.resolve(data.MODELS_DIR), hub: data.MODELS_HUB },
    translator: modelChoice(
      data.TRANSLATE_MODEL,
      data.TRANSLATE_URL,
      data.TRANSLATE_API_KEY,
    ),
    tutor: modelChoice(data.TUTOR_MODEL, data.TUTOR_URL, data.TUTOR_API_KEY),
    tls: data.TLS_CERT ? { cert: data.TLS_CERT, key: data.TLS_KEY } : null,
    trustedProxies: data.TRUSTED_PROXIES,
    accessToken: data.ACCESS_TOKEN,
    allowedOrigins: data.ALLOWED_ORIGINS,
    /** Requests a day from one address; zero is no limit. */
    dailyLimit: data.DAILY_LIMIT ?? (isShared ? PUBLIC_DAILY_LIMIT : 0),
  };
}
