import { randomInt } from 'node:crypto';
import { LIMITS, type Stage } from '@crop-pool/core';
import { PoolAliases } from '../../foundation/aliases';
import type { Row, Sql } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import type { FarmerCaller } from '../../foundation/services/callers';

/** Returns the alias shown in this pool. A join may have been queued offline, so a taken alias gets a number. */
export async function addMember(
  pool: LockedPool,
  caller: FarmerCaller,
  wantedAlias: string,
  { seat, joinedAtMs } = { seat: pool.row.last_seat + 1, joinedAtMs: pool.nowMs },
): Promise<string> {
  pool.set({ last_seat: Math.max(seat, pool.row.last_seat) });
  pool.announce();
  const others = await pool.selectFrom('members').select('alias').execute();
  const alias = new PoolAliases(others.flatMap((member) => member.alias ?? [])).add(wantedAlias, seat);
  const { accountId: account_id, farmerId: farmer_id } = caller;
  await pool
    .insertInto('members', { seat, account_id, farmer_id, alias, joined_at_ms: joinedAtMs })
    .execute();
  return alias;
}

/**
 * How many seats a restored pool skips, so that no newcomer gets the seat of a member who has yet to return. It is
 * random because the same backup can be restored twice.
 */
export function skippedSeats(): number {
  return randomInt(2 * LIMITS.members, 18 * LIMITS.members);
}

export async function seatsTaken(pool: LockedPool): Promise<number[]> {
  const members = await pool.selectFrom('members').select('seat').execute();
  return members.map(({ seat }) => seat);
}

export function findMember(
  pool: LockedPool,
  match: { seat: number } | { account_id: number } | { farmer_id: string },
): Promise<Row<'members'> | undefined> {
  return pool.selectFrom('members', match).selectAll().executeTakeFirst();
}

/** Every pool that the account is a member of. */
export function joinedPools(db: Sql, accountId: number): Promise<{ id: string; stage: Stage }[]> {
  return db
    .selectFrom('members')
    .innerJoin('pools', 'pools.id', 'members.pool_id')
    .select(['pools.id', 'pools.stage'])
    .where('account_id', '=', accountId)
    .execute();
}

/** The member must have no entry. */
export async function deleteMember(pool: LockedPool, seat: number): Promise<void> {
  await pool.delete('members', { seat });
  pool.resendWholeView();
}

export async function markRemoved(pool: LockedPool, seat: number): Promise<void> {
  await pool.update('members', { seat }, { removed: true, last_seen_code: pool.row.code });
  pool.resendWholeView();
}

/** Drops the farmerIds that were kept for deleted farmers' shares, and returns those farmers' seats. */
export async function forgetDeletedFarmers(pool: LockedPool): Promise<number[]> {
  const forgotten = await pool
    .updateTable('members')
    .set({ farmer_id: null })
    .where('account_id', 'is', null)
    .where('farmer_id', 'is not', null)
    .returning('seat')
    .execute();
  return forgotten.map(({ seat }) => seat);
}

/** Keeps the seat, without the account or the alias. */
export async function anonymiseMember(
  pool: LockedPool,
  seat: number,
  { keepFarmerId }: { keepFarmerId: boolean },
): Promise<void> {
  const erased = { account_id: null, alias: null, ...(!keepFarmerId && { farmer_id: null }) };
  await pool.update('members', { seat }, erased);
  pool.resendWholeView();
}
