import { SECOND_MS } from '@crop-pool/core';
import { Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import { withPreparedStatements } from './prepared';
import type { Sql, Tables } from './tables';

export interface Database {
  /** A query or transaction here fails once it has taken `TIME_LIMIT_MS`. */
  sql: Sql;
  pool: pg.Pool;
  /** A connection outside the pool, for LISTEN or session locks. The caller connects and ends it. */
  newClient(): pg.Client;
  /** Connections with no time limits, for migrations. The caller ends them. */
  newPool(): pg.Pool;
  close(): Promise<void>;
}

const POOL_SIZE = 16;
/** With PostgreSQL stalled, a request is answered after this long. */
const TIME_LIMIT_MS = 9 * SECOND_MS;

// Sent as statements, because PgBouncer refuses them as startup parameters. The first keeps a process that hangs with
// a pool locked from stopping that sale. The second frees PostgreSQL's end of a connection that is about to time out.
const SESSION_SETTINGS = `
  set idle_in_transaction_session_timeout = '30s';
  set lock_timeout = ${TIME_LIMIT_MS - SECOND_MS}`;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, BigInt);

// Without listeners a lost connection ends the process. pg replaces it, and the query that needed it fails.
const ignore = (): void => {};

function openPool(config: pg.PoolConfig): pg.Pool {
  return new pg.Pool(config).on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

/** pg's own `query_timeout` would hand the connection on with its query still pending, perhaps a `begin`. */
function endAtTimeLimit(client: pg.ClientBase): NodeJS.Timeout {
  return setTimeout(() => void (client as pg.Client).end(), TIME_LIMIT_MS);
}

async function setUpSession(client: pg.ClientBase): Promise<void> {
  const timer = endAtTimeLimit(client);
  await client.query(SESSION_SETTINGS).finally(() => clearTimeout(timer));
}

function withTimeLimit(pool: pg.Pool): PostgresPool {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
  return {
    async connect() {
      const client = await pool.connect();
      timers.set(client, endAtTimeLimit(client));
      return withPreparedStatements(client);
    },
    end: () => pool.end(),
  };
}

export function sqlOn(pool: PostgresPool): Sql {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export function openDatabase(url: string): Database {
  const config: pg.ClientConfig = {
    connectionString: url,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: TIME_LIMIT_MS,
  };
  const pool = openPool({ ...config, max: POOL_SIZE, idleTimeoutMillis: 300_000, onConnect: setUpSession });
  return {
    sql: sqlOn(withTimeLimit(pool)),
    pool,
    newClient: () => new pg.Client(config).on('error', ignore),
    newPool: () => openPool(config),
    close: () => pool.end(),
  };
}
