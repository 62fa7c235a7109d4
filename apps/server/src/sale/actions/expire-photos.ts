import { DAY_MS } from '@crop-pool/core';
import { sql } from 'kysely';
import type { SeatKey } from '../../foundation/db/tables';
import type { Services } from '../../foundation/services/services';
import { findEntry } from '../../subjects/entries/entries';
import { removePhoto } from '../photos/review';
import { changePool } from '../stages/change-pools';

const KEPT_MS = 30 * DAY_MS;

/**
 * Deletes the photos that no grader or buyer can see again, 30 days after their entry left the sale or their pool was
 * cancelled before grading. One that a child safety report hides stays until the host has closed the report.
 */
export async function expirePhotos(services: Services): Promise<void> {
  const beforeMs = services.clock.nowMs() - KEPT_MS;
  const keptPhotos = sql`
    select pool_id, seat, entries.id from entries join pools on pools.id = pool_id
    where photo_state <> 'removed' and photo_state <> 'hidden'`;
  const { rows } = await sql<SeatKey & { id: string }>`
    ${keptPhotos} and status in ('rejected', 'unrevealed', 'withdrawn')
      and coalesce(withdrawn_at_ms, reveal_deadline_ms) <= ${beforeMs}
    union
    ${keptPhotos} and cancel_reason = 'too_few_revealed' and ended_at_ms <= ${beforeMs}
  `.execute(services.db.sql);

  for (const { pool_id, seat, id } of rows) {
    await changePool(services, pool_id, async (pool) => {
      // Read again with the pool locked, since the farmer may have sealed anew or a report may have come.
      const entry = await findEntry(pool, seat);
      if (entry?.id === id && entry.status !== 'sealed' && entry.photo_state !== 'hidden')
        await removePhoto(pool, entry);
    });
  }
}
