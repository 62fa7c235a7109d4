import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';
const NOT_PERMITTED = '42501';

/** `DATABASE_URL`, or else this database on the local server, as the current user. A socket usually asks for no password. */
export function devDatabaseUrl(name = 'crop_pool'): string {
  const { DATABASE_URL, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const socketDir = SOCKET_DIRS.find((dir) => existsSync(`${dir}/.s.PGSQL.${PGPORT}`));
  const url = new URL(DATABASE_URL || `postgres://localhost/${name}${socketDir ? `?host=${socketDir}` : ''}`);
  if (!url.username && !url.searchParams.has('user')) url.searchParams.set('user', PGUSER);
  if (url.pathname.length <= 1) url.pathname = `/${name}`;
  return url.href;
}

function nameOf(url: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

function sibling(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

async function runOn(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function createDatabase(url: string, templateUrl?: string): Promise<void> {
  // Limits on names count characters, which needs UTF-8 whatever the server's default is.
  const from = templateUrl ? nameOf(templateUrl) : `template0 encoding 'UTF8' lc_collate 'C' lc_ctype 'C'`;
  return runOn(sibling(url, 'postgres'), `create database ${nameOf(url)} template ${from}`);
}

async function dropDatabase(url: string): Promise<void> {
  const statement = `drop database ${nameOf(url)}`;
  try {
    await runOn(sibling(url, 'postgres'), `${statement} with (force)`);
  } catch (error) {
    // Only a superuser may force autovacuum out of a database, but a plain drop stops it for anyone.
    if (!(error instanceof pg.DatabaseError && error.code === NOT_PERMITTED)) throw error;
    await runOn(sibling(url, 'postgres'), statement);
  }
}

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runOn(url, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    await createDatabase(url);
  }
}

/** From now on, commits in this database do not wait for the disk. Only a crash of PostgreSQL itself could show it. */
export function commitWithoutWaiting(url: string): Promise<void> {
  return runOn(url, `alter database ${nameOf(url)} set synchronous_commit = off`);
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new database beside the dev one, for a test, simulation or benchmark. */
export async function createScratchDatabase(templateUrl?: string): Promise<ScratchDatabase> {
  const url = sibling(devDatabaseUrl(), `crop_pool_scratch_${randomBytes(6).toString('hex')}`);
  await createDatabase(url, templateUrl);
  return { url, drop: () => dropDatabase(url) };
}
