import { hash } from 'node:crypto';
import { Refusal, type CommandName } from '@crop-pool/core';
import pg from 'pg';
import type { Caller } from '../../entry-points/http/callers';
import { statement, type Statement } from '../../foundation/db/statements';
import type { Row } from '../../foundation/db/tables';
import type { OwnEntry } from '../../foundation/handlers/handler';

export type Outcome = Pick<Row<'requests'>, 'fingerprint' | 'result' | 'refusal'>;

export interface RequestKey {
  actor: string;
  requestId: string;
  /** Tells a repeat from another request under the same id, without keeping what was sent. */
  fingerprint: Buffer;
}

export function actorKey(caller: Caller): string {
  return caller.kind === 'farmer' ? `farmer:${caller.accountId}` : `buyer:${caller.poolId}`;
}

/** Parsed input has its keys in the schema's order, so equal requests give equal text. */
export function requestKey(name: CommandName, caller: Caller, requestId: string, input: object): RequestKey {
  const text = JSON.stringify([name, input], (_key, value: unknown) =>
    typeof value === 'bigint' ? String(value) : value,
  );
  return { actor: actorKey(caller), requestId, fingerprint: hash('sha256', text, 'buffer') };
}

export type Standing = (Outcome | { fingerprint: null }) & {
  /** Null for a buyer, and for a farmer whose account is gone. */
  alias: string | null;
  seat: number | null;
  entry: OwnEntry | null;
};

/** One row: who is asking, and whether they have asked this before. */
export function standingOf(key: RequestKey, caller: Caller, poolId: string | null): Statement<Standing> {
  const farmer = caller.kind === 'farmer' ? caller : { accountId: null, farmerId: null };
  return statement(
    `select a.alias, m.seat, r.fingerprint, r.result, r.refusal,
      (select to_json(e) from (
        select id, status, commitment, photo_hash, qty_kg, vote_bid_id, confirmed_kg
        from entries where pool_id = m.pool_id and seat = m.seat) e) as entry
    from (select) asking
    left join requests r on r.actor = $1 and r.request_id = $2
    left join accounts a on a.id = $3 and a.farmer_id = $4
    left join members m on m.account_id = a.id and m.pool_id = $5`,
    [key.actor, key.requestId, farmer.accountId, farmer.farmerId, poolId],
  );
}

export function storingOutcome(
  key: RequestKey,
  { result, refusal }: Omit<Outcome, 'fingerprint'>,
  nowMs: number,
): Statement {
  return statement(
    `insert into requests (actor, request_id, fingerprint, result, refusal, received_at_ms)
    values ($1, $2, $3, $4, $5, $6)`,
    [key.actor, key.requestId, key.fingerprint, result, refusal, nowMs],
  );
}

/** A twin of the request, on another connection, stored its outcome first. */
export function isOvertaken(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint === 'requests_pkey';
}

/** The first answer again: its result as it went over the wire, or its refusal thrown. */
export function replay(key: RequestKey, outcome: Outcome): unknown {
  if (!outcome.fingerprint.equals(key.fingerprint)) throw new Refusal('request_id_reused');
  if (outcome.refusal) throw new Refusal(outcome.refusal);
  return outcome.result;
}
