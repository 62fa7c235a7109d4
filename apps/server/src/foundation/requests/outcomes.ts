import type { ProblemCode, RequestEnvelope } from '@crop-pool/core';
import { sql, type RawBuilder } from 'kysely';
import type { Row, Sql } from '../db/tables';
import type { Caller } from '../services/callers';
import { fingerprintOf, type RequestContent } from './fingerprint';

export interface CommandRequest extends RequestContent, RequestEnvelope {
  caller: Caller;
}

/** What a request was answered the first time: a result or a refusal. */
export type Outcome = Pick<Row<'requests'>, 'request_id' | 'fingerprint' | 'result' | 'refusal'>;

/** Buyers have no accounts, so all buyers of a pool count as one actor. */
function actorOf(caller: Caller): string {
  return caller.kind === 'farmer' ? `farmer:${caller.accountId}` : `buyer:${caller.poolId}`;
}

/** A column that says whether the request has been answered before. */
export function hasOutcome({ caller, requestId }: CommandRequest): RawBuilder<boolean> {
  return sql`exists (select from requests where actor = ${actorOf(caller)} and request_id = ${requestId})`;
}

export function findOutcomes(db: Sql, caller: Caller, requestIds: string[]): Promise<Outcome[]> {
  return db
    .selectFrom('requests')
    .select(['request_id', 'fingerprint', 'result', 'refusal'])
    .where('actor', '=', actorOf(caller))
    .where('request_id', 'in', requestIds)
    .execute();
}

/** Returns false if this requestId has an outcome already. Refuses ahead each replaced request that has none. */
export async function storeOutcome(
  db: Sql,
  request: CommandRequest,
  outcome: { result: object } | { refusal: ProblemCode },
  nowMs: number,
): Promise<boolean> {
  const { caller, requestId, replaces = [] } = request;
  const shared = { actor: actorOf(caller), received_at_ms: nowMs };
  const replaced = { ...shared, refusal: 'request_replaced', fingerprint: Buffer.alloc(0) } as const;
  const stored = await db
    .insertInto('requests')
    .values([
      { ...shared, ...outcome, request_id: requestId, fingerprint: fingerprintOf(request) },
      ...replaces.map((request_id) => ({ ...replaced, request_id })),
    ])
    .onConflict((conflict) => conflict.doNothing())
    .returning('request_id')
    .execute();
  return stored.some(({ request_id }) => request_id === requestId);
}

export async function deleteOutcomes(db: Sql, caller: Caller): Promise<void> {
  await db.deleteFrom('requests').where('actor', '=', actorOf(caller)).execute();
}
