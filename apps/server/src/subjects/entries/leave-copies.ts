import { LIMITS, Refusal, type PoolView } from '@crop-pool/core';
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

export async function someEntryLacksCopies({ tx, id }: LockedPool): Promise<boolean> {
  const entries = await tx
    .selectFrom('entries')
    .leftJoin('opening_copies', onSeat('opening_copies', 'entries'))
    .select(['status', 'auto_reveal'])
    .where('entries.pool_id', '=', id)
    .groupBy(['entries.seat', 'status', 'auto_reveal'])
    .having(tx.fn.count('holder_seat'), '<', LIMITS.openingCopies)
    .execute();
  return entries.some(takesCopies);
}

export const leaveCopies: Handler<'leaveCopies'> = {
  seenByActorAlone: true,
  async run({ pool: { tx, id: poolId }, me: { seat, entry }, input: { entryId, keepSeats, copies } }) {
    if (keepSeats.length + copies.length > LIMITS.openingCopies) throw new Refusal('invalid_request');
    // The farmer may have turned the choice off while this request was on its way.
    if (!takesCopies(sealedEntryOrThrow(entry, entryId))) return {};
    await tx
      .deleteFrom('opening_copies')
      .where((where) => where.and({ pool_id: poolId, seat }))
      .$if(keepSeats.length > 0, (query) => query.where('holder_seat', 'not in', keepSeats))
      .execute();
    for (const { seat: holderSeat, copy } of copies) {
      // Selects no row for a member who has just left, so the other copies are still stored.
      const holder = tx
        .selectFrom('members')
        .select(({ lit, val }) => ['pool_id', lit(seat).as('owner'), 'seat', val(copy).as('copy')])
        .where((where) => where.and({ pool_id: poolId, seat: holderSeat, removed: false }))
        .where('seat', '<>', seat);
      await tx
        .insertInto('opening_copies')
        .columns(['pool_id', 'seat', 'holder_seat', 'copy'])
        .expression(holder)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return {};
  },
};

export async function copySeatsView({ db, pool, seat, entry }: Viewer): Promise<PoolView['myCopySeats']> {
  if (!takesCopies(entry)) return undefined;
  const rows = await db
    .selectFrom('opening_copies')
    .select('holder_seat')
    .where((where) => where.and({ pool_id: pool.id, seat }))
    .orderBy('holder_seat')
    .execute();
  return rows.map((row) => row.holder_seat);
}
