import { MIN_ENTRIES } from '@crop-pool/core';
import { sql } from 'kysely';
import { closeBids } from '../../subjects/bids/close-bids';
import type { Handler } from '../../foundation/handlers/handler';
import { actorKey } from '../commands/outcomes';
import { excuse } from '../../subjects/grading/assignments';
import { markEntries } from '../../subjects/grading/marks';
import { dropUploads } from '../../foundation/photos/removal';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { removeMember } from '../../subjects/membership/members';
import { extendIfAgreed } from '../../subjects/decisions/more-time';
import { enterStage } from '../stages/begin-stage';
import { reviewPhoto } from '../../subjects/safety/photo-review';

async function withdrawEntry(pool: LockedPool, seat: number, qtyKg: number): Promise<void> {
  pool.updateEntry(seat, {
    status: 'withdrawn',
    qty_kg: null,
    grade: null,
    salt: null,
    marks: null,
    vote_bid_id: null,
    recorded_kg: null,
    confirmed_kg: null,
    confirmer_seat: null,
    confirmed_at_ms: null,
  });
  const { stage } = pool.row;
  if (stage !== 'grading' && stage !== 'bidding') return;

  const graderSeats = await excuse(pool, { sack_seat: seat });
  // Grades already given stay: other sacks' scores rest on them.
  await excuse(pool, { grader_seat: seat, status: 'open' });
  await closeBids(pool, 'lapsed');
  const left = await sql`
    select from entries where pool_id = ${pool.id} and status = 'revealed' limit ${MIN_ENTRIES}`.execute(
    pool.tx,
  );
  if (left.rows.length < MIN_ENTRIES) {
    await enterStage(pool, { to: 'cancelled', reason: 'too_few_left' });
  } else if (stage === 'bidding') {
    await markEntries(pool, graderSeats);
    pool.set({ lot_kg: pool.row.lot_kg - qtyKg });
  }
}

async function eraseMember(pool: LockedPool, accountId: number): Promise<void> {
  const member = await pool.tx
    .selectFrom('members as m')
    .leftJoin('entries as e', (join) =>
      join.onRef('e.pool_id', '=', 'm.pool_id').onRef('e.seat', '=', 'm.seat'),
    )
    .select(['m.seat', 'm.farmer_id', 'e.status', 'e.qty_kg'])
    .where('m.pool_id', '=', pool.id)
    .where('m.account_id', '=', accountId)
    .executeTakeFirst();
  if (!member) return;

  const { seat, status } = member;
  const { stage } = pool.row;
  const sharesRestOnIt = status === 'revealed' && (stage === 'delivery' || stage === 'settled');
  pool.updateMember(seat, {
    account_id: null,
    alias: null,
    alias_key: null,
    wants_more_time: false,
    // It breaks ties between remainders, and is part of the commitment that other phones check.
    farmer_id: sharesRestOnIt ? member.farmer_id : null,
  });
  await pool.tx
    .updateTable('reports')
    .set({ note: '' })
    .where('pool_id', '=', pool.id)
    .where('reporter_seat', '=', seat)
    .execute();
  pool.rebase();
  if (status) await reviewPhoto(pool, seat);

  if (!status || stage === 'seal') await removeMember(pool, seat);
  else if (!sharesRestOnIt && (status === 'sealed' || status === 'revealed'))
    await withdrawEntry(pool, seat, member.qty_kg ?? 0);
  await extendIfAgreed(pool);
}

export const erase: Handler<'erase'> = {
  async otherPoolIds({ tx, caller }) {
    // Holding the account keeps another phone from joining a pool that is not on this list.
    await tx.selectFrom('accounts').select('id').where('id', '=', caller.accountId).forUpdate().execute();
    const memberships = await tx
      .selectFrom('members')
      .select('pool_id')
      .where('account_id', '=', caller.accountId)
      .execute();
    return memberships.map((member) => member.pool_id);
  },

  async run({ work, caller }) {
    for (const pool of work.pools) await eraseMember(pool, caller.accountId);
    await dropUploads(work, caller.accountId);
    await work.tx.deleteFrom('requests').where('actor', '=', actorKey(caller)).execute();
    // Blocks and push tokens go with it.
    await work.tx.deleteFrom('accounts').where('id', '=', caller.accountId).execute();
    return {};
  },
};
