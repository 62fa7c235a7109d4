import { sql } from 'kysely';
import type { PhotoState } from '../../foundation/db/tables';
import { excuse } from '../grading/assignments';
import { removePhoto } from '../../foundation/photos/removal';
import type { LockedPool } from '../../foundation/pool/locked-pool';

const REPORTERS_TO_HIDE = 2;

interface PhotoCase {
  entryId: string;
  state: PhotoState;
  ownerErased: boolean;
  upheld: boolean | null;
  childSafety: boolean | null;
  reporterCount: number;
}

function verdict({ state, ownerErased, upheld, childSafety, reporterCount }: PhotoCase): PhotoState {
  if (state === 'removed' || upheld) return 'removed';
  // It may be evidence, so it outlasts its owner's deletion until the host has dealt with the report.
  if (childSafety) return 'hidden';
  if (ownerErased) return 'removed';
  return reporterCount >= REPORTERS_TO_HIDE ? 'hidden_from_buyers' : 'shown';
}

/** Brings a photo's state in line with its reports and its owner. Run after either changes. */
export async function reviewPhoto(pool: LockedPool, seat: number): Promise<void> {
  const { rows } = await sql<PhotoCase>`
    select id as "entryId", photo_state as state, account_id is null as "ownerErased", reported.*
    from entries e join members using (pool_id, seat), lateral (
      select bool_or(status = 'upheld') as upheld, bool_or(kind = 'child_safety') as "childSafety",
        count(distinct reporter_seat) as "reporterCount"
      from reports where pool_id = e.pool_id and sack_seat = e.seat and status <> 'cleared') reported
    where e.pool_id = ${pool.id} and e.seat = ${seat}`.execute(pool.tx);
  const photo = rows[0] as PhotoCase;
  const state = verdict(photo);
  if (state === photo.state) return;

  pool.updateEntry(seat, { photo_state: state });
  if (state === 'removed') await removePhoto(pool.work, { poolId: pool.id, entryId: photo.entryId });
  if ((state === 'hidden' || state === 'removed') && pool.row.stage === 'grading') {
    await excuse(pool, { sack_seat: seat, status: 'open' });
    pool.announce();
  }
}
