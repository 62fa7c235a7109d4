import type { Row, Sql } from '../../foundation/db/tables';
import type { PhotoKey } from '../../foundation/photos/layout';

/** An open child safety report. It names neither the reporter nor the photo's owner. */
export interface QueueItem extends PhotoKey {
  id: number;
  crop: string;
  note: string;
  reportedAtMs: number;
  photoState: Row<'entries'>['photo_state'];
}

/** Oldest first. */
export function safetyQueue(db: Sql): Promise<QueueItem[]> {
  return db
    .selectFrom('reports')
    .innerJoin('pools', 'pools.id', 'reports.pool_id')
    .innerJoin('entries', (join) =>
      join.onRef('entries.pool_id', '=', 'pools.id').onRef('seat', '=', 'sack_seat'),
    )
    .select(['reports.id', 'note', 'reports.created_at_ms as reportedAtMs'])
    .select(['pools.id as poolId', 'crop', 'entries.id as entryId', 'photo_state as photoState'])
    .where('kind', '=', 'child_safety')
    .where('reports.status', '=', 'open')
    .orderBy('reports.id')
    .execute();
}
