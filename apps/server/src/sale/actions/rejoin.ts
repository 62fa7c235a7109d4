/**
 * After a restore, each phone first hands back its signed place in the pool. The first to do so makes a lost pool
 * again, whoever created it. Every member gets their old seat and alias, in whatever order they return, so a resent
 * confirmation or removal names the same farmer as it did.
 */
import { timingSafeEqual } from 'node:crypto';
import { isBefore, isUnsold, OPEN_STAGES, Refusal, type Place } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Handler } from '../../foundation/handlers/handler';
import { LockedPool, type TransactionContext } from '../../foundation/pool/locked-pool';
import { deadlineColumns, deadlinesOf } from '../../foundation/pool/terms';
import type { FarmerCaller } from '../../foundation/services/callers';
import { insertPool } from '../../subjects/membership/create';
import { addMember, findMember, seatsTaken, skippedSeats } from '../../subjects/membership/members';
import { placeProof } from '../../subjects/resending/place-proof';
import { awaitSeats, beginResendWait, setAwaitedStage } from '../../subjects/resending/wait';
import { loadDecisionFacts } from '../decisions/facts';
import { beginRound } from '../stages/begin-round';
import { makeUpDowntime } from '../stages/downtime';

async function makePoolAgain(context: TransactionContext, poolId: string, place: Place): Promise<LockedPool> {
  const { nowMs, lockedPools } = context;
  const row = await insertPool(context, { ...place, poolId }, place.code, {
    created_at_ms: place.createdAtMs,
    last_seat: skippedSeats(),
    // Above any version that a phone holds of the lost pool.
    version: nowMs,
  });
  const pool = new LockedPool(context, row);
  lockedPools.push(pool);
  makeUpDowntime(pool);
  beginResendWait(pool);
  return pool;
}

async function addMemberAgain(pool: LockedPool, caller: FarmerCaller, place: Place): Promise<void> {
  const { row, services } = pool;
  const { seat, alias, joinedAtMs } = place;
  if (row.stage !== 'seal') throw new Refusal('stage_closed');
  // Once the wait is over, a proof must not get anyone past a code that has been changed to keep them out.
  const isOpenToThem = row.resend_until_ms !== null || row.code === place.code;
  if (!isOpenToThem || !services.restores.isLost(joinedAtMs) || (await findMember(pool, { seat })))
    throw new Refusal('unknown_pool');
  await addMember(pool, caller, alias, { seat, joinedAtMs });
  if ((await awaitSeats(pool, [seat])).length > 0 && row.resend_until_ms === null) beginResendWait(pool);
}

/** Rounds are not played again, since the bids that began them may be lost. The pool goes straight to the latest. */
async function takeRound(pool: LockedPool, { round }: Place): Promise<void> {
  const { stage } = pool.row;
  if (round <= pool.row.round) return;
  if (isBefore(stage, 'bidding')) pool.set({ round, added_days: 0 });
  else if (stage !== 'cancelled' || isUnsold(await loadDecisionFacts(pool, pool.row)))
    await beginRound(pool, round);
}

/** No deadline is earlier than one that a farmer was shown. */
function takeDeadlines(pool: LockedPool, place: Place): void {
  const { row } = pool;
  const deadlinesMs = deadlinesOf(row);
  const later = OPEN_STAGES.filter((stage) => place.deadlinesMs[stage] > deadlinesMs[stage]);
  if (place.round !== row.round || (later.length === 0 && place.extensionCount <= row.extension_count))
    return;
  for (const stage of later) deadlinesMs[stage] = place.deadlinesMs[stage];
  pool.set({
    ...deadlineColumns(deadlinesMs),
    extension_count: Math.max(row.extension_count, place.extensionCount),
    added_days: Math.max(row.added_days, place.addedDays),
  });
  pool.resendWholeView();
}

export const rejoin: Handler<'rejoin'> = {
  async prepare({ services, caller, input }) {
    const expected = placeProof(services.restores.secret, input.poolId, caller.farmerId, input.place);
    if (!timingSafeEqual(Buffer.from(expected), Buffer.from(input.placeProof)))
      throw new Refusal('unknown_pool');
  },

  async otherPoolIds({ tx, input }) {
    // A lost pool has no row to lock, and its members return together.
    await sql`select pg_advisory_xact_lock(hashtextextended(${input.poolId}, 0))`.execute(tx);
    return [input.poolId];
  },

  async run(context) {
    const { caller, input, lockedPools } = context;
    const { poolId, place } = input;
    const pool = lockedPools[0] ?? (await makePoolAgain(context, poolId, place));
    // Someone has created another pool under the lost one's id.
    if (pool.row.created_at_ms !== place.createdAtMs) throw new Refusal('pool_id_taken');

    const member = await findMember(pool, { account_id: caller.accountId });
    if (member?.removed) throw new Refusal('removed_from_pool');
    if (!member) await addMemberAgain(pool, caller, place);
    if (pool.row.stage === 'seal' && pool.row.resend_until_ms !== null) {
      const taken = await seatsTaken(pool);
      await awaitSeats(
        pool,
        input.seats.filter((seat) => !taken.includes(seat)),
      );
    }
    // The backup has them in an earlier seat, which they had left.
    if (member && member.seat !== place.seat) await setAwaitedStage(pool, place.seat, null);
    await takeRound(pool, place);
    takeDeadlines(pool, place);
    return {};
  },
};
