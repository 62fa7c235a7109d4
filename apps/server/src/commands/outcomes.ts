import { hash } from 'node:crypto';
import { Refusal, type CommandName } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Caller } from '../accounts/callers';
import type { Row, Sql } from '../db/tables';
import type { OwnEntry } from './handler';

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

export interface Standing {
  /** Null for a buyer, and for a farmer whose account is gone. */
  alias: string | null;
  seat: number | null;
  entry: OwnEntry | null;
  outcome: Outcome | null;
}

/** Who is asking, and whether they have asked this before, in one round trip. */
export async function loadStanding(
  db: Sql,
  key: RequestKey,
  caller: Caller,
  poolId: string | null,
): Promise<Standing> {
  const farmer = caller.kind === 'farmer' ? caller : { accountId: null, farmerId: null };
  const { rows } = await sql<Omit<Standing, 'outcome'> & (Outcome | { fingerprint: null })>`
    select a.alias, m.seat, r.fingerprint, r.result, r.refusal,
      (select to_json(e) from (
        select id, status, commitment, photo_hash, qty_kg, vote_bid_id, confirmed_kg
        from entries where pool_id = m.pool_id and seat = m.seat) e) as entry
    from (select) asking
    left join requests r on r.actor = ${key.actor} and r.request_id = ${key.requestId}
    left join accounts a on a.id = ${farmer.accountId} and a.farmer_id = ${farmer.farmerId}
    left join members m on m.account_id = a.id and m.pool_id = ${poolId}`.execute(db);
  const row = rows[0] as (typeof rows)[number];
  return { alias: row.alias, seat: row.seat, entry: row.entry, outcome: row.fingerprint ? row : null };
}

/** Says whether it was stored: it is not when a twin of the request got there first. */
export async function storeOutcome(
  db: Sql,
  key: RequestKey,
  { result, refusal }: Omit<Outcome, 'fingerprint'>,
  nowMs: number,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    insert into requests (actor, request_id, fingerprint, result, refusal, received_at_ms)
    values (${key.actor}, ${key.requestId}, ${key.fingerprint}, ${result}, ${refusal}, ${nowMs})
    on conflict do nothing`.execute(db);
  return Boolean(numAffectedRows);
}

/** The first answer again: its result as it went over the wire, or its refusal thrown. */
export function replay(key: RequestKey, outcome: Outcome): unknown {
  if (!outcome.fingerprint.equals(key.fingerprint)) throw new Refusal('request_id_reused');
  if (outcome.refusal) throw new Refusal(outcome.refusal);
  return outcome.result;
}
