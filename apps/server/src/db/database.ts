import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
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
// Statements whose text varies with their input must not fill each connection's memory.
const MAX_PREPARED = 500;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, BigInt);

/** Kysely sends bare text, which PostgreSQL plans anew each time. A named statement is planned once a connection. */
function preparing(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const nameOf = (text: string): string | undefined => {
    if (!names.has(text) && names.size < MAX_PREPARED) names.set(text, `s${names.size}`);
    return names.get(text);
  };
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        values.length ? client.query({ name: nameOf(text), text, values }) : client.query(text);
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
  };
}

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
    sql: new Kysely<Tables>({ dialect: new PostgresDialect({ pool: preparing(pool) }) }),
    pool,
    newClient: () => new pg.Client(config).on('error', ignore),
    close: () => pool.end(),
  };
}
