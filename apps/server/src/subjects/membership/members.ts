import { LIMITS, lookalikeKey, Refusal } from '@crop-pool/core';
import { sql } from 'kysely';
import { requireAccount, type FarmerCaller } from '../../entry-points/http/callers';
import type { Handler } from '../../foundation/handlers/handler';
import type { Row, Sql } from '../../foundation/db/tables';
import type { Reader } from '../../foundation/handlers/reader';
import type { Services } from '../../foundation/services/services';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { extendIfAgreed } from '../decisions/more-time';
import { poolRowByCode } from '../../foundation/pool/pool-row';
import { termsOf } from '../../foundation/pool/terms';
import { readCurrent } from '../../sale/stages/change-pools';

function numbered(alias: string, number: number): string {
  const suffix = ` (${number})`;
  return (
    [...alias]
      .slice(0, LIMITS.aliasChars - suffix.length)
      .join('')
      .trimEnd() + suffix
  );
}

/** Returns the alias shown in this pool. A join may have been queued offline, so a clash is numbered, not refused. */
export async function addMember(
  pool: LockedPool,
  caller: FarmerCaller,
  wantedAlias: string,
): Promise<string> {
  const seat = pool.row.last_seat + 1;
  pool.set({ last_seat: seat });
  pool.announce();
  for (let alias = wantedAlias, number = seat; ; alias = numbered(wantedAlias, number++)) {
    const { numAffectedRows } = await sql`
      insert into members (pool_id, seat, account_id, farmer_id, alias, alias_key, joined_at_ms, version)
      values (${pool.id}, ${seat}, ${caller.accountId}, ${caller.farmerId}, ${alias}, ${lookalikeKey(alias)},
        ${pool.work.nowMs}, ${pool.version})
      on conflict (alias_key, pool_id) do nothing`.execute(pool.tx);
    if (numAffectedRows) return alias;
  }
}

export async function removeMember(pool: LockedPool, seat: number): Promise<void> {
  for (const table of ['entries', 'members'] as const) {
    await pool.tx.deleteFrom(table).where('pool_id', '=', pool.id).where('seat', '=', seat).execute();
  }
  pool.rebase();
}

function findByCode(
  services: Services,
  caller: FarmerCaller,
  code: string,
): Promise<Row<'pools'> | undefined> {
  return services.limiter.guess(caller, () =>
    readCurrent(services, () => poolRowByCode(services.db.sql, code)),
  );
}

interface Room {
  memberCount: number;
  /** Set when the farmer is already in. */
  ownAlias: string | null;
}

/** Refuses a farmer who is not in the pool and can no longer get in. */
async function checkRoom(db: Sql, pool: Row<'pools'>, accountId: number): Promise<Room> {
  const { rows } = await sql<Room>`
    select (select count(*) from members where pool_id = ${pool.id}) as "memberCount",
      (select alias from members where pool_id = ${pool.id} and account_id = ${accountId}) as "ownAlias"`.execute(
    db,
  );
  const room = rows[0] as Room;
  if (room.ownAlias !== null) return room;
  if (pool.stage !== 'seal') throw new Refusal('stage_closed');
  if (room.memberCount >= LIMITS.members) throw new Refusal('pool_full');
  return room;
}

export const invitation: Reader<'invitation'> = async (services, caller, { code }) => {
  await requireAccount(services.db.sql, caller);
  const pool = await findByCode(services, caller, code);
  if (!pool) throw new Refusal('unknown_code');
  const { memberCount, ownAlias } = await checkRoom(services.db.sql, pool, caller.accountId);
  return { ...termsOf(pool), poolId: pool.id, memberCount, joined: ownAlias !== null };
};

export const join: Handler<'join', Row<'pools'> | undefined> = {
  prepare: ({ services, caller, input }) => findByCode(services, caller, input.code),
  otherPoolIds: async ({ prepared }) => (prepared ? [prepared.id] : []),

  async run({ work, caller, alias }) {
    const [pool] = work.pools;
    if (!pool) throw new Refusal('unknown_code');
    const { ownAlias } = await checkRoom(pool.tx, pool.row, caller.accountId);
    return { poolId: pool.id, alias: ownAlias ?? (await addMember(pool, caller, alias)) };
  },
};

export const leave: Handler<'leave'> = {
  async run({ pool, me }) {
    if (me.entry) throw new Refusal('already_sealed');
    await removeMember(pool, me.seat);
    await extendIfAgreed(pool);
    return {};
  },
};
