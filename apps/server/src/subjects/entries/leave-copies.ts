import { LIMITS, Refusal, type PoolView } from '@crop-pool/core';
import { sql } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { Row } from '../../foundation/db/tables';
import type { Handler } from '../../foundation/handlers/handler';
import type { Viewer } from '../../foundation/handlers/reader';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { sealedEntryOrThrow } from './entries';

/** Whether copies of this entry's opening may be left. With no stored choice, the owner's phone decides. */
export function takesCopies(entry: Pick<Row<'entries'>, 'status' | 'auto_reveal'> | null): boolean {
  return entry?.status === 'sealed' && entry.auto_reveal !== false;
}

export async function someEntryLacksCopies(pool: LockedPool): Promise<boolean> {
  const entries = await pool
    .selectFrom('entries')
    .leftJoin('opening_copies', onSeat('opening_copies', 'entries'))
    .select(['status', 'auto_reveal'])
    .groupBy(['entries.seat', 'status', 'auto_reveal'])
    .having(pool.tx.fn.count('holder_seat'), '<', LIMITS.openingCopies)
    .execute();
  return entries.some(takesCopies);
}

export const leaveCopies: Handler<'leaveCopies'> = {
  seenByActorAlone: true,
  async run({ pool, me: { seat, entry }, input: { entryId, keepSeats, copies } }) {
    if (keepSeats.length + copies.length > LIMITS.openingCopies) throw new Refusal('invalid_request');
    // The farmer may have turned the choice off while this request was on its way.
    if (!takesCopies(sealedEntryOrThrow(entry, entryId))) return {};
    await pool.tx
      .deleteFrom('opening_copies')
      .where((where) => where.and({ pool_id: pool.id, seat }))
      .where(sql<boolean>`holder_seat <> all(${keepSeats})`)
      .execute();
    // A member who has just left is passed over, so that the other copies are still stored.
    const holders = await pool
      .selectFrom('members', { removed: false })
      .select('seat')
      .where(sql<boolean>`seat = any(${copies.map((copy) => copy.seat)}) and seat <> ${seat}`)
      .execute();
    const rows = copies
      .filter((copy) => holders.some((holder) => holder.seat === copy.seat))
      .map(({ seat: holder_seat, copy }) => ({ seat, holder_seat, copy }));
    await pool
      .insertInto('opening_copies', rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return {};
  },
};

export async function copySeatsView({ tables, seat, entry }: Viewer): Promise<PoolView['myCopySeats']> {
  if (!takesCopies(entry)) return undefined;
  const rows = await tables
    .selectFrom('opening_copies', { seat })
    .select('holder_seat')
    .orderBy('holder_seat')
    .execute();
  return rows.map((row) => row.holder_seat);
}
