import { isOpenStage, nextStage, stepsLeft } from '@crop-pool/core';
import type { OpenStage, StageFacts, Transition } from '@crop-pool/core';
import { sql, type RawBuilder } from 'kysely';
import { expireBids } from '../../subjects/bids/close-bids';
import type { Row } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { enterGrace, enterStage } from './begin-stage';
import { deadlinesOf } from '../../foundation/pool/terms';

async function counted<Facts>(pool: LockedPool, query: RawBuilder<Facts>): Promise<Facts> {
  return (await query.execute(pool.tx)).rows[0] as Facts;
}

const FACTS: { [S in OpenStage]: (pool: LockedPool) => Promise<StageFacts[S]> } = {
  seal: (pool) =>
    counted(
      pool,
      sql`
      select ${pool.row.expected_farmers}::int as "expectedCount",
        (select count(*) from members where pool_id = ${pool.id}) as "memberCount",
        (select count(*) from entries where pool_id = ${pool.id}) as "entryCount"`,
    ),
  reveal: (pool) =>
    counted(
      pool,
      sql`
      select count(*) filter (where status = 'sealed') as "sealedCount",
        count(*) filter (where status = 'revealed') as "revealedCount"
      from entries where pool_id = ${pool.id}`,
    ),
  grading: (pool) =>
    counted(
      pool,
      sql`select count(*) as "gradesOwed" from assignments where pool_id = ${pool.id} and status = 'open'`,
    ),
  bidding: async (pool) => ({ accepted: pool.row.accepted_bid_id !== null }),
  delivery: (pool) =>
    counted(
      pool,
      sql`
      select count(*) filter (where confirmed_kg is null) as "unconfirmedCount",
        count(*) filter (where recorded_kg > 0 and recorded_kg is distinct from confirmed_kg) as "awaitingCount",
        coalesce(sum(confirmed_kg), 0) as "confirmedKg"
      from entries where pool_id = ${pool.id} and status = 'revealed'`,
    ),
};

async function transitionFrom<S extends OpenStage>(stage: S, pool: LockedPool): Promise<Transition | null> {
  const { row, work } = pool;
  const deadlinesMs = deadlinesOf(row);
  if (row.steps_left > 0 && work.nowMs < deadlinesMs[stage]) return null;
  const facts = await FACTS[stage](pool);
  pool.set({ steps_left: stepsLeft<S>(stage, facts) });
  return nextStage<S>(stage, facts, deadlinesMs, work.nowMs);
}

export function isDue({ due_at_ms }: Pick<Row<'pools'>, 'due_at_ms'>, nowMs: number): boolean {
  return due_at_ms !== null && due_at_ms <= nowMs;
}

/** Moves the pool on for as long as its stage is complete or overdue. */
export async function advance(pool: LockedPool): Promise<void> {
  const { row } = pool;
  await expireBids(pool);
  while (isOpenStage(row.stage)) {
    const transition = await transitionFrom(row.stage, pool);
    if (!transition) break;
    await enterStage(pool, transition);
  }
  if (
    row.stage === 'delivery' &&
    row.delivery_deadline_ms <= pool.work.nowMs &&
    row.grace_ends_at_ms === null
  ) {
    await enterGrace(pool);
  }
}
