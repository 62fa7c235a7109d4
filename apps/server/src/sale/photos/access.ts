import { accessProblem, COMMANDS, type ProblemCode, type Stage } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Sql } from '../../foundation/db/tables';
import type { PhotoKey } from '../../foundation/photos/layout';

interface AccountInPool {
  accountId: number;
  poolId: string;
}

/** Why this farmer may not upload a photo to this pool: whatever would stop their seal. */
export async function uploadProblem(
  db: Sql,
  farmer: AccountInPool,
  nowMs: number,
): Promise<ProblemCode | null> {
  const { rows } = await sql<{ stage: Stage | null; deadlineMs: number; sealed: boolean }>`
    select p.stage, p.seal_deadline_ms as "deadlineMs", e.id is not null as sealed
    from accounts a
    left join members m on m.account_id = a.id and m.pool_id = ${farmer.poolId} and not m.removed
    left join pools p on p.id = m.pool_id
    left join entries e on e.pool_id = m.pool_id and e.seat = m.seat
    where a.id = ${farmer.accountId}`.execute(db);
  const [found] = rows;
  if (!found) return 'unauthenticated';
  if (!found.stage) return 'unknown_pool';
  if (found.deadlineMs <= nowMs) return 'stage_closed';
  const problem = accessProblem(COMMANDS.seal, found.stage, { entryStatus: null });
  return problem ?? (found.sealed ? 'already_sealed' : null);
}

/**
 * The photo of a sack, if this farmer may see it: their own, or one given to them to grade that they have not
 * reported. Assignments exist from grading on, and only for farmers with a revealed entry.
 */
export async function visiblePhoto(
  db: Sql,
  farmer: AccountInPool,
  sackId: string,
): Promise<PhotoKey | undefined> {
  const { rows } = await sql<PhotoKey>`
    select e.pool_id as "poolId", e.id as "entryId"
    from entries e join members me on me.pool_id = e.pool_id and me.account_id = ${farmer.accountId}
    where e.pool_id = ${farmer.poolId} and e.sack_id = ${sackId}
      and e.photo_state in ('shown', 'hidden_from_buyers')
      and (e.seat = me.seat or e.status = 'revealed' and exists (
        select from assignments where pool_id = e.pool_id and grader_seat = me.seat and sack_seat = e.seat))
      and not exists (
        select from reports where pool_id = e.pool_id and sack_seat = e.seat and reporter_seat = me.seat)
  `.execute(db);
  return rows[0];
}
