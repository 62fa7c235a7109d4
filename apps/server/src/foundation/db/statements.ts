import {
  Kysely,
  PostgresDialect,
  type CompiledQuery,
  type PostgresPoolClient,
  type Updateable,
} from 'kysely';
import type pg from 'pg';
import type { Sql, Tables } from './tables';

// Statements whose text varies with their input must not fill each connection's memory.
const MAX_PREPARED = 500;
const RESULT_TYPE_CHANGED = '0A000';
const named = new Map<string, pg.QueryConfig>();
let nameCount = 0;

/** Kysely sends bare text, which PostgreSQL plans anew each time. A named statement is planned once a connection. */
export function prepared(text: string, values: readonly unknown[]): pg.QueryConfig | string {
  const known = named.get(text);
  if (known || values.length === 0 || named.size >= MAX_PREPARED) return known ?? text;
  // pg copies a config's own fields for every query, slowly, and shares the inherited ones.
  const config = Object.create({ name: `s${nameCount++}`, text }) as pg.QueryConfig;
  named.set(text, config);
  return config;
}

/** A newer process may add a column while this one runs. Statements that read it all must then be prepared anew. */
export function forgetIfOutdated(error: Error | null): void {
  if ((error as pg.DatabaseError | null)?.code === RESULT_TYPE_CHANGED) named.clear();
}

/** A Kysely query or a `sql` template. */
export interface Statement<Row = unknown> {
  compile(sql: Sql): CompiledQuery<Row>;
}

/** For what every command sends. Kysely takes longer to put such a statement together than PostgreSQL to run it. */
export function statement<Row = unknown>(text: string, values: unknown[]): Statement<Row> {
  return { compile: () => ({ sql: text, parameters: values }) as unknown as CompiledQuery<Row> };
}

export function updateRow<Table extends keyof Tables>(
  table: Table,
  key: Updateable<Tables[Table]>,
  columns: Updateable<Tables[Table]>,
): Statement {
  const values: unknown[] = [];
  const bind = (fields: object): string[] =>
    Object.entries(fields).map(([name, value]) => `${name} = $${values.push(value)}`);
  return statement(`update ${table} set ${bind(columns).join()} where ${bind(key).join(' and ')}`, values);
}

interface Connection {
  query(text: string, values: readonly unknown[]): Promise<pg.QueryResult>;
  release(discard?: boolean): void;
}

export function kyselyOver(connect: () => Promise<Connection>): Sql {
  const pool = { connect: connect as unknown as () => Promise<PostgresPoolClient>, async end() {} };
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
