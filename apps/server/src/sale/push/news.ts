import {
  addressedTo,
  DAY_MS,
  isTakingPart,
  SECOND_MS,
  shortFarmerId,
  type EntryStatus,
} from '@crop-pool/core';
import { sql } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { Row } from '../../foundation/db/tables';
import { translator } from '../../foundation/texts/translator';
import type { News } from '../../foundation/jobs/job-types';
import { PoolTables } from '../../foundation/pool/pool-tables';
import { openDeadlineMs } from '../../foundation/pool/terms';
import type { Services } from '../../foundation/services/services';
import type { PushMessage } from '../../foundation/push/push-sender';
import { loadOpenProposals } from '../decisions/open-proposals';

type Topic = News['topic'];

/** Jobs hold the id of a token's first row and not the token, so that deleting its rows leaves no copy of it. */
export interface AddressedMessage extends PushMessage {
  tokenId: number;
}

/** How long a notification that the pool has ended is worth delivering. */
const ENDED_POOL_TTL_MS = 7 * DAY_MS;

export function topicOf({ stage, round, grace_ends_at_ms }: Row<'pools'>): Topic | null {
  if (stage === 'seal') return null;
  if (stage === 'bidding' && round > 1) return 'new_round';
  return grace_ends_at_ms === null ? stage : 'confirm';
}

function staleAtMs(pool: Row<'pools'>, nowMs: number): number {
  return openDeadlineMs(pool) ?? nowMs + ENDED_POOL_TTL_MS;
}

/** Whether to notify a member. Nobody is asked to do what they cannot do, or have done already. */
function concerns(topic: Topic, { stage }: Row<'pools'>, entryStatus: EntryStatus | null): boolean {
  // Its maker is told too, or on a shared phone the missing notification would name them.
  if (topic === 'proposal') return isTakingPart(stage, entryStatus);
  return topic === 'cancelled' || entryStatus === (topic === 'reveal' ? 'sealed' : 'revealed');
}

/** One message for each phone that the news concerns. None once the pool has moved on, since newer news follows. */
export async function messagesFor(
  { db, clock }: Services,
  { poolId, topic }: News,
): Promise<AddressedMessage[]> {
  const pool = await db.sql.selectFrom('pools').selectAll().where('id', '=', poolId).executeTakeFirst();
  if (!pool) return [];
  const tables = new PoolTables(db.sql, poolId);
  const nowMs = clock.nowMs();
  const isCurrent =
    topic === 'proposal'
      ? (await loadOpenProposals(tables, pool, nowMs)).length > 0
      : topicOf(pool) === topic;
  if (!isCurrent) return [];
  const ttlSeconds = Math.ceil((staleAtMs(pool, nowMs) - nowMs) / SECOND_MS);
  if (ttlSeconds <= 0) return [];

  const sameToken = sql`from push_tokens sharing where sharing.token = push_tokens.token`;
  const holders = await tables
    .selectFrom('members', { removed: false })
    .innerJoin('push_tokens', 'push_tokens.account_id', 'members.account_id')
    .innerJoin('accounts', 'accounts.id', 'members.account_id')
    .leftJoin('entries', onSeat('entries', 'members'))
    .select(['token', 'language', 'accounts.farmer_id', 'accounts.alias', 'status'])
    .select(sql<number>`(select min(id) ${sameToken})`.as('tokenId'))
    .select(sql<number>`(select count(*) ${sameToken})`.as('farmerCount'))
    .orderBy('members.seat')
    .execute();
  const concerned = holders.filter(({ status }) => concerns(topic, pool, status));
  const phones = new Map(concerned.map((holder) => [holder.token, holder]));
  return [...phones.values()].map(({ tokenId, token, language, farmerCount }) => {
    const body = translator(language)(`push.${topic}`);
    const message = { tokenId, token, poolId, title: pool.crop, body, ttlSeconds };
    // The push service learns names only where a phone's farmers must be told apart.
    if (farmerCount === 1) return message;
    const farmers = concerned.filter((holder) => holder.token === token);
    const names = farmers.map(({ alias }) => alias);
    const shortFarmerIds = farmers.map(({ farmer_id }) => shortFarmerId(farmer_id));
    return { ...message, body: addressedTo(names, body, language), shortFarmerIds };
  });
}
