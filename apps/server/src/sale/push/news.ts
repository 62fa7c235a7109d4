import { DAY_MS, isOpenStage, SECOND_MS, type EntryStatus } from '@crop-pool/core';
import type { Row } from '../../foundation/db/tables';
import { translator } from '../../foundation/texts/translator';
import type { News } from '../../foundation/jobs/job-types';
import { deadlinesOf } from '../../foundation/pool/terms';
import type { Services } from '../../foundation/services/services';
import type { PushMessage } from '../../foundation/push/push-sender';

type Topic = News['topic'];

/** Jobs hold a token's row id and not the token, so that deleting the row leaves no copy of it. */
export interface AddressedMessage extends PushMessage {
  tokenId: number;
}

/** How long a notification that the pool has ended is worth delivering. */
const ENDED_POOL_TTL_MS = 7 * DAY_MS;

export function topicOf({ stage, grace_ends_at_ms }: Row<'pools'>): Topic | null {
  if (stage === 'seal') return null;
  return grace_ends_at_ms === null ? stage : 'confirm';
}

function staleAtMs(pool: Row<'pools'>, nowMs: number): number {
  if (!isOpenStage(pool.stage)) return nowMs + ENDED_POOL_TTL_MS;
  return pool.grace_ends_at_ms ?? deadlinesOf(pool)[pool.stage];
}

/** Whether to notify a member. Nobody is asked to do what they cannot do, or have done already. */
function concerns(topic: Topic, entryStatus: EntryStatus | null): boolean {
  return topic === 'cancelled' || entryStatus === (topic === 'reveal' ? 'sealed' : 'revealed');
}

/** One message for each phone that the news concerns. None once the pool has moved on, since newer news follows. */
export async function messagesFor(
  { db, clock }: Services,
  { poolId, topic }: News,
): Promise<AddressedMessage[]> {
  const pool = await db.sql.selectFrom('pools').selectAll().where('id', '=', poolId).executeTakeFirst();
  if (!pool || topicOf(pool) !== topic) return [];
  const nowMs = clock.nowMs();
  const ttlSeconds = Math.ceil((staleAtMs(pool, nowMs) - nowMs) / SECOND_MS);
  if (ttlSeconds <= 0) return [];

  const phones = await db.sql
    .selectFrom('members as m')
    .innerJoin('push_tokens as t', 't.account_id', 'm.account_id')
    .leftJoin('entries as e', (join) =>
      join.onRef('e.pool_id', '=', 'm.pool_id').onRef('e.seat', '=', 'm.seat'),
    )
    .select(['t.id as tokenId', 't.token', 't.language', 'e.status'])
    .where('m.pool_id', '=', poolId)
    .execute();
  return phones
    .filter(({ status }) => concerns(topic, status))
    .map(({ tokenId, token, language }) => {
      const body = translator(language)(`push.${topic}`);
      return { tokenId, token, poolId, title: pool.crop, body, ttlSeconds };
    });
}
