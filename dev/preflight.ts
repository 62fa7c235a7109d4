import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { devDatabaseUrl, ensureDatabase } from './kit/database';

/** Something for the person to put right. Its one sentence is shown without a stack. */
export class SetupError extends Error {}

const EXAMPLE = 'postgres://user:password@localhost/crop_pool';

/** The address of the development database, which is created if it is missing. */
export async function requireDatabase(name: string): Promise<string> {
  try {
    const url = devDatabaseUrl(name);
    await ensureDatabase(url);
    return url;
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    throw new SetupError(
      cause instanceof pg.DatabaseError
        ? `PostgreSQL refused (${message}), so set DATABASE_URL to a user who may create databases, as in ${EXAMPLE}.`
        : `PostgreSQL cannot be reached (${code ?? message}), so start it or set DATABASE_URL, as in ${EXAMPLE}.`,
      { cause },
    );
  }
}

export async function requireFreePort(port: number): Promise<void> {
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch((cause: unknown) => {
    throw new SetupError(
      `Port ${port} is taken, so stop the program that uses it, or set PORT and APP_PORT to free ports.`,
      { cause },
    );
  });
  await once(probe.close(), 'close');
}
