import type { ProblemCode } from '@crop-pool/core';
import type { Row, Sql } from '../db/tables';
import type { Caller } from '../services/callers';
import { fingerprintOf, type RequestContent } from './fingerprint';

export interface CommandRequest extends RequestContent {
  caller: Caller;
  requestId: string;
}

/** What a request was answered the first time: a result or a refusal. */
export type Outcome = Pick<Row<'requests'>, 'request_id' | 'fingerprint' | 'result' | 'refusal'>;

/** Buyers have no accounts, so all buyers of a pool count as one actor. */
function actorOf(caller: Caller): string {
  return caller.kind === 'farmer' ? `farmer:${caller.accountId}` : `buyer:${caller.poolId}`;
}

export function findOutcomes(db: Sql, caller: Caller, requestIds: string[]): Promise<Outcome[]> {
  return db
    .selectFrom('requests')
    .select(['request_id', 'fingerprint', 'result', 'refusal'])
    .where('actor', '=', actorOf(caller))
    .where('request_id', 'in', requestIds)
    .execute();
}

/** Returns false, and stores nothing, if this requestId has an outcome already. */
export async function storeOutcome(
  db: Sql,
  request: CommandRequest,
  outcome: { result: object } | { refusal: ProblemCode },
  nowMs: number,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('requests')
    .values({
      ...outcome,
      actor: actorOf(request.caller),
      request_id: request.requestId,
      fingerprint: fingerprintOf(request),
      received_at_ms: nowMs,
    })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

export async function deleteOutcomes(db: Sql, caller: Caller): Promise<void> {
  await db.deleteFrom('requests').where('actor', '=', actorOf(caller)).execute();
}
