// Core's index would also load the cryptography and every wire schema, which slows the start.
import { allocate } from '@crop-pool/core/money/allocation';
import { splitBid, type Split, type SplitRefusal } from '@crop-pool/core/money/split';
import { readPool } from './pool-line';

function answer<Row>(split: Split<Row> | SplitRefusal, idOf: (row: Row, at: number) => string): string {
  if ('refused' in split) return JSON.stringify(split);
  const shares = split.shares.map(({ row, core, premium, transport, totalMinor }, at) => ({
    id: idOf(row, at),
    core: String(core.amountMinor),
    premium: String(premium.amountMinor),
    transport: String(transport.amountMinor),
    total: String(totalMinor),
  }));
  return JSON.stringify({ shares });
}

/** One pool in, one line of shares out. Nameless rows are numbered from 1. */
export function splitLine(line: string): string {
  const pool = readPool(line);
  return 'rows' in pool
    ? answer(splitBid(pool, pool.rows), (_, at) => String(at + 1))
    : answer(allocate(pool), ({ farmer }) => farmer.id);
}
