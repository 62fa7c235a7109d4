import { isIP } from 'node:net';
import * as z from 'zod';

const MIN_SECRET_CHARS = 32;
const MIN_DISTINCT_CHARS = 10;

/** It cannot measure randomness, but it stops a short word, a repeated one and a pasted example. */
function isStrongSecret(secret: string): boolean {
  const repeats = /^(.+?)\1+/.exec(secret)?.[0] ?? '';
  return (
    secret.length >= MIN_SECRET_CHARS &&
    new Set(secret).size >= MIN_DISTINCT_CHARS &&
    repeats.length < secret.length / 2 &&
    !/change.?me/i.test(secret)
  );
}

function isOrigin(text: string): boolean {
  const url = URL.parse(text);
  return url !== null && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`;
}

/** Fastify would read a count of proxies, such as 1, as the address 0.0.0.1, and then trust no proxy. */
function isAddressList(text: string): boolean {
  return text
    .split(',')
    .map((part) => part.trim().replace(/\/.*/, ''))
    .every((address) => isIP(address) || ['loopback', 'linklocal', 'uniquelocal'].includes(address));
}

export function textSetting(wanted: string, isGood: (value: string) => boolean = () => true): z.ZodString {
  return z.string(`is not set: it must be ${wanted}`).refine(isGood, `must be ${wanted}`);
}

const port = textSetting(
  'a port number from 1 to 65535',
  (value) => /^[1-9]\d*$/.test(value) && Number(value) <= 65_535,
).transform(Number);

export const storageSettings = z.object({
  DATABASE_URL: textSetting('an address such as postgres://user:password@host/database', (value) =>
    /^postgres(ql)?:\/\//.test(value),
  ),
  PHOTO_DIR: textSetting('the directory that holds the photos'),
});

export const serverSettings = storageSettings.extend({
  JWT_SECRET: textSetting(
    `at least ${MIN_SECRET_CHARS} random characters, as from "openssl rand -hex 32"`,
    isStrongSecret,
  ),
  PUBLIC_URL: textSetting(
    'the address that phones and buyers use, with no path, such as https://pool.example.org',
    isOrigin,
  ).transform((value) => new URL(value).origin),
  PORT: port.default(3000),
  HOST: textSetting('an address to listen on').default('0.0.0.0'),
  TRUST_PROXY: textSetting(
    "the proxy's addresses or ranges, parted by commas, such as loopback,10.0.0.0/8",
    isAddressList,
  ).default('loopback'),
  METRICS_PORT: port.optional(),
  METRICS_HOST: textSetting('an address to listen on').default('127.0.0.1'),
  EXPO_ACCESS_TOKEN: textSetting("the access token of the app's Expo project").optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug'], 'must be error, warn, info or debug').default('info'),
});

/** Its message names each setting at fault, and never quotes a value. */
export class SettingError extends Error {}

export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.output<Schema> {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new SettingError(
    parsed.error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'),
  );
}

/** Runs the first step that uses a setting. If it fails, the error names that setting. */
export async function using<Result>(settingName: string, step: () => Promise<Result>): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SettingError(`${settingName} cannot be used: ${message || code}.`);
  }
}
