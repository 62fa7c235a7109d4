import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Sql, Tables } from './tables';

export interface Database {
  sql: Sql;
  pool: pg.Pool;
  /** A connection outside the pool, for LISTEN or session locks. The caller connects and ends it. */
  newClient(): pg.Client;
  close(): Promise<void>;
}

const POOL_SIZE = 16;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, BigInt);

export function openDatabase(url: string): Database {
  const config: pg.ClientConfig = {
    connectionString: url,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 10_000,
    // A process that hangs with a pool locked must not stop that sale.
    idle_in_transaction_session_timeout: 30_000,
  };
  const pool = new pg.Pool({ ...config, max: POOL_SIZE, idleTimeoutMillis: 300_000 });
  // Without listeners a lost connection ends the process. pg replaces it, and the query that needed it fails.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return {
    sql: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }),
    pool,
    newClient: () => new pg.Client(config).on('error', ignore),
    close: () => pool.end(),
  };
}
