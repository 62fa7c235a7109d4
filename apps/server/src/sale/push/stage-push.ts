import { enqueue } from '../../foundation/jobs/enqueue';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { PUSH_PRIORITY } from './send';
import { topicOf } from './news';

export async function queueStagePush({ id: poolId, row, tx, work }: LockedPool): Promise<void> {
  const topic = topicOf(row);
  if (!work.services.push || !topic) return;
  // With one key for the pool, catching up through several stages leaves only the last one's job.
  await enqueue(tx, 'push_news', { poolId, topic }, { key: `push:${poolId}`, priority: PUSH_PRIORITY });
}
