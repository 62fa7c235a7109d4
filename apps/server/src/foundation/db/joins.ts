import { sql, type Expression, type JoinBuilder, type SqlBool } from 'kysely';
import type { SeatKey, Tables } from './tables';

type TableWithSeat = { [Name in keyof Tables]: Tables[Name] extends SeatKey ? Name : never }[keyof Tables];
type JoinCondition = <DB, Name extends keyof DB>(join: JoinBuilder<DB, Name>) => JoinBuilder<DB, Name>;

/**
 * Joins each row of `from` to the same member's row in `joined`. Filter the query by the pool_id of `from`.
 *
 * `= any(array[…])` makes PostgreSQL look each row up by its whole key. With a plain `=` it can assume that the pool
 * is small and compare every pair of its rows, which took 100 ms a query in a pool of 500.
 */
export function onSeat(joined: TableWithSeat, from: TableWithSeat): JoinCondition {
  const condition = `${joined}.pool_id = any(array[${from}.pool_id]) and ${joined}.seat = ${from}.seat`;
  return (join) => join.on(sql.raw<boolean>(condition));
}

/** As `column in (values)`, but the values are read once. With `in` PostgreSQL may read them again for each row. */
export function isAmong(column: string, values: Expression<unknown>): Expression<SqlBool> {
  return sql`${sql.ref(column)} = any(array${values})`;
}
