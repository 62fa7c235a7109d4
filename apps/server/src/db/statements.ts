import { CompiledQuery, Kysely, PostgresDialect, type PostgresPoolClient, type Updateable } from 'kysely';
import type pg from 'pg';
import type { Sql, Tables } from './tables';

// Statements whose text varies with their input must not fill each connection's memory.
const MAX_PREPARED = 500;
const RESULT_TYPE_CHANGED = '0A000';
const names = new Map<string, string>();
let nameCount = 0;

/** Kysely sends bare text, which PostgreSQL plans anew each time. A named statement is planned once a connection. */
export function prepared(text: string, values: readonly unknown[]): pg.QueryConfig | string {
  if (values.length === 0) return text;
  let name = names.get(text);
  if (!name && names.size < MAX_PREPARED) names.set(text, (name = `s${nameCount++}`));
  return { name, text, values: values as unknown[] };
}

/** A newer process may add a column while this one runs. Statements that read it all must then be prepared anew. */
export function forgetIfOutdated(error: Error | null): void {
  if ((error as pg.DatabaseError | null)?.code === RESULT_TYPE_CHANGED) names.clear();
}

/** A Kysely query or a `sql` template. */
export interface Statement<Row = unknown> {
  compile(sql: Sql): CompiledQuery<Row>;
}

/** Every command makes one or two of these, and Kysely's builder takes longer over one than PostgreSQL does. */
export function updateRow<Table extends keyof Tables>(
  table: Table,
  key: Updateable<Tables[Table]>,
  columns: Updateable<Tables[Table]>,
): Statement {
  const values: unknown[] = [];
  const bind = (fields: object): string[] =>
    Object.entries(fields).map(([name, value]) => `${name} = $${values.push(value)}`);
  const text = `update ${table} set ${bind(columns).join()} where ${bind(key).join(' and ')}`;
  return { compile: () => CompiledQuery.raw(text, values) };
}

interface Connection {
  query(text: string, values: readonly unknown[]): Promise<pg.QueryResult>;
  release(discard?: boolean): void;
}

export function kyselyOver(connect: () => Promise<Connection>): Sql {
  const pool = { connect: connect as unknown as () => Promise<PostgresPoolClient>, async end() {} };
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
