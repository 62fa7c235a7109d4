import { sql, type Insertable, type InsertQueryBuilder, type InsertResult, type Kysely } from 'kysely';
import type { SelectQueryBuilder, Updateable, UpdateQueryBuilder, UpdateResult } from 'kysely';
import type { Row, Sql, Tables } from '../db/tables';

type PoolTable = { [T in keyof Tables]: Tables[T] extends { pool_id: string } ? T : never }[keyof Tables];
type NewRow<T extends PoolTable> = Omit<Insertable<Tables[T]>, 'pool_id'>;
type Select<T extends PoolTable> = SelectQueryBuilder<Tables, T, object>;
type Insert<T extends PoolTable> = InsertQueryBuilder<Tables, T, InsertResult>;
type Update<T extends PoolTable> = UpdateQueryBuilder<Tables, T, T, UpdateResult>;
type AnyRow = Record<string, unknown>;

/** Picks the rows whose columns equal these values. */
export type Match<T extends PoolTable> = { [Column in keyof Row<T>]?: NonNullable<Row<T>[Column]> };

interface Filterable<Query> {
  where(column: string, operator: '=', value: unknown): Query;
}

/** Queries that stay within one pool's rows. Methods with Kysely's names give its builders, and the rest run at once. */
export class PoolTables {
  readonly tx: Sql;
  readonly id: string;
  /** Kysely cannot check a query on a table that is a type parameter. The methods' own signatures do. */
  readonly #untyped: Kysely<Record<string, AnyRow>>;

  constructor(tx: Sql, poolId: string) {
    this.tx = tx;
    this.id = poolId;
    this.#untyped = tx as never;
  }

  selectFrom<T extends PoolTable>(table: T, match?: Match<T>): Select<T> {
    return this.#matching(this.#untyped.selectFrom(table as string), table, match) as never;
  }

  updateTable<T extends PoolTable>(table: T, match?: Match<T>): Update<T> {
    return this.#matching(this.#untyped.updateTable(table as string), table, match) as never;
  }

  /** Several rows must have the same columns. They travel as one JSON value, so one statement serves any number. */
  insertInto<T extends PoolTable>(table: T, rows: NewRow<T> | NewRow<T>[]): Insert<T> {
    const insert = this.#untyped.insertInto(table);
    if (!Array.isArray(rows)) return insert.values({ pool_id: this.id, ...rows }) as never;
    const columns = Object.keys(rows[0] ?? {});
    const json = JSON.stringify(rows, (_key, value) => (typeof value === 'bigint' ? String(value) : value));
    const given = sql<AnyRow>`json_populate_recordset(null::${sql.table(table)}, ${json})`.as('given');
    const source = this.#untyped.selectFrom(given).select([sql.val(this.id).as('pool_id'), ...columns]);
    return insert.columns(['pool_id', ...columns]).expression(source) as never;
  }

  /** Where a row with the same primary key exists, overwrites the given columns of it if they differ. */
  async upsert<T extends PoolTable>(table: T, rows: NewRow<T> | NewRow<T>[]): Promise<void> {
    const columns = Object.keys([rows].flat()[0] ?? {});
    if (columns.length === 0) return;
    const of = (row: string): string => `row(${columns.map((column) => `${row}.${column}`).join()})`;
    const overwrite = sql.raw(`on conflict on constraint ${table}_pkey
      do update set (${columns.join()}) = ${of('excluded')} where ${of(table)} is distinct from ${of('excluded')}`);
    await this.insertInto(table, rows).modifyEnd(overwrite).execute();
  }

  async update<T extends PoolTable>(table: T, match: Match<T>, to: Updateable<Tables[T]>): Promise<void> {
    const update = this.#untyped.updateTable(table as string).set(to as AnyRow);
    await this.#matching(update, table, match).execute();
  }

  async delete<T extends PoolTable>(table: T, match?: Match<T>): Promise<void> {
    await this.#matching(this.#untyped.deleteFrom(table as string), table, match).execute();
  }

  #matching<Query extends Filterable<Query>>(query: Query, table: string, match?: object): Query {
    return Object.entries({ ...match, pool_id: this.id }).reduce(
      (filtered, [column, value]) => filtered.where(`${table}.${column}`, '=', value),
      query,
    );
  }
}
