import { sql, type Kysely } from 'kysely';
import type { Insertable, InsertQueryBuilder, InsertResult, SelectQueryBuilder, Updateable } from 'kysely';
import type { Row, Sql, Tables } from '../db/tables';

type PoolTable = {
  [Name in keyof Tables]: 'pool_id' extends keyof Tables[Name] ? Name : never;
}[keyof Tables];

/** Picks the rows whose columns equal these values. */
export type Match<Table extends PoolTable> = {
  [Column in keyof Row<Table>]?: NonNullable<Row<Table>[Column]>;
};

type NewRow<Table extends PoolTable> = Omit<Insertable<Tables[Table]>, 'pool_id'>;

interface Filterable<Query> {
  where(column: string, operator: '=', value: unknown): Query;
}

/** Queries on the subjects' tables that cannot reach beyond one pool's rows. */
export class PoolTables {
  readonly tx: Sql;
  readonly id: string;
  /** Kysely cannot check a query on a table that is a type parameter. The methods' own signatures do. */
  readonly #untyped: Kysely<Record<string, Record<string, unknown>>>;

  constructor(tx: Sql, poolId: string) {
    this.tx = tx;
    this.id = poolId;
    this.#untyped = tx as never;
  }

  selectFrom<Table extends PoolTable>(
    table: Table,
    match: Match<Table> = {},
  ): SelectQueryBuilder<Tables, Table, object> {
    return this.#matching(this.#untyped.selectFrom(table as string), table, match) as never;
  }

  async update<Table extends PoolTable>(
    table: Table,
    match: Match<Table>,
    columns: Updateable<Tables[Table]>,
  ): Promise<void> {
    await this.#matching(
      this.#untyped.updateTable(table as string).set(columns as object),
      table,
      match,
    ).execute();
  }

  async delete<Table extends PoolTable>(table: Table, match: Match<Table> = {}): Promise<void> {
    await this.#matching(this.#untyped.deleteFrom(table as string), table, match).execute();
  }

  insert<Table extends PoolTable>(
    table: Table,
    row: NewRow<Table>,
  ): InsertQueryBuilder<Tables, Table, InsertResult> {
    return this.#untyped.insertInto(table).values({ pool_id: this.id, ...row }) as never;
  }

  /** The rows must have the same columns. They travel as one JSON value, so one statement serves any number. */
  insertMany<Table extends PoolTable>(
    table: Table,
    rows: NewRow<Table>[],
  ): InsertQueryBuilder<Tables, Table, InsertResult> {
    const columns = Object.keys(rows[0] ?? {});
    const json = JSON.stringify(rows, (_key, value) => (typeof value === 'bigint' ? String(value) : value));
    const source = this.#untyped
      .selectFrom(
        sql<Record<string, unknown>>`json_populate_recordset(null::${sql.table(table)}, ${json})`.as('given'),
      )
      .select([sql.val(this.id).as('pool_id'), ...columns]);
    return this.#untyped
      .insertInto(table)
      .columns(['pool_id', ...columns])
      .expression(source) as never;
  }

  #matching<Query extends Filterable<Query>>(query: Query, table: string, match: object): Query {
    return Object.entries({ ...match, pool_id: this.id }).reduce(
      (filtered, [column, value]) => filtered.where(`${table}.${column}`, '=', value),
      query,
    );
  }
}
