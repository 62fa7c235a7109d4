import { sql, type JoinBuilder } from 'kysely';
import type { SeatKey, Tables } from './tables';

type TableWithSeat = { [Name in keyof Tables]: Tables[Name] extends SeatKey ? Name : never }[keyof Tables];
type JoinCondition = <DB, Name extends keyof DB>(join: JoinBuilder<DB, Name>) => JoinBuilder<DB, Name>;

/** Joins the rows of two tables that belong to the same member of the same pool. */
export function onSeat(left: TableWithSeat, right: TableWithSeat): JoinCondition {
  const [a, b] = [sql.table(left), sql.table(right)];
  return (join) => join.on(sql<boolean>`${a}.pool_id = ${b}.pool_id and ${a}.seat = ${b}.seat`);
}
