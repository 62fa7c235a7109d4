import { sql } from 'kysely';
import pg from 'pg';
import type { Row } from '../db/tables';

type InJson<Value> = Value extends Buffer ? string : Value extends bigint ? number : Value;
type PoolJson = { [Column in keyof Row<'pools'>]: InJson<Row<'pools'>[Column]> };

/** A row of a query that selects `wholePool`. */
export interface WithPool {
  pool: PoolJson;
}

const parseBytes = pg.types.getTypeParser(pg.types.builtins.BYTEA);

/** A pool's row as one column, for `parsePoolRow`. Unlike `select *`, it can be part of a prepared statement. */
export const wholePool = sql<PoolJson>`to_json(pools)`.as('pool');

export function parsePoolRow({ pool }: WithPool): Row<'pools'> {
  // Amounts are at most 10^15, which a JSON number holds exactly.
  return {
    ...pool,
    shuffle_seed: parseBytes(pool.shuffle_seed),
    transport_minor: BigInt(pool.transport_minor),
  };
}
