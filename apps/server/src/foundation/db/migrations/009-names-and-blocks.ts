import { sql, type Kysely } from 'kysely';
import { PoolAliases } from '../../aliases';

const CHANGES = `
alter domain alias drop constraint alias_check;
alter domain alias add constraint alias_check check (length(value) between 1 and 40);

-- Look-alikes are now found when a farmer joins. A stored key would go stale with each edition of Unicode's data.
alter table members drop constraint erased_has_no_name, drop column alias_key;
alter table members add constraint erased_has_no_name check ((account_id is null) = (alias is null));

-- It served only to pick a sack in place of an excused one.
alter table entries drop column shuffle_place;

-- A block that is already stored gets the sack of that farmer which the blocker was last given before it.
alter table blocks add column sack_id text;
update blocks set sack_id = (
  select entries.sack_id
  from members grader
  join pools on pools.id = grader.pool_id
  join assignments on assignments.pool_id = pools.id and assignments.grader_seat = grader.seat
  join members owner on owner.pool_id = pools.id and owner.seat = assignments.sack_seat
  join entries on entries.pool_id = pools.id and entries.seat = owner.seat
  where grader.account_id = blocks.account_id and owner.farmer_id = blocks.blocked_farmer_id
    and pools.crop = blocks.crop and pools.created_at_ms <= blocks.created_at_ms
  order by pools.created_at_ms desc limit 1);
`;

/** Numbers the later of two members whose aliases look the same, as joining now would. */
async function numberLookalikes(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ poolId: string; members: [seat: number, alias: string][] }>`
    select pool_id as "poolId", json_agg(json_build_array(seat, alias) order by seat) as members
    from members where alias is not null group by pool_id`.execute(db);
  for (const { poolId, members } of rows) {
    const aliases = new PoolAliases([]);
    for (const [seat, stored] of members) {
      const alias = aliases.add(stored, seat);
      if (alias === stored) continue;
      await sql`update members set alias = ${alias} where pool_id = ${poolId} and seat = ${seat}`.execute(db);
      await sql`update pools set version = version + 1, base_version = version + 1 where id = ${poolId}`.execute(
        db,
      );
    }
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
  await numberLookalikes(db);
}
