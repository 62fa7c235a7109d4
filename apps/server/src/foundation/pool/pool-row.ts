import { sql } from 'kysely';
import { statement } from '../db/statements';
import type { Row, Sql } from '../db/tables';
import type { Transaction } from '../db/transaction';

/** pg reads one JSON value several times faster than thirty columns. The limit on money keeps its number exact. */
interface AsJson {
  pool: Omit<Row<'pools'>, 'transport_minor' | 'shuffle_seed'> & {
    transport_minor: number;
    shuffle_seed: string;
  };
}

function firstOf([row]: AsJson[]): Row<'pools'> | undefined {
  if (!row) return undefined;
  return Object.assign(row.pool, {
    transport_minor: BigInt(row.pool.transport_minor),
    shuffle_seed: Buffer.from(row.pool.shuffle_seed.slice('\\x'.length), 'hex'),
  });
}

export async function lockPoolRow(
  transaction: Transaction,
  poolId: string,
): Promise<Row<'pools'> | undefined> {
  const text = 'select to_json(pools) as pool from pools where id = $1 for no key update';
  return firstOf(await transaction.rows(statement<AsJson>(text, [poolId])));
}

export async function poolRowByCode(db: Sql, code: string): Promise<Row<'pools'> | undefined> {
  return firstOf(
    (await sql<AsJson>`select to_json(pools) as pool from pools where code = ${code}`.execute(db)).rows,
  );
}
