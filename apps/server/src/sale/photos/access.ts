import { accessProblem, COMMANDS, type ProblemCode, type Stage } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Row, Sql } from '../../foundation/db/tables';
import type { PhotoKey, UploadKey } from '../../foundation/photos/layout';

interface AccountInPool {
  accountId: number;
  poolId: string;
}

interface Uploader extends Pick<Row<'pools'>, 'id' | 'due_at_ms'> {
  /** Null unless the farmer is a member of the pool. */
  stage: Stage | null;
  /** Null unless the upload is for the entry that the farmer has sealed. */
  isAwaited: boolean | null;
}

/** Undefined if the account is gone. */
export async function findUploader(db: Sql, key: UploadKey): Promise<Uploader | undefined> {
  const { rows } = await sql<Uploader>`
    select p.id, p.due_at_ms, p.stage, e.status = 'sealed' and not e.photo_stored as "isAwaited"
    from accounts a
    left join members m on m.account_id = a.id and m.pool_id = ${key.poolId} and not m.removed
    left join pools p on p.id = m.pool_id
    left join entries e on e.pool_id = m.pool_id and e.seat = m.seat and e.id = ${key.entryId}
    where a.id = ${key.accountId}`.execute(db);
  return rows[0];
}

/** Why this farmer may not upload this photo: whatever would stop the `seal` or `attachPhoto` that follows it. */
export function uploadProblem(uploader: Uploader | undefined): ProblemCode | null {
  if (!uploader) return 'unauthenticated';
  const { stage, isAwaited } = uploader;
  if (!stage) return 'unknown_pool';
  const problem = accessProblem(COMMANDS[isAwaited ? 'attachPhoto' : 'seal'], stage, { entryStatus: null });
  return problem ?? (isAwaited === false ? 'already_sealed' : null);
}

/**
 * The photo of a sack, if this farmer may see it: their own, or one given to them to grade that they have not
 * reported. For another's photo, both entries must still be in the sale.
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
      and e.photo_stored and e.photo_state in ('shown', 'hidden_from_buyers')
      and (e.seat = me.seat or e.status = 'revealed' and exists (
        select from assignments a join entries own on own.pool_id = a.pool_id and own.seat = a.grader_seat
        where a.pool_id = e.pool_id and a.grader_seat = me.seat and a.sack_seat = e.seat and own.status = 'revealed'))
      and not exists (
        select from reports where pool_id = e.pool_id and sack_seat = e.seat and reporter_seat = me.seat)
  `.execute(db);
  return rows[0];
}
