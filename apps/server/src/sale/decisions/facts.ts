import type { DecisionFacts } from '@crop-pool/core';
import { onSeat } from '../../foundation/db/joins';
import type { Row } from '../../foundation/db/tables';
import type { PoolTables } from '../../foundation/pool/pool-tables';
import { decidedView } from '../../subjects/decisions/view';

/** During delivery, the member who confirmed every weight above 0, if one did. */
export async function soleConfirmerSeat(tables: PoolTables, pool: Row<'pools'>): Promise<number | null> {
  if (pool.stage !== 'delivery') return null;
  const [first, second] = await tables
    .selectFrom('weights')
    .select('confirmer_seat')
    .distinct()
    .where('confirmed_kg', '>', 0)
    .limit(2)
    .execute();
  return second ? null : (first?.confirmer_seat ?? null);
}

export async function loadDecisionFacts(tables: PoolTables, pool: Row<'pools'>): Promise<DecisionFacts> {
  const members = await tables
    .selectFrom('members')
    .leftJoin('entries', onSeat('entries', 'members'))
    .leftJoin('weights', onSeat('weights', 'members'))
    .select(['members.seat', 'alias', 'removed', 'status as entryStatus'])
    .select(['qty_kg as revealedKg', 'recorded_kg as recordedKg', 'confirmed_kg as confirmedKg'])
    .execute();
  return {
    ...(await decidedView(tables, pool)),
    round: pool.round,
    stage: pool.stage,
    cancelReason: pool.cancel_reason,
    endedAtMs: pool.ended_at_ms,
    downtimeDeadlineMs: pool.downtime_deadline_ms,
    soleConfirmerSeat: await soleConfirmerSeat(tables, pool),
    members,
  };
}
